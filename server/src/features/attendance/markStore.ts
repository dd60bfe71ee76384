import { markOf, type MarkRecord } from '@university-staff/core/attendance';
import { columnsOf } from '../../platform/database/columns';
import type { Sql } from '../../platform/database/types';
import type { StoredBlock } from './blocks';

// No statement that reads `marks` is prepared: a plan made while the table was empty would go on scanning it.

export interface StoredMark extends MarkRecord {
  studentId: string;
  sharedDevice: boolean;
}

/** A line of a block's history. */
export interface LoggedChange extends Pick<MarkRecord, 'status' | 'automatic' | 'markedAt'> {
  studentId: string;
  changeId: string | null;
  skipped: boolean;
}

export const SHARED_DEVICE = 'device_id IS NOT NULL AND count(*) OVER (PARTITION BY device_id) > 1';

/** A block's mark records by student: all of them, or those of some students. */
export async function readMarks(sql: Sql, blockId: string, studentIds?: readonly string[]) {
  const rows = await sql<StoredMark>(
    `SELECT * FROM (
       SELECT student_id AS "studentId", status, source, automatic, marked_at AS "markedAt",
         manual_at AS "manualAt", manual_change_id AS "manualChangeId", checked_in_at AS "checkedInAt",
         ${SHARED_DEVICE} AS "sharedDevice"
       FROM marks WHERE block_id = $1
     ) AS block_marks WHERE $2::text[] IS NULL OR "studentId" = ANY($2)`,
    [blockId, studentIds ?? null],
  );
  return new Map(rows.map((row) => [row.studentId, row]));
}

export const standingMark = (stored: StoredMark | undefined) => markOf(stored, stored?.sharedDevice ?? false);

const WRITE = {
  name: 'write_marks',
  text: `WITH logged AS (
           INSERT INTO mark_changes (block_id, author_id, source, student_id, status, automatic, marked_at, change_id, skipped)
           SELECT $1, $3, 'manual', * FROM unnest($4::text[], $5::text[], $6::boolean[], $7::timestamptz[], $8::text[], $9::boolean[])
         )
         INSERT INTO marks (block_id, revision, student_id, status, source, automatic, marked_at, manual_at, manual_change_id)
         SELECT $1, $2, * FROM unnest($10::text[], $11::text[], $12::text[], $13::boolean[], $14::timestamptz[], $15::timestamptz[], $16::text[])
         ON CONFLICT (block_id, student_id) DO UPDATE SET
           revision = excluded.revision, status = excluded.status, source = excluded.source,
           automatic = excluded.automatic, marked_at = excluded.marked_at,
           manual_at = excluded.manual_at, manual_change_id = excluded.manual_change_id`,
};

interface Writing {
  authorId: string;
  marks: readonly StoredMark[];
  log: readonly LoggedChange[];
}

/** Stores a teacher's marks and their history under the block's revision, which must be newly raised. */
export async function writeMarks(sql: Sql, block: StoredBlock, { authorId, marks, log }: Writing) {
  await sql(WRITE, [
    block.id,
    block.revision,
    authorId,
    ...columnsOf(log, ['studentId', 'status', 'automatic', 'markedAt', 'changeId', 'skipped']),
    ...columnsOf(marks, [
      'studentId',
      'status',
      'source',
      'automatic',
      'markedAt',
      'manualAt',
      'manualChangeId',
    ]),
  ]);
}

/** The history's line for an absence that closing gave, or that reopening took back. */
export function automaticChange({ studentId, status }: StoredMark, markedAt: string): LoggedChange {
  return { studentId, status, automatic: true, markedAt, changeId: null, skipped: false };
}
