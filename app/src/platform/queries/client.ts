import { QueryClient, queryOptions } from '@tanstack/react-query';
import { SECOND } from '@university-staff/core/calendar';
import type { Route } from '@university-staff/core/contract';
import { call, finalRefusalOf, type InputArguments } from '../api';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND,
      gcTime: Infinity,
      // The one retry of an unreachable server waits, paused, for the connection to return.
      retry: (failures, error) => failures < 1 && !finalRefusalOf(error),
    },
    // A write that must outlast a lost connection goes through the queue; any other fails at once.
    mutations: { networkMode: 'always' },
  },
});

/** A key starts with its route's path, which `invalidateRoutes` relies on. */
export const routeQuery = <R extends Route>(route: R, ...input: InputArguments<R>) =>
  queryOptions({
    queryKey: [route.path, input[0] ?? {}] as readonly unknown[],
    queryFn: () => call<R>(route, ...input),
  });

export async function invalidateRoutes(...routes: Route[]) {
  await Promise.all(routes.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}
