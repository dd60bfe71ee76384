import { expect, test } from 'vitest';
import { blockStateAt, refusalOf } from './blockState';
import { codeExpiry, normaliseCode } from './codes';

const times = { startsAt: '2027-03-08T11:15:00.000Z', endsAt: '2027-03-08T12:35:00.000Z' };
const at = (time) => Date.parse(`2027-03-08T${time}Z`);

test.each([
  ['scheduled', '12:34:59', 'scheduled'],
  ['scheduled', '12:35:00', 'incomplete'],
  ['open', '14:34:59', 'open'],
  ['open', '14:35:00', 'incomplete'],
  ['closed', '23:00:00', 'closed'],
  ['holiday', '23:00:00', 'holiday'],
  ['cancelled', '23:00:00', 'cancelled'],
])('a %s block at %s is %s', (state, time, expected) => {
  expect(blockStateAt({ ...times, state }, at(time))).toBe(expected);
});

test.each([
  ['scheduled', '11:04:59', ['outside_window', 'outside_window', 'not_open', 'not_open']],
  ['scheduled', '11:05:00', [null, null, 'not_open', 'not_open']],
  ['scheduled', '12:35:00', ['outside_window', null, null, 'outside_window']],
  ['open', '12:34:59', [null, null, null, null]],
  ['open', '12:35:00', ['outside_window', null, null, null]],
  ['open', '14:35:00', ['outside_window', null, null, 'outside_window']],
  ['closed', '12:00:00', ['already_closed', null, null, null]],
  ['closed', '12:35:00', ['already_closed', null, null, 'outside_window']],
  ['holiday', '11:30:00', ['holiday', 'holiday', 'holiday', 'holiday']],
  ['cancelled', '11:30:00', ['cancelled', 'cancelled', 'cancelled', 'cancelled']],
])('open, mark, close and reopen on a %s block at %s', (state, time, expected) => {
  const actions = ['open', 'mark', 'close', 'reopen'];
  expect(actions.map((action) => refusalOf(action, { ...times, state }, at(time)))).toEqual(expected);
});

test('a code lasts 15 minutes, or until the block ends', () => {
  expect(codeExpiry(times, at('11:20:00'))).toBe(at('11:35:00'));
  expect(codeExpiry(times, at('12:30:00'))).toBe(at('12:35:00'));
});

test('a typed code ignores case, spaces and hyphens', () => {
  expect(normaliseCode(' k7m-4 x–p ')).toBe('K7M4XP');
});
