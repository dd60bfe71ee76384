import { attendanceRoutes, MAX_CHANGES_PER_REQUEST } from '@university-staff/core/attendance';
import { SECOND } from '@university-staff/core/calendar';
import { call } from '@/platform/api';
import { queryClient } from '@/platform/queries';
import { defineQueue, type QueueItem, type Refusals } from '@/platform/queue';
import { blockQuery, cachedBlock, publishBlock, reloadBlock, storeBlock } from './blockCache';
import type { QueuedMark } from './register';
import { namesEveryone, withSavedMarks } from './revisions';

async function send(items: [QueueItem<QueuedMark>, ...QueueItem<QueuedMark>[]]): Promise<Refusals> {
  const id = items[0].payload.blockId;
  const marks = items.map(({ id, payload: { blockId, undoes, ...change } }) => ({
    ...change,
    id,
    undoes: undoes?.id,
  }));
  const reply = await call(attendanceRoutes.saveMarks, { params: { id }, body: { marks } });

  const cached = cachedBlock(id);
  // A stranger to either side means that the roster here is out of date.
  if (cached && reply.rejected.length === 0 && namesEveryone(cached, reply.marks)) {
    storeBlock(withSavedMarks(cached, reply));
  } else {
    await reloadBlock(id);
  }
  // An open screen publishes once, when it is left.
  if (!queryClient.getQueryCache().find(blockQuery(id))?.isActive()) publishBlock(id);

  const reasons = new Map(reply.rejected.map(({ studentId, reason }) => [studentId, reason]));
  const refusals: Refusals = {};
  for (const item of items) {
    const reason = reasons.get(item.payload.studentId);
    if (reason) refusals[item.id] = reason;
  }
  return refusals;
}

export const markQueue = defineQueue<QueuedMark>({
  kind: 'mark',
  retryDelays: [2 * SECOND, 5 * SECOND, 15 * SECOND],
  laneOf: ({ payload }) => payload.blockId,
  batchSize: MAX_CHANGES_PER_REQUEST,
  send,
});

export const queueSender = markQueue.sender;

export const waitingMarks = (blockId: string) =>
  markQueue.items().filter(({ payload, refusal }) => payload.blockId === blockId && !refusal);
