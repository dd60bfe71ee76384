import { coversDay, type Block, type Enrolment } from '@university-staff/core/attendance';
import type { Course } from './sections';

// When merged sections part, each block that they shared stays one session, and is in both courses.

type DatedBlock = Pick<Block, 'date' | 'sectionIds'>;

/** Whether an enrolment puts its student on the course's list, or on the roster of one of its blocks. */
export const concernsCourse = (course: Course, blocks: readonly DatedBlock[], enrolment: Enrolment) =>
  course.sectionIds.includes(enrolment.sectionId) ||
  blocks.some(
    ({ sectionIds, date }) => sectionIds.includes(enrolment.sectionId) && coversDay(enrolment, date),
  );

/**
 * Whether a student's mark in a shared block counts in this course. It does for whoever was in the course on
 * that day or joined it later. Failing that it goes to the course that they left last, so it always counts in one.
 */
export function countsInCourse(course: Course, block: DatedBlock, enrolments: readonly Enrolment[]) {
  const lastDay = { own: '', other: '' };
  for (const { sectionId, to } of enrolments) {
    if (!block.sectionIds.includes(sectionId)) continue;
    const side = course.sectionIds.includes(sectionId) ? 'own' : 'other';
    const day = to !== null && to < block.date ? to : block.date;
    if (day > lastDay[side]) lastDay[side] = day;
  }
  return lastDay.own >= lastDay.other;
}
