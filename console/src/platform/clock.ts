import { TZDate } from '@date-fns/tz';
import { createContext, useContext } from 'react';
import { useLanguage } from '../locales';

export const TimeZone = createContext('UTC');

export function useFormats() {
  const timeZone = useContext(TimeZone);
  const locale = useLanguage();
  return {
    instant: (value: string) =>
      new Date(value).toLocaleString(locale, {
        timeZone,
        dateStyle: 'medium',
        timeStyle: 'short',
        hourCycle: 'h23',
      }),
    day: (value: string) =>
      new Date(value)
        .toLocaleDateString(locale, { timeZone: 'UTC', dateStyle: 'full' })
        .replace(/^./, (initial) => initial.toUpperCase()),
  };
}

export type Formats = ReturnType<typeof useFormats>;

/** What a date-time field shows: an instant on the university's clock, or else what was typed. */
export const toWallClock = (value: string | null | undefined, timeZone: string) =>
  value?.endsWith('Z') ? new TZDate(value, timeZone).toISOString().slice(0, 16) : (value ?? '');

/** The instant of a typed date-time. A stored instant passes through, so an untouched field never shifts. */
export function fromWallClock(value: string, timeZone: string) {
  if (!/^[12]\d{3}-\d\d-\d\dT\d\d:\d\d$/.test(value)) return value;
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] = value.split(/\D/).map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, timeZone).toISOString();
}
