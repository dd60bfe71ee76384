import { blockStateAt, type BlockState } from '@university-staff/core/attendance';
import type { Sql } from '../../platform/database/types';

/** Makes imports and holiday edits take turns, across processes, until the transaction ends. */
export const lockCalendar = (sql: Sql) => sql("SELECT pg_advisory_xact_lock(hashtext('calendar'))");

interface MisalignedBlock {
  id: string;
  state: BlockState;
  endsAt: string;
}

const MISALIGNED = `SELECT id, state, ends_at AS "endsAt" FROM blocks
  WHERE date = ANY($1::date[]) AND CASE WHEN EXISTS (SELECT FROM holidays WHERE date = blocks.date)
    THEN state IN ('scheduled', 'open')
      AND NOT EXISTS (SELECT FROM marks WHERE block_id = blocks.id AND status IS NOT NULL)
    ELSE state = 'holiday' END`;

/** The blocks of these days whose state disagrees with the holidays. A class under way goes on. */
export async function blocksToTurn(sql: Sql, days: readonly string[], now: number) {
  const blocks = days.length > 0 ? await sql<MisalignedBlock>(MISALIGNED, [days]) : [];
  return blocks.filter((block) => blockStateAt(block, now) !== 'open').map(({ id }) => id);
}

export const lockBlocks = (sql: Sql, ids: readonly string[]) =>
  sql('SELECT FROM blocks WHERE id = ANY($1) ORDER BY id FOR UPDATE', [ids]);

/** Turns the blocks of these days to or from `holiday`, and counts them. */
export async function turnBlocks(sql: Sql, days: readonly string[], now: number) {
  const locked = new Set(await blocksToTurn(sql, days, now));
  if (locked.size === 0) return 0;
  await lockBlocks(sql, [...locked]);
  // A teacher may have marked one of them before the lock was ours.
  const ids = (await blocksToTurn(sql, days, now)).filter((id) => locked.has(id));
  await sql(
    `UPDATE blocks SET revision = revision + 1, code = NULL, code_issued_at = NULL, code_expires_at = NULL,
       state = CASE WHEN state <> 'holiday' THEN 'holiday' WHEN opened_at IS NULL THEN 'scheduled' ELSE 'open' END
     WHERE id = ANY($1)`,
    [ids],
  );
  return ids.length;
}
