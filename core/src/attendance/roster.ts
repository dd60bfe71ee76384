import { z } from 'zod';
import { Day, Id } from '../contract';
import type { Block, Mark, RosterRow } from './schemas';

export const Enrolment = z.object({ sectionId: Id, from: Day, to: Day.nullable() });
export type Enrolment = z.infer<typeof Enrolment>;

export const EnrolledStudent = z
  .object({ studentId: Id, name: z.string(), enrolments: z.array(Enrolment) })
  .meta({ id: 'EnrolledStudent' });
export type EnrolledStudent = z.infer<typeof EnrolledStudent>;

type RosterBlock = Pick<Block, 'date' | 'sectionIds' | 'state'>;

export const coversDay = ({ from, to }: Enrolment, day: string) => from <= day && (to === null || day <= to);

/** The sections a student is in on a day; for one who is in none, those they were ever in. */
export function sectionsOn(enrolments: readonly Enrolment[], day: string) {
  const current = enrolments.filter((enrolment) => coversDay(enrolment, day));
  return [...new Set((current.length > 0 ? current : enrolments).map(({ sectionId }) => sectionId))];
}

/** Closing fixes a roster: from then on it is those with a mark. */
export function isOnRoster(
  block: RosterBlock,
  student: Pick<EnrolledStudent, 'enrolments'>,
  hasMark: boolean,
) {
  if (hasMark || block.state === 'closed') return hasMark;
  return student.enrolments.some(
    (enrolment) => coversDay(enrolment, block.date) && block.sectionIds.includes(enrolment.sectionId),
  );
}

/** A block's roster, in the order of `students`. */
export function rosterOf(
  block: RosterBlock,
  students: readonly EnrolledStudent[],
  markFor: (studentId: string) => Mark | null,
): RosterRow[] {
  const roster: RosterRow[] = [];
  for (const student of students) {
    const { studentId, name, enrolments } = student;
    const mark = markFor(studentId);
    if (!isOnRoster(block, student, mark !== null)) continue;
    const inBlock = enrolments.filter(({ sectionId }) => block.sectionIds.includes(sectionId));
    roster.push({ studentId, name, sectionIds: sectionsOn(inBlock, block.date), mark });
  }
  return roster;
}
