import type { NewsItem } from '@university-staff/core/news';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/navigation/routes';
import { useFormat } from '@/platform/format';
import { useStaff } from '@/platform/session';
import { DetailHeader, Empty, Icon, ListRow, QueryView, Screen, Stack, Text } from '@/ui';
import { useNews } from './queries';
import { markRead } from './readState';

export function NewsItemScreen({ route }: RootScreenProps<'NewsItem'>) {
  const { t } = useTranslation();
  const news = useNews();
  return (
    <Screen header={<DetailHeader title={t('common.screens.News')} />}>
      <QueryView query={news}>
        {(items) => {
          const item = items.find(({ id, kind }) => id === route.params.id && kind === 'news');
          return item ? <Article item={item} /> : <Empty icon="newspaper-outline" title={t('news.gone')} />;
        }}
      </QueryView>
    </Screen>
  );
}

function Article({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const staff = useStaff();
  useEffect(() => markRead(staff.id, [item.id]), [staff.id, item.id]);
  return (
    <Stack gap="gutter">
      <Stack gap="sm">
        <Text variant="label" color="accentText">
          {format.moment(item.publishedAt)}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {item.title}
        </Text>
      </Stack>
      <Text selectable>{item.body}</Text>
      <ListRow
        leading={<Icon name="shield-checkmark" size={24} color="accentText" />}
        title={t('news.source', { portal: item.sourcePortal })}
        detail={t('news.confirmed')}
      />
    </Stack>
  );
}
