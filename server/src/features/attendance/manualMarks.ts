import { createHash, randomUUID } from 'node:crypto';
import {
  applyChange,
  blockStateAt,
  isApplicable,
  isOnRoster,
  type Enrolment,
  type ManualChange,
  type MarkChange,
  type SavedMarks,
} from '@university-staff/core/attendance';
import { toInstant } from '@university-staff/core/calendar';
import type { Sql } from '../../platform/database/types';
import { requireAllowed, reviseBlock, revisionOf, type StoredBlock } from './blocks';
import { logStandingCheckIns } from './history';
import {
  automaticChange,
  readMarks,
  standingMark,
  writeMarks,
  type LoggedChange,
  type StoredMark,
} from './markStore';

type Change = ManualChange & { studentId: string };

/** Without an id, the same author, student, status and time make it the same change. */
function idOf({ id, studentId, status, markedAt }: MarkChange, authorId: string) {
  if (id) return id;
  if (!markedAt) return randomUUID();
  return createHash('sha256')
    .update(JSON.stringify([authorId, studentId, status, markedAt]))
    .digest('base64url');
}

/** With the student, so that a client that gives a whole batch one id loses none of it. */
const keyOf = (changeId: string, studentId: string) => `${changeId} ${studentId}`;

async function readSeenChanges(sql: Sql, block: StoredBlock, changes: readonly Change[]) {
  const rows = await sql<{ id: string; studentId: string }>(
    'SELECT change_id AS id, student_id AS "studentId" FROM mark_changes WHERE block_id = $1 AND change_id = ANY($2)',
    [block.id, changes.map(({ id }) => id)],
  );
  return new Set(rows.map(({ id, studentId }) => keyOf(id, studentId)));
}

async function readEnrolled(sql: Sql, block: StoredBlock, studentIds: readonly string[]) {
  const rows = await sql<Enrolment & { studentId: string }>(
    `SELECT student_id AS "studentId", section_id AS "sectionId", from_date AS "from", to_date AS "to"
     FROM enrolments WHERE section_id = ANY($1) AND student_id = ANY($2)`,
    [block.sectionIds, studentIds],
  );
  return new Set(
    rows.filter((row) => isOnRoster(block, { enrolments: [row] }, false)).map((row) => row.studentId),
  );
}

/** Applies a teacher's changes to a locked block, in the order given. */
export async function saveMarks(
  sql: Sql,
  block: StoredBlock,
  { sent, authorId }: { sent: readonly MarkChange[]; authorId: string },
  now: number,
): Promise<SavedMarks> {
  requireAllowed('mark', block, now);
  const nowInstant = toInstant(now);
  const changes = sent.map((change) => ({
    ...change,
    id: idOf(change, authorId),
    markedAt: change.markedAt && change.markedAt < nowInstant ? change.markedAt : nowInstant,
  }));
  const studentIds = [...new Set(changes.map(({ studentId }) => studentId))];
  const marks = await readMarks(sql, block.id, studentIds);
  const accepted = await readEnrolled(sql, block, studentIds);
  const seen = await readSeenChanges(sql, block, changes);
  for (const { studentId, status } of marks.values()) if (status) accepted.add(studentId);

  const changed = new Map<string, StoredMark>();
  const log: LoggedChange[] = [];
  const strangers = new Set<string>();
  for (const change of changes) {
    const { id, studentId, status, markedAt } = change;
    if (seen.has(keyOf(id, studentId))) continue;
    if (!accepted.has(studentId)) {
      strangers.add(studentId);
      continue;
    }
    seen.add(keyOf(id, studentId));
    const before = marks.get(studentId);
    log.push({
      studentId,
      status,
      markedAt,
      automatic: false,
      changeId: id,
      skipped: !isApplicable(before, change),
    });
    const record = applyChange(before, change, block.state === 'closed');
    if (!record || record === before) continue;
    const after = { ...record, studentId, sharedDevice: before?.sharedDevice ?? false };
    marks.set(studentId, after);
    changed.set(studentId, after);
    if (after.automatic) log.push(automaticChange(after, markedAt));
  }

  let revised = block;
  if (log.length > 0) {
    const opens = blockStateAt(block, now) === 'scheduled';
    revised = await reviseBlock(sql, block, opens ? { state: 'open' } : {}, now);
    await writeMarks(sql, revised, { authorId, marks: [...changed.values()], log });
    const checkedIn = studentIds.filter((studentId) => changed.get(studentId)?.source === 'code');
    if (checkedIn.length > 0) await logStandingCheckIns(sql, block.id, checkedIn);
  }
  return {
    state: blockStateAt(revised, now),
    revision: revisionOf(revised, now),
    marks: studentIds
      .filter((studentId) => !strangers.has(studentId))
      .map((studentId) => ({ studentId, mark: standingMark(marks.get(studentId)) })),
    rejected: [...strangers].map((studentId) => ({ studentId, reason: 'not_enrolled' })),
  };
}
