import type { Counts, Mark, MarkSource, MarkStatus } from './schemas';

/** What stands for one student in one block, with enough of its past to place a change that arrives late. */
export interface MarkRecord {
  /** null after a mark was cleared. */
  status: MarkStatus | null;
  source: MarkSource;
  automatic: boolean;
  markedAt: string;
  /** The latest manual change, which may have been a clearing. */
  manualAt: string | null;
  manualChangeId: string | null;
  /** The latest check-in, also one that a manual mark outranked. */
  checkedInAt: string | null;
}

export interface ManualChange {
  id: string;
  status: MarkStatus | null;
  markedAt: string;
  ifUnmarked?: boolean;
  undoes?: string;
}

/** Whether a change that depends on what stands (`ifUnmarked`, `undoes`) finds what it expects. */
export function isApplicable(record: MarkRecord | undefined, change: ManualChange) {
  if (change.undoes) return record?.manualChangeId === change.undoes;
  return !change.ifUnmarked || !record?.status || record.automatic;
}

/** The record after a manual change; the same object when the change loses. */
export function applyChange(record: MarkRecord | undefined, change: ManualChange, isClosed: boolean) {
  if (!isApplicable(record, change)) return record;
  // An undo takes the place of what it undoes, so that a check-in made in between still counts.
  const manualAt = (change.undoes && record?.manualAt) || change.markedAt;
  if (record?.manualAt && record.manualAt > manualAt) return record;

  const checkedInAt = record?.checkedInAt ?? null;
  const changed: MarkRecord = {
    status: change.status,
    source: 'manual',
    automatic: false,
    markedAt: change.markedAt,
    manualAt,
    manualChangeId: change.id,
    checkedInAt,
  };
  if (change.status) return changed;
  // A clearing frees the student to check in, so it cannot erase a check-in that came after it.
  if (checkedInAt && checkedInAt > manualAt) {
    return { ...changed, status: 'present', source: 'code', markedAt: checkedInAt } satisfies MarkRecord;
  }
  return isClosed ? automaticAbsence(changed, change.markedAt) : changed;
}

export function automaticAbsence(record: MarkRecord | undefined, markedAt: string): MarkRecord {
  const past = record ?? { manualAt: null, manualChangeId: null, checkedInAt: null };
  return { ...past, status: 'absent', source: 'manual', automatic: true, markedAt };
}

export function markOf(record: MarkRecord | undefined, sharedDevice: boolean): Mark | null {
  if (!record?.status) return null;
  const { status, source, markedAt, automatic } = record;
  return { status, source, markedAt, automatic, sharedDevice };
}

/** The record that a mark implies, from which the app predicts the outcome of changes still queued. */
export function recordOf(mark: Mark | null): MarkRecord | undefined {
  if (!mark) return undefined;
  const { status, source, automatic, markedAt } = mark;
  const manualAt = source === 'manual' && !automatic ? markedAt : null;
  const checkedInAt = source === 'code' ? markedAt : null;
  return { status, source, automatic, markedAt, manualAt, manualChangeId: null, checkedInAt };
}

export function countMarks(roster: readonly { mark: Pick<Mark, 'status'> | null }[]): Counts {
  const counts = { roster: roster.length, present: 0, absent: 0, justified: 0 };
  for (const { mark } of roster) if (mark) counts[mark.status] += 1;
  return counts;
}
