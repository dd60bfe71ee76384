import type { BlockDetail, LiveBlock, RosterRow, SavedMarks } from '@university-staff/core/attendance';

/** A block as last seen whole, at `revision`, with the marks that this phone has saved since. */
export interface CachedBlock extends BlockDetail {
  /** For each such student, the counter of the reply that gave their mark. */
  savedAt: Record<string, number>;
}

/** A revision is "<counter>.<rest>". The rest changes with the clock alone. */
const counterOf = (revision: string) => Number.parseInt(revision, 10);

function replaceMarks(roster: RosterRow[], replacements: SavedMarks['marks']) {
  const marks = new Map(replacements.map(({ studentId, mark }) => [studentId, mark]));
  return roster.map((row) =>
    marks.has(row.studentId) ? { ...row, mark: marks.get(row.studentId) ?? null } : row,
  );
}

/** Takes a whole block, except for what is already known to be newer: replies arrive in any order. */
export function withDetail(cached: CachedBlock | undefined, detail: BlockDetail): CachedBlock {
  if (!cached) return { ...detail, savedAt: {} };
  const counter = counterOf(detail.revision);
  if (counter < counterOf(cached.revision)) return cached;
  const newer = Object.entries(cached.savedAt).filter(([, savedAt]) => savedAt > counter);
  if (newer.length === 0) return { ...detail, savedAt: {} };

  const savedAt = Object.fromEntries(newer);
  const saved = cached.roster.filter(({ studentId }) => studentId in savedAt);
  return { ...detail, state: cached.state, roster: replaceMarks(detail.roster, saved), savedAt };
}

/** A live reply has every mark but no names, so it takes them from the cached roster. */
export function detailOf(cached: CachedBlock, { marks, ...live }: LiveBlock): BlockDetail {
  const byStudent = new Map(marks.map(({ studentId, ...mark }) => [studentId, mark]));
  const roster = cached.roster.map((row) => ({ ...row, mark: byStudent.get(row.studentId) ?? null }));
  return { ...cached, ...live, roster };
}

/** Leaves `revision` alone, since the reply says nothing of other students: the live poll still owes those. */
export function withSavedMarks(cached: CachedBlock, reply: SavedMarks): CachedBlock {
  const counter = counterOf(reply.revision);
  if (counter < counterOf(cached.revision)) return cached;
  const saved = reply.marks.filter(({ studentId }) => counter >= (cached.savedAt[studentId] ?? 0));
  const savedAt = { ...cached.savedAt };
  for (const { studentId } of saved) savedAt[studentId] = counter;
  return { ...cached, state: reply.state, roster: replaceMarks(cached.roster, saved), savedAt };
}

export function namesEveryone({ roster }: CachedBlock, marks: readonly { studentId: string }[]) {
  const known = new Set(roster.map(({ studentId }) => studentId));
  return marks.every(({ studentId }) => known.has(studentId));
}
