import { HOUR, toInstant, wallClockAt } from '@university-staff/core/calendar';
import { expect, test } from 'vitest';
import { dayAt, instantAt, offsetsAround } from './zone';

const ZONE = 'America/Santiago';

test("08:15 stays 08:15 across both of Chile's clock changes", () => {
  const days = ['2027-04-03', '2027-04-05', '2027-09-04', '2027-09-06'];
  expect(days.map((day) => toInstant(instantAt(ZONE, day, '08:15')).slice(11, 16))).toEqual([
    '11:15',
    '12:15',
    '12:15',
    '11:15',
  ]);
});

test("the app's table of offsets agrees with the zone database at every hour around a change", () => {
  const offsets = offsetsAround(ZONE, Date.parse('2027-06-01'));
  const format = new Intl.DateTimeFormat('sv', { timeZone: ZONE, dateStyle: 'short', timeStyle: 'short' });
  for (const from of ['2027-04-03', '2027-09-04']) {
    for (let hour = 0; hour < 72; hour += 0.5) {
      const instant = Date.parse(from) + hour * HOUR;
      const { date, time } = wallClockAt(instant, offsets);
      expect(`${date} ${time}`).toBe(format.format(instant));
      expect(dayAt(ZONE, instant)).toBe(date);
    }
  }
});
