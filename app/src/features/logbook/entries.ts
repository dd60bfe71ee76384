import { useQuery } from '@tanstack/react-query';
import { MINUTE, SECOND } from '@university-staff/core/calendar';
import type { LogbookEntry } from '@university-staff/core/logbook';
import { coursesOf } from '@/features/courses/course';
import { sectionsQuery } from '@/features/courses/queries';
import { serverNow } from '@/platform/clock';
import { reasonMessage } from '@/platform/errorMessage';
import { queryClient } from '@/platform/queries';
import { useStaff } from '@/platform/session';
import { entriesQuery, logbookQueue } from './queue';

/** The portal mostly answers at once. An entry that it has kept waiting is checked less often. */
function pollInterval(entries: LogbookEntry[] = []) {
  const pending = entries.filter(({ syncState }) => syncState === 'pending');
  if (pending.length === 0) return false;
  const isRecent = pending.some(({ updatedAt }) => serverNow() - Date.parse(updatedAt) < MINUTE);
  return (isRecent ? 2 : 15) * SECOND;
}

/** `isRefused` marks text that the server would not take, and that only this device holds. */
export type ShownEntry = LogbookEntry & { isRefused?: boolean };

/** A course's entries, latest block first, with queued text in place of the server's. */
export function useEntries(courseId: string) {
  const staff = useStaff();
  const query = useQuery({
    ...entriesQuery(courseId),
    refetchInterval: ({ state }) => pollInterval(state.data),
  });
  const queued = logbookQueue
    .useItems()
    .filter(({ payload }) => payload.courseId === courseId)
    .map(({ payload: { entry }, refusal }): ShownEntry => ({
      ...entry,
      authorId: staff.id,
      authorName: staff.name,
      syncState: refusal ? 'failed' : 'pending',
      syncError: refusal && reasonMessage(refusal),
      portalRef: null,
      isRefused: refusal !== null,
    }));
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
