import { expect, test } from 'vitest';
import { createPace } from './pace';

test.each([
  ['nobody checks in', [], 50],
  ['check-ins trickle in', Array(40).fill(2), 50],
  ['one commit was slow', [1, 60], 50],
  ['check-ins queue', Array(40).fill(20), 1000],
])('the pause when %s, and three seconds later', (_, sizes, expected) => {
  let now = 0;
  const pace = createPace(() => now);
  // Rosters look between batches, which must not hide a crowd.
  for (const size of sizes) {
    now += 20;
    pace.nextPause();
    pace.noteBatch(size);
  }
  expect(pace.nextPause()).toBe(expected);
  now += 3000;
  expect(pace.nextPause()).toBe(50);
});
