// Days are YYYY-MM-DD strings, counted in UTC. A local midnight would shift with the device's zone,
// and in Chile one of them does not exist each September.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (milliseconds: number) => new Date(milliseconds).toISOString();

export const addDays = (day: string, days: number) => toInstant(Date.parse(day) + days * DAY).slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay() || 7;

export const mondayOf = (day: string) => addDays(day, 1 - weekdayOf(day));

export function clampDay(day: string, first: string, last: string) {
  if (day < first) return first;
  return day > last ? last : day;
}
