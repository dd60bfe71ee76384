import type { MarkStatus } from '@university-staff/core/attendance';
import { SECOND, toInstant } from '@university-staff/core/calendar';
import { attemptWindow, MAX_FAILED_ATTEMPTS } from '../../platform/attempts';
import { columnsOf } from '../../platform/database/columns';
import type { Sql } from '../../platform/database/types';

export interface CheckIn {
  studentId: string;
  code: string;
  deviceId: string | null;
}

export type Verdict =
  | { refusal: 'too_many_attempts' | 'unknown_code' | 'code_expired' | 'not_enrolled' }
  | { refusal: null; blockId: string; status: MarkStatus; duplicate: boolean };

// The only place where check-ins are judged. Locking the blocks, in id order, makes a check-in that races
// with Close or Regenerate see their result. A check-in takes a student's place only where no mark stands;
// one that is outranked still leaves its time, which core's `applyChange` weighs against a late clearing,
// and a student's first device, which can flag a classmate and so also wakes live rosters.
const CHECK_IN = {
  name: 'check_in',
  timeout: 10 * SECOND,
  text: `
    WITH request AS MATERIALIZED (
      SELECT sent.*, issued.code IS NOT NULL AS is_known, issued.block_id,
        (SELECT count(*) FROM failed_attempts
         WHERE subject = student_id AND kind = 'code' AND failed_at > $5 AND failed_at <= $6) >= $7 AS is_stopped
      FROM unnest($1::text[], $2::text[], $3::text[]) WITH ORDINALITY AS sent (student_id, code, device_id, position)
      LEFT JOIN LATERAL (SELECT * FROM attendance_codes WHERE code = sent.code LIMIT 1) AS issued ON true
    ), block AS MATERIALIZED (
      SELECT id, section_ids, date, code, code_expires_at, revision + 1 AS revision FROM blocks
      WHERE id = ANY(ARRAY(SELECT DISTINCT block_id FROM request WHERE NOT is_stopped))
      ORDER BY id FOR NO KEY UPDATE
    ), judged AS MATERIALIZED (
      SELECT position, student_id, device_id, block_id, block.revision,
        CASE
          WHEN is_stopped THEN 'too_many_attempts'
          WHEN NOT is_known THEN 'unknown_code'
          WHEN block.code IS DISTINCT FROM request.code OR code_expires_at <= $4 THEN 'code_expired'
          WHEN EXISTS (
            SELECT FROM enrolments WHERE section_id = ANY(section_ids) AND student_id = request.student_id
              AND from_date <= date AND (to_date IS NULL OR date <= to_date)
          ) THEN NULL
          WHEN (SELECT status FROM marks WHERE block_id = block.id AND student_id = request.student_id) IS NULL
            THEN 'not_enrolled'
        END AS refusal
      FROM request LEFT JOIN block ON block.id = request.block_id
    ), written AS (
      INSERT INTO marks AS mark (block_id, student_id, status, source, marked_at, checked_in_at, device_id, revision)
      SELECT block_id, student_id, 'present', 'code', $4, $4, device_id, revision FROM judged WHERE refusal IS NULL
      ON CONFLICT (block_id, student_id) DO UPDATE SET
        checked_in_at = excluded.checked_in_at,
        device_id = coalesce(mark.device_id, excluded.device_id),
        status = coalesce(mark.status, excluded.status),
        source = CASE WHEN mark.status IS NULL THEN excluded.source ELSE mark.source END,
        marked_at = CASE WHEN mark.status IS NULL THEN excluded.marked_at ELSE mark.marked_at END,
        revision = CASE WHEN mark.status IS NULL THEN excluded.revision ELSE mark.revision END
      RETURNING student_id, status, revision
    ), verdict AS MATERIALIZED (
      SELECT position, student_id, device_id, block_id, refusal, status,
        written.revision <> judged.revision AS duplicate
      FROM judged LEFT JOIN written USING (student_id)
    ), logged AS (
      INSERT INTO mark_changes (block_id, student_id, status, source, author_id, marked_at)
      SELECT block_id, student_id, status, 'code', student_id, $4 FROM verdict WHERE NOT duplicate
    ), revised AS (
      UPDATE blocks SET revision = revision + 1
      WHERE id = ANY(ARRAY(
        SELECT DISTINCT block_id FROM verdict
        WHERE NOT duplicate OR (duplicate AND device_id IS NOT NULL
          AND (SELECT device_id FROM marks WHERE block_id = verdict.block_id AND student_id = verdict.student_id) IS NULL)
      ))
    ), counted AS (
      INSERT INTO failed_attempts (kind, subject, failed_at)
      SELECT 'code', student_id, $4 FROM verdict WHERE refusal IN ('unknown_code', 'not_enrolled')
    )
    SELECT refusal, block_id AS "blockId", status, duplicate FROM verdict ORDER BY position`,
};

/** Judges and commits check-ins in one statement. No student may be among them twice. */
export const recordCheckIns = (sql: Sql, checkIns: readonly CheckIn[], now: number) =>
  sql<Verdict>(CHECK_IN, [
    ...columnsOf(checkIns, ['studentId', 'code', 'deviceId']),
    toInstant(now),
    ...attemptWindow(now),
    MAX_FAILED_ATTEMPTS,
  ]);
