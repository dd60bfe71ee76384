import { blockStateAt, isOnRoster, MarkStatus, type Block } from '@university-staff/core/attendance';
import { toInstant } from '@university-staff/core/calendar';
import type { Sql } from '../../platform/database/types';
import { BLOCK_COLUMNS, firstSectionIn, sectionsOfTeacher, toBlock, type OwnBlock } from './blocks';
import { studentsOf, type Students } from './students';

const IN_TIME_ORDER = 'ORDER BY starts_at, section_ids, id';

// `OFFSET 0` keeps the planner on the sections' index: by date it would read the whole university's day.
const TEACHERS_BLOCKS = `(SELECT *, ${firstSectionIn(sectionsOfTeacher('$1'))} AS "sectionId"
  FROM blocks WHERE section_ids && ${sectionsOfTeacher('$1')} OFFSET 0) AS blocks`;

export const blocksOfTeacher = (sql: Sql, staffId: string, from: string, to: string) =>
  sql<OwnBlock>(
    `SELECT ${BLOCK_COLUMNS}, "sectionId" FROM ${TEACHERS_BLOCKS} WHERE date BETWEEN $2 AND $3 ${IN_TIME_ORDER}`,
    [staffId, from, to],
  );

export const blocksOfSections = (sql: Sql, sectionIds: readonly string[]) =>
  sql<OwnBlock>(
    `SELECT ${BLOCK_COLUMNS}, ${firstSectionIn('$1')} AS "sectionId"
     FROM blocks WHERE section_ids && $1 ${IN_TIME_ORDER}`,
    [sectionIds],
  );

/** A teacher's incomplete blocks, oldest first, each with its course's name. */
export async function incompleteBlocks(sql: Sql, staffId: string, now: number) {
  const unclosed = await sql<OwnBlock & { courseName: string }>(
    `SELECT ${BLOCK_COLUMNS}, "sectionId", (SELECT name FROM sections WHERE id = "sectionId") AS "courseName"
     FROM ${TEACHERS_BLOCKS} WHERE state IN ('scheduled', 'open') AND ends_at <= $2 ${IN_TIME_ORDER}`,
    [staffId, toInstant(now)],
  );
  return unclosed.filter((block) => blockStateAt(block, now) === 'incomplete');
}

/** The ids of the students who have each status in one block. */
export type MarkedStudents = Record<MarkStatus, string[]>;

const idsWith = (status: MarkStatus) =>
  `coalesce(json_agg(student_id) FILTER (WHERE status = '${status}'), '[]') AS ${status}`;

const MARKED_STUDENTS = `SELECT marked.* FROM unnest($1::text[]) WITH ORDINALITY AS block (id, position),
  LATERAL (SELECT ${MarkStatus.options.map(idsWith).join(', ')} FROM marks WHERE block_id = block.id) AS marked
  ORDER BY position`;

export interface TalliedBlock {
  block: Block;
  marked: MarkedStudents;
}

/** Blocks with their counts, and the students in them, in two statements however many blocks there are. */
export async function tallyBlocks(
  sql: Sql,
  stored: readonly OwnBlock[],
  sectionIds: readonly string[],
  now: number,
) {
  const [students, marks] = await Promise.all([
    studentsOf(sql, [...new Set([...sectionIds, ...stored.flatMap((block) => block.sectionIds)])]),
    sql<MarkedStudents>(MARKED_STUDENTS, [stored.map(({ id }) => id)]),
  ]);
  const blocks = stored.map((block, index): TalliedBlock => {
    const marked = marks[index] ?? { present: [], absent: [], justified: [] };
    const { present, absent, justified } = marked;
    const counts = { present: present.length, absent: absent.length, justified: justified.length };
    return { block: toBlock(block, { roster: rosterSize(block, students, marked), ...counts }, now), marked };
  });
  return { students, blocks };
}

function rosterSize(block: OwnBlock, students: Students, { present, absent, justified }: MarkedStudents) {
  if (block.state === 'closed') return present.length + absent.length + justified.length;
  const roster = new Set([...present, ...absent, ...justified]);
  for (const student of students.values())
    if (isOnRoster(block, student, false)) roster.add(student.studentId);
  return roster.size;
}
