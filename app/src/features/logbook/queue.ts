import { toInstant } from '@university-staff/core/calendar';
import { LogbookEntry, type LogbookInput, logbookRoutes, retryDelay } from '@university-staff/core/logbook';
import { call } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { queryClient, routeQuery } from '@/platform/queries';
import { defineQueue } from '@/platform/queue';

/** With its author, who is the queue's owner, this is all that a card shows. */
type QueuedEntry = Pick<
  LogbookEntry,
  'id' | 'blockId' | 'topic' | 'activities' | 'note' | 'block' | 'firstSyncedAt' | 'updatedAt'
>;

export const entriesQuery = (sectionId: string) => routeQuery(logbookRoutes.list, { query: { sectionId } });

export const logbookQueue = defineQueue<{ courseId: string; entry: QueuedEntry }>({
  kind: 'logbook',
  retryDelays: [1, 2, 3].map(retryDelay),
  batchSize: 1,
  laneOf: ({ id }) => id,
  async send([{ payload }]) {
    const { id, blockId, topic, activities, note, updatedAt: editedAt } = payload.entry;
    const saved = await call(logbookRoutes.save, {
      body: { id, blockId, topic, activities, note, editedAt },
    });
    const { queryKey } = entriesQuery(payload.courseId);
    // A list that was read before the save would hide the entry.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (known = []) => [saved, ...known.filter((other) => other.id !== id)]);
    void queryClient.invalidateQueries({ queryKey });
  },
});

export const queueSender = logbookQueue.sender;

export interface EntryPlace {
  courseId: string;
  block: LogbookEntry['block'];
}

/** Resolves once the entry is on disk. */
export function queueEntry(input: LogbookInput, { courseId, block }: EntryPlace, existing?: LogbookEntry) {
  const entry: QueuedEntry = {
    ...input,
    note: input.note || null,
    // The queue outlives the session, so parsing drops a roster that came with the block.
    block: LogbookEntry.shape.block.parse(block),
    firstSyncedAt: existing?.firstSyncedAt ?? null,
    // The clock's offset can step back, and an edit must still beat the text that it replaces.
    updatedAt: toInstant(Math.max(serverNow(), existing ? Date.parse(existing.updatedAt) + 1 : 0)),
  };
  return logbookQueue.add([{ id: entry.id, payload: { courseId, entry } }]);
}
