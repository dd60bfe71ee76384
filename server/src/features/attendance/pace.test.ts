import { expect, test } from 'vitest';
import { createPace } from './pace';

test.each([
  ['nobody checks in', [], 50],
  ['check-ins trickle in', Array(40).fill(2), 50],
  ['one commit was slow', [1, 60], 50],
  ['check-ins queue', Array(20).fill(32), 1000],
])('the pause when %s', (_, sizes, expected) => {
  const pace = createPace();
  sizes.forEach(pace.noteBatch);
  expect([pace.nextPause(), pace.nextPause()]).toEqual([expected, 50]);
});
