import { TZDate, tzOffset, tzScan } from '@date-fns/tz';
import { DAY, MINUTE, toInstant, type UtcOffset } from '@university-staff/core/calendar';

const OFFSET_TABLE_REACH = 3 * 365 * DAY;

/** The university's date at an instant. */
export const dayAt = (timeZone: string, instant: number) =>
  toInstant(instant + tzOffset(timeZone, new Date(instant)) * MINUTE).slice(0, 10);

/** The instant at which the university's clock shows a date and a time. */
export function instantAt(timeZone: string, day: string, time: string) {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime();
}

/** The zone's offsets for some years either side of an instant, for the app's `wallClockAt`. */
export function offsetsAround(timeZone: string, instant: number): UtcOffset[] {
  const start = new Date(instant - OFFSET_TABLE_REACH);
  const changes = tzScan(timeZone, { start, end: new Date(instant + OFFSET_TABLE_REACH) });
  return [
    { from: start.toISOString(), minutes: tzOffset(timeZone, start) },
    ...changes.map(({ date, offset }) => ({ from: date.toISOString(), minutes: offset })),
  ];
}
