import type { QueueSender } from '@/platform/queue';

export const LogbookEditorScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
export const LogbookList = (_props: { sectionId: string }) => null;
export const queueSender: QueueSender = {
  kind: 'logbook',
  retryDelays: [],
  batchSize: 1,
  laneOf: ({ id }) => id,
  send: () => Promise.resolve(),
};
