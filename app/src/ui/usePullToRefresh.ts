import { useState } from 'react';
import { useOnline } from '@/platform/connection';

/** Spins only for a pull, not for the refetches that run in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  if (!refresh) return undefined;
  const onRefresh = () => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  // Offline, a refetch waits for the connection, so it would spin until then.
  return { refreshing: pulled && online, onRefresh };
}
