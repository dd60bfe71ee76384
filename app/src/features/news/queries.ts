import { type InfiniteData, infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { MINUTE } from '@university-staff/core/calendar';
import { newestFirst, type NewsItem, newsRoutes } from '@university-staff/core/news';
import { call } from '@/platform/api';
import { queryClient } from '@/platform/queries';
import { useSession } from '@/platform/session';

export const PAGE_SIZE = 50;

/** Where a page starts. The first has neither field. */
interface Cursor {
  before?: string;
  beforeId?: string;
}

const fetchPage = (kind: NewsItem['kind'], cursor: Cursor) =>
  call(newsRoutes.feed, { query: { kind, limit: PAGE_SIZE, ...cursor } });

function cursorAfter(page: NewsItem[]): Cursor | undefined {
  const last = page[PAGE_SIZE - 1];
  return last && { before: last.publishedAt, beforeId: last.id };
}

async function fetchAlerts(cursor: Cursor | undefined): Promise<NewsItem[]> {
  if (!cursor) return [];
  const page = await fetchPage('attendance_alert', cursor);
  return [...page, ...(await fetchAlerts(cursorAfter(page)))];
}

/** Every alert comes with the first page, so that newer news never pushes one out of sight. */
async function fetchFeedPage(cursor: Cursor) {
  const hasAlerts = !cursor.before && useSession.getState().staff?.role === 'academic';
  const [news, alerts] = await Promise.all([fetchPage('news', cursor), hasAlerts ? fetchAlerts({}) : []]);
  return { news, alerts };
}

const feedQuery = infiniteQueryOptions({
  queryKey: [newsRoutes.feed.path, 'pages'],
  queryFn: ({ pageParam }) => fetchFeedPage(pageParam),
  initialPageParam: {} as Cursor,
  getNextPageParam: ({ news }) => cursorAfter(news),
});

const toItems = ({ pages }: InfiniteData<{ news: NewsItem[]; alerts: NewsItem[] }>) =>
  pages.flatMap(({ news, alerts }) => [...news, ...alerts]).sort(newestFirst);

/** Polled while the app is in front, since an alert arises from the clock alone. */
export const useNews = () => useInfiniteQuery({ ...feedQuery, select: toItems, refetchInterval: MINUTE });

export const prefetch = () => queryClient.prefetchInfiniteQuery(feedQuery);
