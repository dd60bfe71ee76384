import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Holder } from '@/features/idCard';
import { NewsCard, useNews, useUnread } from '@/features/news';
import { useStaff } from '@/platform/session';
import { Button, Empty, HeroCard, QueryView, SectionTitle } from '@/ui';
import { QuickAccess } from './QuickAccess';

const LATEST_NEWS = 3;

export function OfficialHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staff = useStaff();
  const news = useNews();
  const unread = useUnread(news.data);
  return (
    <>
      <HeroCard>
        <Holder staff={staff} />
        <Button
          variant="light"
          icon="qr-code-outline"
          label={t('home.showId')}
          onPress={() => navigation.navigate('Main', { screen: 'Tabs', params: { screen: 'IdCard' } })}
        />
      </HeroCard>
      <QuickAccess />
      <SectionTitle>{t('home.latestNews')}</SectionTitle>
      <QueryView query={news}>
        {(items) =>
          items.length === 0 ? (
            <Empty icon="newspaper-outline" title={t('news.empty')} message={t('news.emptyHint')} />
          ) : (
            items
              .slice(0, LATEST_NEWS)
              .map((item) => <NewsCard key={item.id} item={item} isUnread={unread.has(item.id)} />)
          )
        }
      </QueryView>
    </>
  );
}
