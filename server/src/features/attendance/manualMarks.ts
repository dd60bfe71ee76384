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
const keyOf = ({ id, studentId }: Pick<Change, 'id' | 'studentId'>) => `${id} ${studentId}`;

/** Leaves out changes that the block's history holds, or that came earlier in the same request. */
async function withoutRepeats(sql: Sql, block: StoredBlock, changes: readonly Change[]) {
  const rows = await sql<{ id: string; studentId: string }>(
    'SELECT change_id AS id, student_id AS "studentId" FROM mark_changes WHERE block_id = $1 AND change_id = ANY($2)',
    [block.id, changes.map(({ id }) => id)],
  );
  const seen = new Set(rows.map(keyOf));
  return changes.filter((change) => !seen.has(keyOf(change)) && seen.add(keyOf(change)));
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

/** Applies changes to `marks` in the order given, and tells which marks changed and what the history gains. */
function applyInOrder(marks: Map<string, StoredMark>, changes: readonly Change[], isClosed: boolean) {
  const changed = new Map<string, StoredMark>();
  const log: LoggedChange[] = [];
  for (const change of changes) {
    const { id: changeId, studentId, status, markedAt } = change;
    const before = marks.get(studentId);
    log.push({
      studentId,
      status,
      markedAt,
      automatic: false,
      changeId,
      skipped: !isApplicable(before, change),
    });
    const record = applyChange(before, change, isClosed);
    if (!record || record === before) continue;
    const after = { ...record, studentId, sharedDevice: before?.sharedDevice ?? false };
    marks.set(studentId, after);
    changed.set(studentId, after);
    if (after.automatic) log.push(automaticChange(after, markedAt));
  }
  return { changed: [...changed.values()], log };
}

/** Saves a teacher's changes to a locked block. */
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
  const enrolled = await readEnrolled(sql, block, studentIds);
  const isAccepted = ({ studentId }: Change) =>
    enrolled.has(studentId) || Boolean(marks.get(studentId)?.status);
  const fresh = await withoutRepeats(sql, block, changes);
  const strangers = new Set(fresh.filter((change) => !isAccepted(change)).map(({ studentId }) => studentId));
  const { changed, log } = applyInOrder(marks, fresh.filter(isAccepted), block.state === 'closed');

  let revised = block;
  if (log.length > 0) {
    const opens = blockStateAt(block, now) === 'scheduled';
    revised = await reviseBlock(sql, block, opens ? { state: 'open' } : {}, now);
    await writeMarks(sql, revised, { authorId, marks: changed, log });
    const checkedIn = changed.filter(({ source }) => source === 'code').map(({ studentId }) => studentId);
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
