import { coversDay, MarkStatus, sectionsOn } from '@university-staff/core/attendance';
import {
  countsTowardsRate,
  isAtRisk,
  MARK_LETTERS,
  NO_MARK_LETTER,
  rateOf,
  type CourseAttendance,
} from '@university-staff/core/courses';
import type { Context } from '../../platform/context';
import { inNameOrder, type Students, type TalliedBlock } from '../attendance';
import { countsInCourse } from './parted';
import { readCourse } from './roster';
import { listDay, todayOf, type Course } from './sections';

interface Tally extends Record<MarkStatus, number> {
  letters: string[];
}

const emptyTally = (blocks: readonly TalliedBlock[]): Tally => ({
  present: 0,
  absent: 0,
  justified: 0,
  letters: blocks.map(() => NO_MARK_LETTER),
});

/** The marks that count in the course, by student. */
function tallyStudents(course: Course, blocks: readonly TalliedBlock[], students: Students) {
  const tallies = new Map<string, Tally>();
  blocks.forEach(({ block, marked }, index) => {
    const weight = countsTowardsRate(block) ? 1 : 0;
    const isShared = block.sectionIds.some((id) => !course.sectionIds.includes(id));
    for (const status of MarkStatus.options) {
      for (const studentId of marked[status]) {
        if (isShared && !countsInCourse(course, block, students.get(studentId)?.enrolments ?? [])) continue;
        let tally = tallies.get(studentId);
        if (!tally) tallies.set(studentId, (tally = emptyTally(blocks)));
        tally.letters[index] = MARK_LETTERS[status];
        tally[status] += weight;
      }
    }
  });
  return tallies;
}

export async function readReport(context: Context, course: Course): Promise<CourseAttendance> {
  const { students, blocks } = await readCourse(context, course);
  const tallies = tallyStudents(course, blocks, students);
  const day = listDay(todayOf(context), course.term);
  const rows = inNameOrder(students).flatMap(({ studentId, name, enrolments }) => {
    const inCourse = enrolments.filter(({ sectionId }) => course.sectionIds.includes(sectionId));
    const enrolled = inCourse.some((enrolment) => coversDay(enrolment, day));
    if (!enrolled && !tallies.has(studentId)) return [];
    const { letters, ...counts } = tallies.get(studentId) ?? emptyTally(blocks);
    const rate = rateOf(counts);
    const atRisk = isAtRisk(rate, context.settings.minimumAttendance);
    const sectionIds = sectionsOn(inCourse, day);
    return [{ studentId, name, sectionIds, enrolled, ...counts, rate, atRisk, marks: letters.join('') }];
  });
  const total = (status: MarkStatus) => rows.reduce((sum, row) => sum + row[status], 0);
  return {
    rate: rateOf({ present: total('present'), absent: total('absent') }),
    blocks: blocks.map(({ block }) => block),
    students: rows,
  };
}
