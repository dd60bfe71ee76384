import { expect, test } from 'vitest';
import { createBatcher } from './batcher';

function setUp(overrides = {}) {
  const batches = [];
  const submit = createBatcher({
    async run(items) {
      batches.push(items);
      return items.map((item) => item.toUpperCase());
    },
    keyOf: (item) => item[0],
    ...{ maxRunning: 2, maxSize: 10, maxWaiting: 10, maxWait: 60_000 },
    ...overrides,
  });
  return { batches, submit };
}

test('items that arrive together share a run, except those with the same key', async () => {
  const { batches, submit } = setUp();
  expect(await Promise.all(['a1', 'b1', 'a2'].map(submit))).toEqual(['A1', 'B1', 'A2']);
  expect(batches).toEqual([['a1', 'b1'], ['a2']]);
});

test('past the limit of waiting items, the rest are refused', async () => {
  const { submit } = setUp({ maxWaiting: 2 });
  const results = await Promise.allSettled(['a', 'b', 'c'].map(submit));
  expect(results.map((result) => result.value ?? result.reason.reason)).toEqual(['A', 'B', 'unavailable']);
});

test('a failed run fails its own items only', async () => {
  const { submit } = setUp({
    run: async (items) => (items[0] === 'a1' ? Promise.reject(new Error('down')) : items),
  });
  const results = await Promise.allSettled(['a1', 'a2'].map(submit));
  expect(results.map((result) => result.value ?? result.reason.message)).toEqual(['down', 'a2']);
});
