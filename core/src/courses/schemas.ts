import { z } from 'zod';
import { Block, MarkStatus } from '../attendance';
import { Count, Day, Id } from '../contract';

export const Term = z.object({ id: Id, name: z.string(), start: Day, end: Day }).meta({ id: 'Term' });
export type Term = z.infer<typeof Term>;

export const CourseSection = z
  .object({
    id: Id,
    code: z.string(),
    name: z.string(),
    section: z.string(),
    term: Id,
    teacherIds: z.array(Id),
    mergeGroupId: Id.nullable(),
    studentIds: z.array(Id).describe('As of today'),
    teaches: z.boolean().describe('false for a section that is only merged with one of the caller’s'),
  })
  .meta({ id: 'CourseSection' });
export type CourseSection = z.infer<typeof CourseSection>;

const Rate = z.number().min(0).max(1).nullable();

export const StudentAttendance = z.object({
  studentId: Id,
  name: z.string(),
  sectionIds: z.array(Id),
  enrolled: z.boolean(),
  present: Count,
  absent: Count,
  justified: Count,
  rate: Rate,
  atRisk: z.boolean(),
  marks: z.string().describe('A letter for each of `blocks`: P present, A absent, J justified, - no mark'),
});
export type StudentAttendance = z.infer<typeof StudentAttendance>;

export const CourseAttendance = z
  .object({ rate: Rate, blocks: z.array(Block), students: z.array(StudentAttendance) })
  .meta({ id: 'CourseAttendance' });
export type CourseAttendance = z.infer<typeof CourseAttendance>;

export const NO_MARK_LETTER = '-';
export const MARK_LETTERS = { present: 'P', absent: 'A', justified: 'J' } as const;

/** A student's status in the block at `index` of the report's blocks. */
export const statusAt = (student: Pick<StudentAttendance, 'marks'>, index: number) =>
  MarkStatus.options.find((status) => MARK_LETTERS[status] === student.marks[index]) ?? null;
