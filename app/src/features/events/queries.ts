import { useQuery } from '@tanstack/react-query';
import { eventRoutes } from '@university-staff/core/events';
import { queryClient, routeQuery } from '@/platform/queries';

const eventsQuery = routeQuery(eventRoutes.list);

export const useEvents = () => useQuery(eventsQuery);

export const prefetch = () => queryClient.prefetchQuery(eventsQuery);
