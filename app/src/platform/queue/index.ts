import { useShallow } from 'zustand/react/shallow';
import { ignoreFailure } from '../storage';
import { sendLane, trySending, type QueueSender } from './sending';
import { changeQueue, nextSequence, queueStore, type QueueItem } from './store';

export type { QueueSender, Refusals } from './sending';
export type { QueueItem } from './store';

/** A feature's typed view of the one queue. */
export function defineQueue<Payload>(sender: QueueSender<Payload>) {
  const ownItems = ({ items }: { items: readonly QueueItem[] }) =>
    items.filter((item): item is QueueItem<Payload> => item.kind === sender.kind);

  return {
    sender,
    items: () => ownItems(queueStore.getState()),
    useItems: (isWanted: (item: QueueItem<Payload>) => boolean = () => true) =>
      queueStore(useShallow((state) => ownItems(state).filter(isWanted))),
    subscribe: (listener: () => void) => queueStore.subscribe(listener),

    /** Resolves once the entries are on disk, and rejects if they cannot be. An id already queued is replaced. */
    async add(entries: readonly { id: string; payload: Payload }[]) {
      const items = entries.map(({ id, payload }) => ({
        id,
        kind: sender.kind,
        payload,
        sequence: nextSequence(),
        refusal: null,
      }));
      await changeQueue(items);
      new Set(items.map(sender.laneOf)).forEach((lane) => trySending(sender, lane));
    },

    /** Sends a lane now. Rejects if any of it is still waiting. */
    send: (lane: string) => sendLane(sender, lane),

    dismiss: (ids: readonly string[]) => changeQueue([], ids).catch(ignoreFailure),
  };
}

/** Marks and logbook entries that wait for the server. Refused ones do not count. */
export const useUnsentCount = () => queueStore(({ items }) => items.filter(({ refusal }) => !refusal).length);
