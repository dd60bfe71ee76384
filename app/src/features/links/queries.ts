import { useQuery } from '@tanstack/react-query';
import { type LinkItem, linkRoutes } from '@university-staff/core/links';
import { call } from '@/platform/api';
import { queryClient, routeQuery } from '@/platform/queries';

const linksQuery = routeQuery(linkRoutes.list);

export const useLinks = () => useQuery(linksQuery);

export const prefetch = () => queryClient.prefetchQuery(linksQuery);

/** An authenticated link gets a new one-time URL each time. A plain one needs no request. */
export const addressOf = async ({ id, url, authenticated }: LinkItem) =>
  authenticated ? (await call(linkRoutes.ticket, { params: { id } })).url : url;
