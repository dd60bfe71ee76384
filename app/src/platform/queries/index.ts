export { invalidateRoutes, queryClient, routeQuery } from './client';
