import { useQuery } from '@tanstack/react-query';
import { MINUTE, SECOND } from '@university-staff/core/calendar';
import { type LogbookEntry, logbookRoutes, retryDelay } from '@university-staff/core/logbook';
import { coursesOf } from '@/features/courses/course';
import { sectionsQuery } from '@/features/courses/queries';
import { call } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { reasonMessage } from '@/platform/errorMessage';
import { queryClient, routeQuery } from '@/platform/queries';
import { defineQueue } from '@/platform/queue';

/** The portal mostly answers at once. An entry that it has kept waiting is checked less often. */
function pollInterval(entries: LogbookEntry[] = []) {
  const pending = entries.filter(({ syncState }) => syncState === 'pending');
  if (pending.length === 0) return false;
  const isRecent = pending.some(({ updatedAt }) => serverNow() - Date.parse(updatedAt) < MINUTE);
  return (isRecent ? 2 : 15) * SECOND;
}

const entriesQuery = (sectionId: string) => routeQuery(logbookRoutes.list, { query: { sectionId } });

/** A queued entry holds all that a card shows, so it needs no connection to be listed. */
export const logbookQueue = defineQueue<{ courseId: string; entry: LogbookEntry }>({
  kind: 'logbook',
  retryDelays: [1, 2, 3].map(retryDelay),
  batchSize: 1,
  laneOf: ({ id }) => id,
  async send([{ payload }]) {
    const { id, blockId, topic, activities, note } = payload.entry;
    const saved = await call(logbookRoutes.save, { body: { id, blockId, topic, activities, note } });
    const { queryKey } = entriesQuery(payload.courseId);
    // A list that was read before the save would hide the entry.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (known = []) => [saved, ...known.filter((other) => other.id !== id)]);
    void queryClient.invalidateQueries({ queryKey });
  },
});

export const queueSender = logbookQueue.sender;

/** `isRefused` marks text that the server would not take, and that only this device holds. */
export type ShownEntry = LogbookEntry & { isRefused?: boolean };

/** A course's entries, latest block first, with queued text in place of the server's. */
export function useEntries(courseId: string) {
  const query = useQuery({
    ...entriesQuery(courseId),
    refetchInterval: ({ state }) => pollInterval(state.data),
  });
  const queued = logbookQueue
    .useItems()
    .filter(({ payload }) => payload.courseId === courseId)
    .map(({ payload: { entry }, refusal }): ShownEntry =>
      refusal ? { ...entry, syncState: 'failed', syncError: reasonMessage(refusal), isRefused: true } : entry,
    );
  const stored = query.data?.filter(({ id }) => !queued.some((entry) => entry.id === id)) ?? [];
  const entries: ShownEntry[] = [...queued, ...stored].sort(
    (a, b) => b.block.date.localeCompare(a.block.date) || b.block.blockNo - a.block.blockNo,
  );
  return { query, entries };
}

export async function prefetch() {
  const courses = coursesOf(await queryClient.fetchQuery(sectionsQuery()));
  await Promise.all(courses.map(({ id }) => queryClient.prefetchQuery(entriesQuery(id))));
}
