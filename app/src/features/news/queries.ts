import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '@university-staff/core/calendar';
import { newsRoutes } from '@university-staff/core/news';
import { queryClient, routeQuery } from '@/platform/queries';

const feedQuery = routeQuery(newsRoutes.feed, { query: {} });

/** Polled while the app is in front, since an alert arises from the clock alone. */
export const useNews = () => useQuery({ ...feedQuery, refetchInterval: MINUTE });

export const prefetch = () => queryClient.prefetchQuery(feedQuery);
