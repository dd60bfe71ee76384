import { useQuery } from '@tanstack/react-query';
import { authRoutes } from '@university-staff/core/auth';
import { Image } from 'expo-image';
import { queryClient, routeQuery } from '@/platform/queries';
import { useSession } from '@/platform/session';

const profileQuery = routeQuery(authRoutes.me);

export const useProfile = () => useQuery(profileQuery);

export async function prefetch() {
  const { staff } = useSession.getState();
  if (!staff) return;
  // Sign-in's reply is the first copy, so the card has a cache time even if the connection ends there.
  queryClient.setQueryData(profileQuery.queryKey, (stored) => (stored ? undefined : staff));
  const { photoUrl } = await queryClient.fetchQuery(profileQuery);
  if (photoUrl) await Image.prefetch(photoUrl, 'disk');
}

// The photo is the one cache that the platform does not clear with the session.
useSession.subscribe(({ staff }, previous) => {
  if (!staff && previous.staff?.photoUrl) void Image.clearDiskCache();
});
