import { addDays, daysBetween, toInstant, weekdayOf } from '@university-staff/core/calendar';
import { instantAt } from '../../../platform/zone';
import { groupBy } from '../batches';
import type { BlockTime, Term } from '../records/calendar';

export interface Slot {
  section_id: string;
  /** A weekday from '1' to '6', or a date. */
  day: string;
  block_no: number;
  room: string;
  own_section_only: boolean;
}

/** One block number on one date. */
export interface Period extends BlockTime {
  date: string;
  starts_at: string;
  ends_at: string;
}

/** The days on which a term has attendance, under the weekday or the date by which a slot names them. */
export function teachingDays({ start_date, end_date, attendance_from }: Term) {
  const first = attendance_from && attendance_from > start_date ? attendance_from : start_date;
  const days = Array.from({ length: daysBetween(first, end_date) + 1 }, (_, index) => addDays(first, index));
  const byWeekday = groupBy(days, (day) => String(weekdayOf(day)));
  return new Map([...byWeekday, ...days.map((day): [string, string[]] => [day, [day]])]);
}

/** Zone arithmetic is slow, and thousands of courses share each period, so each is worked out once. */
export function createPeriods(timeZone: string, blockTimes: readonly BlockTime[]) {
  const periods = new Map<string, Period>();
  return (date: string, blockNo: number) => {
    const key = date + blockNo;
    const known = periods.get(key);
    if (known) return known;
    const times = blockTimes.find(({ block_no }) => block_no === blockNo);
    if (!times) throw new Error(`Block ${blockNo} has no times`);
    const at = (time: string) => toInstant(instantAt(timeZone, date, time));
    const period = { ...times, date, starts_at: at(times.start_time), ends_at: at(times.end_time) };
    periods.set(key, period);
    return period;
  };
}
