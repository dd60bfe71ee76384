import { queryOptions, useQuery } from '@tanstack/react-query';
import { menuRoutes } from '@university-staff/core/menu';
import { call, reasonOf } from '@/platform/api';
import { serverNow, wallClock } from '@/platform/clock';
import { queryClient, routeQuery } from '@/platform/queries';
import { menuWeekOn } from './week';

const sitesQuery = routeQuery(menuRoutes.sites);

/** "Not published" is an answer and not a failure, so it is kept, as null, like any other. */
const weekQuery = (site: string, week: string) =>
  queryOptions({
    queryKey: [menuRoutes.week.path, { site, week }],
    queryFn: () =>
      call(menuRoutes.week, { query: { site, week } }).catch((error: unknown) => {
        if (reasonOf(error) === 'not_published') return null;
        throw error;
      }),
  });

export const useSites = () => useQuery(sitesQuery);

export const useMenuWeek = (site: string, monday: string) => useQuery(weekQuery(site, monday));

export async function prefetch() {
  const sites = await queryClient.fetchQuery(sitesQuery);
  const monday = menuWeekOn(wallClock(serverNow()).date);
  await Promise.all(sites.map((site) => queryClient.prefetchQuery(weekQuery(site, monday))));
}
