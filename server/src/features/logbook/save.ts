import { toInstant } from '@university-staff/core/calendar';
import { canEditEntry, type LogbookInput } from '@university-staff/core/logbook';
import type { Sql } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';
import { AT_ONCE } from '../../platform/outbox';
import { lockBlock } from '../attendance';
import { readEntry } from './entries';

/** Notes the edit's time, unless a later edit is known: a save that timed out can still arrive after it. */
async function claimAsLatest(sql: Sql, { id, editedAt }: LogbookInput, now: number) {
  const claimed = await sql(
    `UPDATE logbook_entries SET edited_at = least($2::timestamptz, $3)
     WHERE id = $1 AND coalesce(edited_at <= $2, true) RETURNING id`,
    [id, editedAt ?? null, toInstant(now)],
  );
  return claimed.length > 0;
}

/** Creates or edits an entry inside a transaction, and leaves it due for the portal if it changed. */
export async function saveEntry(sql: Sql, input: LogbookInput, authorId: string, now: number) {
  const { id, blockId, topic, activities } = input;
  const note = input.note || null;
  const values = [id, topic, activities, note, toInstant(now), AT_ONCE];
  // The lock puts saves of one entry in order, and keeps an import from removing the block meanwhile.
  await lockBlock(sql, blockId, authorId);
  const created = await sql(
    `INSERT INTO logbook_entries (id, topic, activities, note, updated_at, due_at, block_id, author_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING RETURNING id`,
    [...values, blockId, authorId],
  );
  const entry = await readEntry(sql, id);
  if (entry.authorId !== authorId) throw new Refusal('forbidden', 'Only its author can edit an entry');
  if (entry.blockId !== blockId)
    throw new Refusal('invalid', 'blockId: An entry cannot move to another block');
  const isLatest = await claimAsLatest(sql, input, now);
  if (created.length > 0 || !isLatest) return entry;

  const isResent = entry.topic === topic && entry.activities === activities && entry.note === note;
  // A rejected entry is offered again even unchanged, since the cause may have been put right at the portal.
  if (isResent && entry.syncState !== 'failed') return entry;
  if (!canEditEntry(entry, authorId, now)) throw new Refusal('edit_window_closed');

  await sql(
    `UPDATE logbook_entries SET topic = $2, activities = $3, note = $4, updated_at = $5, due_at = $6,
       sync_state = 'pending', sync_error = NULL, failures = 0, version = version + 1
     WHERE id = $1`,
    values,
  );
  return readEntry(sql, id);
}
