import { useQuery } from '@tanstack/react-query';
import { eventRoutes } from '@university-staff/core/events';
import { queryClient, routeQuery } from '@/platform/queries';

// Someone who is late for an event still needs its place.
const eventsQuery = routeQuery(eventRoutes.list, { query: { from: 'today' } });

export const useEvents = () => useQuery(eventsQuery);

export const prefetch = () => queryClient.prefetchQuery(eventsQuery);
