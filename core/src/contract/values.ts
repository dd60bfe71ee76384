import { z } from 'zod';

// PostgreSQL stores neither a NUL nor half of a surrogate pair, so both are refused at the door.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const isStorable = (value: string) => !UNSTORABLE.test(value);

const storableString = () => z.string().refine(isStorable, 'Contains a character that is not text');

export const text = (maxLength: number) => storableString().trim().max(maxLength);
export const requiredText = (maxLength: number) => text(maxLength).min(1);

export const MAX_ID_LENGTH = 200;
export const Id = storableString().min(1).max(MAX_ID_LENGTH);
export const Uuid = z.guid().toLowerCase();
export const IdParams = z.object({ id: Id });

const isInSupportedYears = (value: string) => value >= '1900' && value < '3000';
const SUPPORTED_YEARS = 'The year must be from 1900 to 2999';

/** A day on the university's wall clock, as YYYY-MM-DD. */
export const Day = z.iso.date().refine(isInSupportedYears, SUPPORTED_YEARS);

/** A time on the university's wall clock, as HH:mm. */
export const Time = z.iso.time({ precision: -1 });

/** RFC 3339 with any offset. Parsing gives UTC with milliseconds, so instants compare as strings. */
export const Instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInSupportedYears, { error: SUPPORTED_YEARS, abort: true })
  .overwrite((value) => new Date(value).toISOString());

export const Count = z.int().nonnegative();
