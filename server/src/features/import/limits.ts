import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@university-staff/core/import';
import { Refusal } from '../../platform/errors';
import { toMessage, type Wording } from './wording';
import { aboutFiles } from './wording/files';

export const MEGABYTE = 1024 * 1024;

export const tooLarge = (limit: Wording) => new Refusal('too_large', limit.en, toMessage(limit));

export const tooManyBytes = () => tooLarge(aboutFiles.tooManyBytes(MAX_IMPORT_BYTES / MEGABYTE));

/** Gives a function that adds to an import's rows, and refuses once there are too many. */
export function createRowCounter() {
  let total = 0;
  return (rows: number) => {
    total += rows;
    if (total > MAX_IMPORT_ROWS) throw tooLarge(aboutFiles.tooManyRows);
  };
}
