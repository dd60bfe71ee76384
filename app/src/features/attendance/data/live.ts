import { useIsFocused } from '@react-navigation/native';
import { attendanceRoutes } from '@university-staff/core/attendance';
import { SECOND } from '@university-staff/core/calendar';
import { useEffect, useState } from 'react';
import { call, finalRefusalOf } from '@/platform/api';
import { useForeground, useOnline } from '@/platform/connection';
import { queryClient } from '@/platform/queries';
import { afterReply, blockQuery, cachedBlock, reloadBlock, storeBlock } from './blockCache';
import { detailOf, namesEveryone } from './revisions';

/** A hall checks in many times a second; this gathers them into a few redraws. */
const PAUSE_AFTER_REPLY = 250;
const PAUSE_AFTER_FAILURE = 2 * SECOND;

/** Waits for the block's next change, or for the server to say that there was none. */
export async function pollBlock(id: string, signal?: AbortSignal) {
  const cachedWhenAsked = cachedBlock(id);
  if (!cachedWhenAsked) return reloadBlock(id);
  const query = { revision: cachedWhenAsked.revision };
  const live = await call(attendanceRoutes.live, { params: { id }, query }, { signal });
  const cached = cachedBlock(id);
  if (!live || !cached) return;
  // Closing fixes the roster and reopening frees it, so either may change who is on it.
  const isSameRoster =
    (live.state === 'closed') === (cached.state === 'closed') && namesEveryone(cached, live.marks);
  if (isSameRoster) storeBlock(afterReply(detailOf(cached, live), cachedWhenAsked));
  else await reloadBlock(id);
}

async function followBlock(id: string, signal: AbortSignal, setFailing: (isFailing: boolean) => void) {
  while (!signal.aborted) {
    let pause = PAUSE_AFTER_REPLY;
    try {
      await pollBlock(id, signal);
      setFailing(false);
    } catch (error) {
      if (signal.aborted) return;
      setFailing(true);
      // The block's own query meets the same refusal, and the screen shows it.
      if (finalRefusalOf(error)) return queryClient.invalidateQueries(blockQuery(id));
      pause = PAUSE_AFTER_FAILURE;
    }
    await new Promise((resolve) => setTimeout(resolve, pause));
  }
}

/** Keeps a fetched block current while its screen is in front. Tells whether that is working. */
export function useLiveBlock(id: string, isFetched: boolean) {
  const [isFocused, isForeground, isOnline] = [useIsFocused(), useForeground(), useOnline()];
  const isFollowing = isFetched && isFocused && isForeground && isOnline;
  const [isFailing, setFailing] = useState(false);
  useEffect(() => {
    if (!isFollowing) return;
    const controller = new AbortController();
    void followBlock(id, controller.signal, setFailing);
    return () => {
      controller.abort();
      setFailing(false);
    };
  }, [id, isFollowing]);
  return isFollowing && !isFailing;
}
