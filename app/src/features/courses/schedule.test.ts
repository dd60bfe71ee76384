import { isAnyUnderWay, upcomingOf, weeksAround } from './schedule';

const term = ['2027-03-08', '2027-03-13', '2027-03-15', '2027-03-29'].map((date) => ({ date }));

test.each([
  ['before the term', '2027-02-01', 0, '2027-03-08'],
  ['on a Sunday', '2027-03-14', 0, '2027-03-08'],
  ['in a week with no class', '2027-03-24', 2, '2027-03-29'],
  ['after the term', '2027-08-01', 2, '2027-03-29'],
])('blocks open at the nearest week %s', (_when, today, earlierWeeks, monday) => {
  const { earlier, onward } = weeksAround(term, today);
  expect([earlier.length, onward[0].monday]).toEqual([earlierWeeks, monday]);
});

test('the upcoming class is the first that has not ended and still needs attendance', () => {
  const block = (state, hour) => ({ state, endsAt: `2027-04-14T${hour}:00:00Z` });
  const blocks = [
    block('open', 12),
    block('closed', 13),
    block('cancelled', 14),
    block('holiday', 15),
    block('scheduled', 16),
  ];
  expect(upcomingOf(blocks, Date.parse('2027-04-14T11:59:00Z'))).toBe(blocks[0]);
  expect(upcomingOf(blocks, Date.parse('2027-04-14T12:00:00Z'))).toBe(blocks[4]);
  expect(upcomingOf(blocks, Date.parse('2027-04-14T16:00:00Z'))).toBeUndefined();
});

test.each([
  ['scheduled', '09:49', false],
  ['scheduled', '09:50', true],
  ['scheduled', '11:20', false],
  ['open', '13:19', true],
  ['open', '13:20', false],
  ['closed', '10:30', false],
])('a %s block of 10:00 to 11:20 is under way at %s: %s', (state, time, expected) => {
  const block = { state, startsAt: '2027-04-14T10:00:00Z', endsAt: '2027-04-14T11:20:00Z' };
  expect(isAnyUnderWay([block], Date.parse(`2027-04-14T${time}:00Z`))).toBe(expected);
});
