import type { NewsItem } from '@university-staff/core/news';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '@/platform/session';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { Chips, Empty, IconButton, List, QueryView, Screen, TabHeader } from '@/ui';
import { NewsCard } from './NewsCard';
import { OlderNews } from './OlderNews';
import { useNews } from './queries';
import { markRead, useUnread } from './readState';

const FILTERS = ['all', 'academic', 'alerts'] as const;
type Filter = (typeof FILTERS)[number];

const passes = ({ kind }: NewsItem, filter: Filter) =>
  filter === 'all' || kind === (filter === 'alerts' ? 'attendance_alert' : 'news');

export function NewsScreen() {
  const { t } = useTranslation();
  const staff = useStaff();
  const news = useNews();
  const unread = useUnread(news.data);
  const [filter, setFilter] = useState<Filter>('all');
  useRefreshOnReturn(news);

  const status = unread.size > 0 ? t('news.unread', { count: unread.size }) : t('news.allRead');
  const markAll = unread.size > 0 && (
    <IconButton
      icon="checkmark-done"
      label={t('news.markAllRead')}
      onPress={() => markRead(staff.id, [...unread])}
    />
  );
  const empty =
    filter === 'alerts' ? (
      <Empty icon="checkmark-circle-outline" title={t('news.noAlerts')} message={t('news.noAlertsHint')} />
    ) : (
      <Empty icon="newspaper-outline" title={t('news.empty')} message={t('news.emptyHint')} />
    );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader title={t('common.screens.News')} subtitle={news.data && status} trailing={markAll} />
      }
    >
      {/* An official gets no attendance alerts, and so has nothing to filter. */}
      {staff.role === 'academic' && (
        <Chips
          label={t('common.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`news.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      <QueryView query={news}>
        {(items) => (
          <List
            key={filter}
            data={items.filter((item) => passes(item, filter))}
            keyExtractor={({ id }) => id}
            getItemType={({ kind }) => kind}
            renderItem={({ item }) => <NewsCard item={item} isUnread={unread.has(item.id)} />}
            empty={empty}
            ListFooterComponent={filter === 'alerts' ? null : <OlderNews news={news} />}
            onRefresh={news.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
