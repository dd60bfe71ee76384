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
