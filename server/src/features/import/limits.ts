import { MAX_IMPORT_BYTES, MAX_IMPORT_FILES, MAX_IMPORT_ROWS } from '@university-staff/core/import';
import { Refusal } from '../../platform/errors';

export const MEGABYTE = 1024 * 1024;

export const tooLarge = (limit: string) =>
  new Refusal(
    'too_large',
    `An import takes at most ${limit}. Split it, with each section's list in one part`,
  );

export const tooManyBytes = () => tooLarge(`${MAX_IMPORT_BYTES / MEGABYTE} MB`);
export const tooManyFiles = () => tooLarge(`${MAX_IMPORT_FILES} files`);
export const ROW_LIMIT = `${MAX_IMPORT_ROWS.toLocaleString('en')} rows`;

/** Gives a function that adds to an import's rows, and refuses once there are too many. */
export function createRowCounter() {
  let total = 0;
  return (rows: number) => {
    total += rows;
    if (total > MAX_IMPORT_ROWS) throw tooLarge(ROW_LIMIT);
  };
}
