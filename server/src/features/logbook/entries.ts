import type { LogbookEntry } from '@university-staff/core/logbook';
import type { Sql } from '../../platform/database/types';

const ENTRIES = `
  SELECT entry.id, block_id AS "blockId", author_id AS "authorId", staff.name AS "authorName",
    topic, activities, note, sync_state AS "syncState", portal_ref AS "portalRef", sync_error AS "syncError",
    first_synced_at AS "firstSyncedAt", updated_at AS "updatedAt",
    json_build_object('id', blocks.id, 'sectionIds', section_ids, 'date', date, 'blockNo', block_no,
                      'start', start_time, 'end', end_time, 'room', room) AS block
  FROM logbook_entries AS entry
  JOIN blocks ON blocks.id = block_id
  JOIN staff ON staff.id = author_id`;

/** Entries are never deleted, so an id that was once written is always found. */
export async function readEntry(sql: Sql, id: string) {
  const [entry] = await sql<LogbookEntry>(`${ENTRIES} WHERE entry.id = $1`, [id]);
  if (!entry) throw new Error(`There is no logbook entry ${id}`);
  return entry;
}

export const entriesOfSections = (sql: Sql, sectionIds: readonly string[]) =>
  sql<LogbookEntry>(`${ENTRIES} WHERE section_ids && $1 ORDER BY starts_at DESC, updated_at DESC, entry.id`, [
    sectionIds,
  ]);
