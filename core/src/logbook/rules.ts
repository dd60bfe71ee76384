import { DAY, MINUTE } from '../calendar';
import type { LogbookEntry } from './schemas';

const EDIT_WINDOW = 7 * DAY;

/** How long to wait after this many failed tries in a row: 1 minute, then 5, then 15 each time. */
export function retryDelay(failures: number) {
  if (failures <= 1) return MINUTE;
  return (failures === 2 ? 5 : 15) * MINUTE;
}

/** Only its author edits an entry, until 7 days after it first reached the portal. */
export const canEditEntry = (
  { authorId, firstSyncedAt }: Pick<LogbookEntry, 'authorId' | 'firstSyncedAt'>,
  staffId: string,
  now: number,
) => authorId === staffId && (firstSyncedAt === null || now < Date.parse(firstSyncedAt) + EDIT_WINDOW);
