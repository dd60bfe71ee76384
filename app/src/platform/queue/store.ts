import type { RefusalReason } from '@university-staff/core/contract';
import { create } from 'zustand';
import { parseStored, queueShelf } from '../storage';

/** Rows of another version stay on disk untouched, for the release that knows them. */
const FORMAT_VERSION = 1;

export interface QueueItem<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  /** Orders the queue, and tells an edited item from the one that it replaced. */
  sequence: number;
  /** Set once the server has refused it for good; it then waits to be dismissed. */
  refusal: RefusalReason | null;
}

interface QueueState {
  staffId: string | null;
  items: readonly QueueItem[];
}

/** The signed-in person's queue, as screens show it: what is on disk and what is on its way there. */
export const queueStore = create<QueueState>(() => ({ staffId: null, items: [] }));

const unwritten = new Map<QueueItem, string>();
let lastSequence = 0;

const prefixOf = (staffId: string) => `${FORMAT_VERSION}/${encodeURIComponent(staffId)}/`;

function replaceById(items: readonly QueueItem[], replacements: readonly QueueItem[]) {
  const byId = new Map([...items, ...replacements].map((item) => [item.id, item]));
  return [...byId.values()].sort((a, b) => a.sequence - b.sequence);
}

export function loadQueue(staffId: string | null) {
  const rows = staffId === null ? [] : queueShelf.values(prefixOf(staffId));
  const stored = rows.flatMap((text) => parseStored<QueueItem>(text) ?? []);
  const writing = [...unwritten].flatMap(([item, owner]) => (owner === staffId ? item : []));
  const items = replaceById(stored, writing);
  lastSequence = Math.max(lastSequence, items.at(-1)?.sequence ?? 0);
  queueStore.setState({ staffId, items });
}

export const reloadQueue = () => loadQueue(queueStore.getState().staffId);

export const nextSequence = () => (lastSequence = Math.max(lastSequence + 1, Date.now()));

export const isOnDisk = (item: QueueItem) => !unwritten.has(item);

/** Shows the change at once, then writes it. If the write fails, takes it back and rejects. */
export async function changeQueue(put: readonly QueueItem[], removeIds: readonly string[] = []) {
  const { staffId, items } = queueStore.getState();
  if (staffId === null) throw new Error('The queue needs a session');
  const removed = new Set(removeIds);
  for (const item of put) unwritten.set(item, staffId);
  queueStore.setState({ items: replaceById(items, put).filter(({ id }) => !removed.has(id)) });

  const prefix = prefixOf(staffId);
  const rows = [
    ...put.map((item) => [prefix + item.id, JSON.stringify(item)]),
    ...removeIds.map((id) => [prefix + id, null]),
  ];
  try {
    await queueShelf
      .write(Object.fromEntries(rows))
      .finally(() => put.forEach((item) => unwritten.delete(item)));
  } catch (error) {
    reloadQueue();
    throw error;
  }
}
