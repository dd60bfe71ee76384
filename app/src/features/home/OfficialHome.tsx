import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NewsCard, useNews, useUnread } from '@/features/news';
import { useStaff } from '@/platform/session';
import { Button, Empty, HeroCard, QueryView, SectionTitle, Stack, Text } from '@/ui';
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
        <Stack gap="xs">
          <Text variant="label" color="accent">
            {t(`common.role.${staff.role}`)}
          </Text>
          <Text variant="heading" color="onHero">
            {staff.name}
          </Text>
          <Text variant="meta" color="heroMuted">
            {staff.unit}
          </Text>
        </Stack>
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
