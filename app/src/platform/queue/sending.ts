import type { RefusalReason } from '@university-staff/core/contract';
import { ApiError, finalRefusalOf } from '../api';
import { isOnline, onResume } from '../connection';
import { saveQueries } from '../queries/stored';
import { ignoreFailure, queueShelf } from '../storage';
import { changeQueue, isOnDisk, queueStore, reloadQueue, type QueueItem } from './store';

/** The reason for each refused item, by its id. */
export type Refusals = Record<string, RefusalReason>;

export interface QueueSender<Payload = unknown> {
  kind: string;
  /** The wait after each failure in a row; the last one repeats. */
  retryDelays: readonly number[];
  /** Items of one lane go in order, and a stuck lane holds up no other. */
  laneOf(item: QueueItem<Payload>): string;
  batchSize: number;
  /** Puts the reply in the query cache before it resolves, since the items then leave the queue. */
  send(items: [QueueItem<Payload>, ...QueueItem<Payload>[]]): Promise<Refusals | void>;
}

interface Lane {
  sending?: Promise<void>;
  /** The one round that follows `sending`, for all who asked meanwhile. */
  next?: Promise<void>;
  failures: number;
  retry?: ReturnType<typeof setTimeout>;
  /** Its session has ended, so what it has under way must not touch the next person's queue. */
  isForgotten?: boolean;
}

let senders: readonly QueueSender[] = [];
const lanes = new Map<string, Lane>();

const waitingFor = (sender: QueueSender) =>
  queueStore.getState().items.filter((item) => item.kind === sender.kind && !item.refusal && isOnDisk(item));

async function refusalsOf(sender: QueueSender, batch: [QueueItem, ...QueueItem[]]): Promise<Refusals> {
  try {
    return (await sender.send(batch)) ?? {};
  } catch (error) {
    const reason = finalRefusalOf(error);
    if (!reason) throw error;
    return Object.fromEntries(batch.map(({ id }) => [id, reason]));
  }
}

async function settle(batch: QueueItem[], refusals: Refusals) {
  // An item that was edited while its earlier text travelled has still to be sent.
  const sequences = new Map(queueStore.getState().items.map(({ id, sequence }) => [id, sequence]));
  const answered = batch.filter(({ id, sequence }) => sequences.get(id) === sequence);
  const judged = answered.map((item) => ({ ...item, refusal: refusals[item.id] ?? null }));
  const refused = judged.filter(({ refusal }) => refusal);
  const acceptedIds = judged.filter(({ refusal }) => !refusal).map(({ id }) => id);
  await changeQueue(refused, acceptedIds);
}

async function drain(sender: QueueSender, laneName: string, lane: Lane) {
  for (;;) {
    const [first, ...rest] = waitingFor(sender).filter((item) => sender.laneOf(item) === laneName);
    if (!first) return;
    const batch: [QueueItem, ...QueueItem[]] = [first, ...rest.slice(0, sender.batchSize - 1)];
    const refusals = await refusalsOf(sender, batch);
    // A restart must find each change on disk, in the queue or in the cache.
    await saveQueries();
    if (lane.isForgotten) throw new ApiError('session_expired');
    await settle(batch, refusals);
    lane.failures = 0;
  }
}

/** Resolves when the lane is empty. A failure rejects, and schedules the next try. */
export function sendLane(sender: QueueSender, laneName: string): Promise<void> {
  const key = `${sender.kind}/${laneName}`;
  const lane = lanes.get(key) ?? { failures: 0 };
  lanes.set(key, lane);
  if (lane.sending) {
    // Going round again catches an item that was added, or a connection that came back, during this round.
    lane.next ??= lane.sending
      .catch((error: unknown) => (isOnline() && !lane.isForgotten ? undefined : Promise.reject(error)))
      .finally(() => (lane.next = undefined))
      .then(() => sendLane(sender, laneName));
    return lane.next;
  }
  clearTimeout(lane.retry);
  lane.sending = drain(sender, laneName, lane)
    .finally(() => (lane.sending = undefined))
    .catch((error: unknown) => {
      const delay = sender.retryDelays[lane.failures++] ?? sender.retryDelays.at(-1);
      if (!lane.isForgotten) lane.retry = setTimeout(() => retry(sender, laneName), delay);
      throw error;
    });
  return lane.sending;
}

export function trySending(sender: QueueSender, laneName: string) {
  if (isOnline()) sendLane(sender, laneName).catch(ignoreFailure);
}

// These two read the disk again, since a tab that slept has missed what another one sent or edited.
function retry(sender: QueueSender, laneName: string) {
  reloadQueue();
  trySending(sender, laneName);
}

export function flushQueue() {
  reloadQueue();
  for (const sender of senders) {
    new Set(waitingFor(sender).map(sender.laneOf)).forEach((laneName) => trySending(sender, laneName));
  }
}

export function forgetLanes() {
  for (const lane of lanes.values()) {
    clearTimeout(lane.retry);
    lane.isForgotten = true;
  }
  lanes.clear();
}

export function startSending(featureSenders: readonly QueueSender[]) {
  senders = featureSenders;
  flushQueue();
  let reload: ReturnType<typeof setTimeout> | undefined;
  // Another tab reports each row of a bulk change apart. Both tabs may send a row, which its id makes harmless.
  const stopWatchingTabs = queueShelf.watch?.(() => {
    clearTimeout(reload);
    reload = setTimeout(reloadQueue);
  });
  const stopResuming = onResume(flushQueue);
  return () => {
    stopWatchingTabs?.();
    stopResuming();
    forgetLanes();
  };
}
