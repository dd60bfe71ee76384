import { replaceEqualDeep } from '@tanstack/react-query';
import {
  applyChange,
  countMarks,
  markOf,
  recordOf,
  type BlockDetail,
  type Counts,
  type Mark,
  type MarkRecord,
  type MarkStatus,
  type RosterRow,
} from '@university-staff/core/attendance';

/** A change as it waits on disk. It holds no names, since a browser's queue outlives the session. */
export interface QueuedMark {
  blockId: string;
  studentId: string;
  status: MarkStatus | null;
  markedAt: string;
  ifUnmarked?: boolean;
  undoes?: { id: string; markedAt: string };
}

export interface WaitingMark {
  id: string;
  payload: QueuedMark;
}

export type Student = Omit<RosterRow, 'mark'>;
type BlockHead = Omit<BlockDetail, 'roster' | 'counts' | 'revision'>;
export type KnownBlock = BlockHead & Pick<BlockDetail, 'roster'>;

/** A block as the teacher sees it: what the server last said, under the taps that it has yet to hear. */
export interface Register {
  /** `block` and `students` keep their identity while only marks change, so a tap redraws no list. */
  block: BlockHead;
  students: Student[];
  rows: RosterRow[];
  marks: Map<string, Mark | null>;
  /** The students with a change that waits to be sent. */
  waiting: Set<string>;
  counts: Counts;
}

/** Replies carry no change ids, so an undo knows its mark by its time. */
function withChangeId(record: MarkRecord | undefined, undone: QueuedMark['undoes']) {
  const isUndone = undone && record?.manualAt === undone.markedAt;
  return isUndone ? { ...record, manualChangeId: undone.id } : record;
}

function predictRows(
  { roster, state }: KnownBlock,
  queued: readonly WaitingMark[],
  marks: Register['marks'],
) {
  const records = new Map<string, MarkRecord | undefined>();
  for (const { id, payload } of queued) {
    const { studentId, undoes } = payload;
    const record = records.get(studentId) ?? recordOf(marks.get(studentId) ?? null);
    const change = { ...payload, id, undoes: undoes?.id };
    records.set(studentId, applyChange(withChangeId(record, undoes), change, state === 'closed'));
  }
  return roster.map((row) =>
    records.has(row.studentId)
      ? { ...row, mark: markOf(records.get(row.studentId), row.mark?.sharedDevice ?? false) }
      : row,
  );
}

const marksOf = (rows: RosterRow[]) => new Map(rows.map(({ studentId, mark }) => [studentId, mark]));

export function registerOf(
  known: KnownBlock,
  queued: readonly WaitingMark[],
  previous?: Register | null,
): Register {
  const {
    id,
    sectionId,
    sectionIds,
    date,
    blockNo,
    start,
    end,
    startsAt,
    endsAt,
    room,
    state,
    code,
    roster,
  } = known;
  const block = { id, sectionId, sectionIds, date, blockNo, start, end, startsAt, endsAt, room, state, code };
  const rows = predictRows(known, queued, marksOf(roster));
  const isSameList =
    previous?.students.length === roster.length &&
    previous.students.every(({ studentId, name, sectionIds }, index) => {
      const row = roster[index];
      return row?.studentId === studentId && row.name === name && row.sectionIds === sectionIds;
    });
  return {
    block: replaceEqualDeep(previous?.block, block),
    students: isSameList ? previous.students : roster,
    rows,
    marks: marksOf(rows),
    waiting: new Set(queued.map(({ payload }) => payload.studentId)),
    counts: countMarks(rows),
  };
}

export const unmarkedCount = ({ roster, present, absent, justified }: Counts) =>
  roster - present - absent - justified;
