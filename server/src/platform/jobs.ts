import type { Logger } from 'pino';

export interface Job {
  /** Resolves after a whole pass that started no earlier than this call. It never rejects. */
  run(): Promise<void>;
  /** Resolves once no pass is running. */
  settled(): Promise<void>;
}

/** Work that reads what is due off the rows. Passes never overlap, and calls made during one share the next. */
export function createJob(name: string, log: Logger, pass: () => Promise<unknown>): Job {
  let latest = Promise.resolve();
  let isQueued = false;
  return {
    run() {
      if (isQueued) return latest;
      isQueued = true;
      latest = latest.then(async () => {
        isQueued = false;
        await pass().catch((error: unknown) => log.error({ err: error, job: name }, 'A job failed'));
      });
      return latest;
    },
    settled: () => latest,
  };
}
