import type { QueueSender } from '@/platform/queue';

export const BlockScreen = () => null;
export const ProjectorScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
export const queueSender: QueueSender = {
  kind: 'attendance',
  retryDelays: [],
  batchSize: 1,
  laneOf: ({ id }) => id,
  send: () => Promise.resolve(),
};
