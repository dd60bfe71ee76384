import { useQuery } from '@tanstack/react-query';
import { mapRoutes } from '@university-staff/core/map';
import { queryClient, routeQuery } from '@/platform/queries';

const placesQuery = routeQuery(mapRoutes.pois);

export const usePlaces = () => useQuery(placesQuery);

export const prefetch = () => queryClient.prefetchQuery(placesQuery);
