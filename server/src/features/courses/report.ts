import { coversDay, MarkStatus, sectionsOn, type Enrolment } from '@university-staff/core/attendance';
import {
  countsTowardsRate,
  courseRate,
  isAtRisk,
  MARK_LETTERS,
  NO_MARK_LETTER,
  rateOf,
  type CourseAttendance,
} from '@university-staff/core/courses';
import type { Context } from '../../platform/context';
import {
  addMarkedStudents,
  blocksOfSections,
  inNameOrder,
  tallyBlocks,
  type StoredBlock,
  type Students,
} from '../attendance';
import { listDay, todayOf, type Course } from './sections';

interface Tally extends Record<MarkStatus, number> {
  letters: string[];
}

/** Of a section that has parted, only the enrolments that reach a shared block still concern this course. */
function keepWithinCourse(students: Students, course: Course, blocks: readonly StoredBlock[]) {
  const concerns = (enrolment: Enrolment) =>
    course.sectionIds.includes(enrolment.sectionId) ||
    blocks.some(
      ({ sectionIds, date }) => sectionIds.includes(enrolment.sectionId) && coversDay(enrolment, date),
    );
  for (const student of students.values()) {
    student.enrolments = student.enrolments.filter(concerns);
    if (student.enrolments.length === 0) students.delete(student.studentId);
  }
}

/** The students of a course and of its blocks, which after sections part can hold another section's too. */
export async function readCourse({ db, clock }: Context, course: Course) {
  const stored = await blocksOfSections(db.sql, course.sectionIds);
  const { students, blocks } = await tallyBlocks(db.sql, stored, course.sectionIds, clock.now());
  const newTally = (): Tally => ({
    present: 0,
    absent: 0,
    justified: 0,
    letters: blocks.map(() => NO_MARK_LETTER),
  });
  const tallies = new Map<string, Tally>();
  blocks.forEach(({ block, marked }, index) => {
    const weight = countsTowardsRate(block) ? 1 : 0;
    for (const status of MarkStatus.options) {
      for (const studentId of marked[status]) {
        let tally = tallies.get(studentId);
        if (!tally) tallies.set(studentId, (tally = newTally()));
        tally.letters[index] = MARK_LETTERS[status];
        tally[status] += weight;
      }
    }
  });
  keepWithinCourse(students, course, stored);
  await addMarkedStudents(db.sql, students, tallies.keys());
  return {
    students: inNameOrder(students),
    blocks: blocks.map(({ block }) => block),
    tallies,
    blank: newTally(),
  };
}

export async function readReport(context: Context, course: Course): Promise<CourseAttendance> {
  const { students, blocks, tallies, blank } = await readCourse(context, course);
  const day = listDay(todayOf(context), course.term);
  const rows = students.flatMap(({ studentId, name, enrolments }) => {
    const inCourse = enrolments.filter(({ sectionId }) => course.sectionIds.includes(sectionId));
    const enrolled = inCourse.some((enrolment) => coversDay(enrolment, day));
    if (!enrolled && !tallies.has(studentId)) return [];
    const { letters, ...counts } = tallies.get(studentId) ?? blank;
    const rate = rateOf(counts);
    const atRisk = isAtRisk(rate, context.settings.minimumAttendance);
    const sectionIds = sectionsOn(inCourse, day);
    return [{ studentId, name, sectionIds, enrolled, ...counts, rate, atRisk, marks: letters.join('') }];
  });
  return { rate: courseRate(blocks), blocks, students: rows };
}
