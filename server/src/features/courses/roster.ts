import type { Context } from '../../platform/context';
import { addMarkedStudents, blocksOfSections, inNameOrder, tallyBlocks } from '../attendance';
import { concernsCourse } from './parted';
import type { Course } from './sections';

/** A course's blocks with their marks, and everyone who is or can be on the roster of one of them. */
export async function readCourse({ db, clock }: Context, course: Course) {
  const stored = await blocksOfSections(db.sql, course.sectionIds);
  const { students, blocks } = await tallyBlocks(db.sql, stored, course.sectionIds, clock.now());
  const markedIds = new Set<string>();
  for (const { marked } of blocks)
    for (const ids of Object.values(marked)) for (const id of ids) markedIds.add(id);
  await addMarkedStudents(db.sql, students, markedIds);
  return { students, blocks, markedIds };
}

/** What the app needs to build any block's roster offline. Of a section that has parted, it is no more than that. */
export async function readRoster(context: Context, course: Course) {
  const { students, blocks, markedIds } = await readCourse(context, course);
  const held = blocks.map(({ block }) => block);
  return inNameOrder(students)
    .map((student) => ({
      ...student,
      enrolments: student.enrolments.filter((enrolment) => concernsCourse(course, held, enrolment)),
    }))
    .filter(({ studentId, enrolments }) => enrolments.length > 0 || markedIds.has(studentId));
}
