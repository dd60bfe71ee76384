import { blockStateAt, type LiveBlock } from '@university-staff/core/attendance';
import type { Sql } from '../../platform/database/types';
import { JsonText } from '../../platform/http/send';
import { liveCodeOf, revisionOf, type StoredBlock } from './blocks';
import { SHARED_DEVICE } from './markStore';

// The database writes the JSON: every watched block's marks pass through here several times a second.
const MARKS_AS_JSON = `SELECT '[' || coalesce(string_agg(row_to_json(mark)::text, ','), '') || ']' AS marks FROM (
    SELECT student_id AS "studentId", status, source, automatic, ${SHARED_DEVICE} AS "sharedDevice",
      to_char(marked_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "markedAt"
    FROM marks WHERE block_id = $1
  ) AS mark WHERE status IS NOT NULL`;

/** The marks are read after the block, so they are never older than the revision that they go out with. */
export async function readLive(sql: Sql, block: StoredBlock, now: number) {
  const [row] = await sql<{ marks: string }>(MARKS_AS_JSON, [block.id]);
  const head: Omit<LiveBlock, 'marks'> = {
    revision: revisionOf(block, now),
    state: blockStateAt(block, now),
    code: liveCodeOf(block, now),
  };
  return new JsonText(`${JSON.stringify(head).slice(0, -1)},"marks":${row?.marks}}`);
}
