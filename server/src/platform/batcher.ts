import { Refusal } from './errors';

interface Batching<Item, Result> {
  /** Gives one result for each item, in order. */
  run(items: Item[]): Promise<Result[]>;
  /** Items with the same key run one after another, never together. */
  keyOf(item: Item): string;
  maxRunning: number;
  maxSize: number;
  /** Past these, work is refused rather than left to pile up. */
  maxWaiting: number;
  maxWait: number;
}

interface Waiting<Item, Result> {
  item: Item;
  key: string;
  since: number;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Lets items that arrive together share one run. An item that arrives alone waits for nothing. */
export function createBatcher<Item, Result>(batching: Batching<Item, Result>) {
  let waiting: Waiting<Item, Result>[] = [];
  let running = 0;
  let isScheduled = false;
  const busyKeys = new Set<string>();

  function takeBatch() {
    const batch: typeof waiting = [];
    const oldest = performance.now() - batching.maxWait;
    waiting = waiting.filter((entry) => {
      if (entry.since < oldest) return void entry.reject(new Refusal('unavailable'));
      if (batch.length >= batching.maxSize || busyKeys.has(entry.key)) return true;
      busyKeys.add(entry.key);
      return void batch.push(entry);
    });
    return batch;
  }

  async function runNext() {
    if (running >= batching.maxRunning) return;
    const batch = takeBatch();
    if (batch.length === 0) return;
    running += 1;
    try {
      const results = await batching.run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index] as Result));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    for (const { key } of batch) busyKeys.delete(key);
    running -= 1;
    void runNext();
  }

  function schedule() {
    if (waiting.length >= batching.maxSize) return void runNext();
    if (isScheduled) return;
    isScheduled = true;
    setImmediate(() => {
      isScheduled = false;
      void runNext();
    });
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      const since = performance.now();
      const isStalled = since - (waiting[0]?.since ?? since) > batching.maxWait;
      if (isStalled || waiting.length >= batching.maxWaiting) return reject(new Refusal('unavailable'));
      waiting.push({ item, key: batching.keyOf(item), since, resolve, reject });
      schedule();
    });
}
