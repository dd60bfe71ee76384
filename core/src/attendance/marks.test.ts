import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChange, automaticAbsence, recordOf } from './marks';

const minute = (number) => `2027-03-08T11:${String(number).padStart(2, '0')}:00.000Z`;
const change = (status, at, extra = {}) => ({
  id: `${status}-${at}`,
  status,
  markedAt: minute(at),
  ...extra,
});
const checkedIn = (at) =>
  recordOf({ status: 'present', source: 'code', automatic: false, markedAt: minute(at) });
const after = (record, changes, isClosed = false) =>
  changes.reduce((current, next) => applyChange(current, next, isClosed), record);

test('a manual mark beats a check-in, even a later one', () => {
  expect(after(checkedIn(30), [change('absent', 20)])).toMatchObject({ status: 'absent', source: 'manual' });
});

test('on a tie the later arrival wins', () => {
  expect(after(undefined, [change('absent', 20), change('justified', 20)]).status).toBe('justified');
});

test('clearing removes an earlier check-in, but not one made afterwards', () => {
  expect(after(checkedIn(10), [change(null, 20)]).status).toBe(null);
  expect(after(checkedIn(30), [change('absent', 19), change(null, 20)])).toMatchObject({
    status: 'present',
    source: 'code',
    markedAt: minute(30),
  });
});

test('clearing on a closed block leaves an automatic absence', () => {
  expect(after(checkedIn(10), [change(null, 20)], true)).toMatchObject({ status: 'absent', automatic: true });
});

test('a mark for the unmarked replaces only an automatic absence', () => {
  const fill = change('present', 40, { ifUnmarked: true });
  expect(after(undefined, [change('absent', 20), fill]).status).toBe('absent');
  expect(after(checkedIn(10), [fill]).source).toBe('code');
  expect(after(automaticAbsence(undefined, minute(50)), [fill], true).status).toBe('present');
});

test('an undo takes back its own change and nothing else', () => {
  const fill = change('present', 40, { ifUnmarked: true });
  const undo = change(null, 45, { undoes: fill.id });
  expect(after(undefined, [fill, undo]).status).toBe(null);
  expect(after(checkedIn(10), [fill, undo]).status).toBe('present');
  expect(after(undefined, [fill, change('justified', 42), undo]).status).toBe('justified');
  const checkedInMeanwhile = { ...after(undefined, [fill]), checkedInAt: minute(42) };
  expect(after(checkedInMeanwhile, [undo])).toMatchObject({ status: 'present', source: 'code' });
});

test('manual changes give the same result in any order and with any repetition', () => {
  const statuses = fc.array(fc.constantFrom('present', 'absent', 'justified', null), {
    minLength: 1,
    maxLength: 6,
  });
  const arrivals = statuses
    .map((list) => list.map((status, index) => change(status, 2 * index + 2)))
    .chain((changes) =>
      fc.tuple(
        fc.constant(changes),
        fc.shuffledSubarray([...changes, ...changes], { minLength: 2 * changes.length }),
      ),
    );
  const start = fc.option(
    fc.nat(7).map((index) => checkedIn(2 * index + 1)),
    { nil: undefined },
  );
  fc.assert(
    fc.property(start, arrivals, fc.boolean(), (record, [inOrder, shuffled], isClosed) => {
      expect(after(record, shuffled, isClosed)).toEqual(after(record, inOrder, isClosed));
    }),
    { seed: 1 },
  );
});
