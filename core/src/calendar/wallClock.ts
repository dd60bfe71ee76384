import { MINUTE, toInstant } from './days';

/** The university's offset from UTC, in force from an instant until the next entry. */
export interface UtcOffset {
  from: string;
  minutes: number;
}

export interface WallClock {
  date: string;
  time: string;
}

/** Reads the university's clock from the server's table of offsets, since phones' zone data is unreliable. */
export function wallClockAt(instant: number, offsets: readonly UtcOffset[]): WallClock {
  const utc = toInstant(instant);
  const offset = offsets.findLast(({ from }) => from <= utc) ?? offsets[0];
  const local = toInstant(instant + (offset?.minutes ?? 0) * MINUTE);
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}
