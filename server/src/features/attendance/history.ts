import type { HistoryEntry } from '@university-staff/core/attendance';
import type { Sql } from '../../platform/database/types';

export const readHistory = (sql: Sql, blockId: string) =>
  sql<HistoryEntry>(
    `SELECT student_id AS "studentId", status, source, automatic, author_id AS "authorId",
       staff.name AS "authorName", marked_at AS "markedAt"
     FROM mark_changes LEFT JOIN staff ON source = 'manual' AND staff.id = author_id
     WHERE block_id = $1 AND NOT skipped ORDER BY marked_at, sequence`,
    [blockId],
  );

/** A check-in that a manual mark outranked has no line, until a clearing lets it stand. */
export const logStandingCheckIns = (sql: Sql, blockId: string, studentIds: readonly string[]) =>
  sql(
    `INSERT INTO mark_changes (block_id, student_id, status, source, author_id, marked_at)
     SELECT $1, student_id, 'present', 'code', student_id, marked_at FROM (
       SELECT student_id, marked_at FROM marks WHERE block_id = $1 AND student_id = ANY($2)
       EXCEPT SELECT student_id, marked_at FROM mark_changes WHERE block_id = $1 AND source = 'code'
     ) AS unlogged`,
    [blockId, studentIds],
  );
