import { countMarks, rosterOf, type BlockDetail } from '@university-staff/core/attendance';
import type { Sql } from '../../platform/database/types';
import { liveCodeOf, revisionOf, toBlock, type OwnBlock, type StoredBlock } from './blocks';
import { readMarks, standingMark, type StoredMark } from './markStore';
import { addMarkedStudents, inNameOrder, studentsOf, type Students } from './students';

/** Who is in a block, and their marks. */
export interface Register {
  students: Students;
  marks: Map<string, StoredMark>;
}

export async function readRegister(sql: Sql, block: StoredBlock): Promise<Register> {
  const students = await studentsOf(sql, block.sectionIds);
  const marks = await readMarks(sql, block.id);
  await addMarkedStudents(sql, students, marks.keys());
  return { students, marks };
}

export function toDetail(block: OwnBlock, { students, marks }: Register, now: number): BlockDetail {
  const roster = rosterOf(block, inNameOrder(students), (studentId) => standingMark(marks.get(studentId)));
  return {
    ...toBlock(block, countMarks(roster), now),
    revision: revisionOf(block, now),
    code: liveCodeOf(block, now),
    roster,
  };
}
