import { expect, test } from 'vitest';
import { currentTerms, isAtRisk, rateOf, wholePercent } from '.';

test('a rate needs something to count, and the minimum itself is not at risk', () => {
  expect(rateOf({ present: 0, absent: 0 })).toBe(null);
  expect([null, 0.74, 0.75].map((rate) => isAtRisk(rate, 0.75))).toEqual([false, true, false]);
});

test('a student at risk is never shown at the minimum', () => {
  expect([wholePercent(0.746, true), wholePercent(0.29, true), wholePercent(0.875)]).toEqual([74, 29, 88]);
});

test.each([
  ['2027-04-01', ['autumn', 'year']],
  ['2027-01-01', ['autumn', 'year']],
  ['2027-07-20', ['year']],
  ['2028-02-01', ['spring']],
])('the current terms on %s are %j', (today, expected) => {
  const terms = [
    { id: 'autumn', start: '2027-03-08', end: '2027-07-10' },
    { id: 'spring', start: '2027-08-02', end: '2027-12-11' },
    { id: 'year', start: '2027-03-08', end: '2027-11-30' },
  ];
  expect(currentTerms(terms, today).map(({ id }) => id)).toEqual(expected);
});
