import { useMutation, useQuery } from '@tanstack/react-query';
import { outreachRoutes } from '@university-staff/core/outreach';
import { call } from '@/platform/api';
import { invalidateRoutes, queryClient, routeQuery } from '@/platform/queries';

const activitiesQuery = routeQuery(outreachRoutes.list);

export const useActivities = () => useQuery(activitiesQuery);

export const prefetch = () => queryClient.prefetchQuery(activitiesQuery);

export function useMembership(id: string) {
  return useMutation({
    mutationFn: (change: 'join' | 'leave') => call(outreachRoutes[change], { params: { id } }),
    async onSuccess(changed) {
      // A list that was already on its way would undo the change on screen.
      await queryClient.cancelQueries(activitiesQuery);
      queryClient.setQueryData(activitiesQuery.queryKey, (activities) =>
        activities?.map((activity) => (activity.id === id ? changed : activity)),
      );
    },
    // A refusal means that the list is behind. Offline the refetch waits, so it is not awaited.
    onError: () => void invalidateRoutes(outreachRoutes.list),
  });
}
