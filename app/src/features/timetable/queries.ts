import { universityRoutes } from '@university-staff/core/university';
import { queryClient, routeQuery } from '@/platform/queries';

export const holidaysQuery = routeQuery(universityRoutes.holidays, { query: {} });

export const prefetch = () => queryClient.prefetchQuery(holidaysQuery);
