import { z } from 'zod';
import { EnrolledStudent } from '../attendance';
import { Id, IdParams, route } from '../contract';
import { CourseAttendance, CourseSection, Term } from './schemas';

const onCourse = { method: 'get', access: 'academic', params: IdParams } as const;
const RegisterQuery = z.object({ language: z.enum(['es', 'en']).default('es') });

export const courseRoutes = {
  terms: route({
    method: 'get',
    path: '/terms',
    access: 'academic',
    summary: 'The terms in which the caller teaches, newest first',
    reply: z.array(Term),
  }),
  sections: route({
    method: 'get',
    path: '/sections',
    access: 'academic',
    summary:
      "The caller's sections and those merged with them. Default: the current terms, else the nearest.",
    query: z.object({ term: Id.optional() }),
    reply: z.array(CourseSection),
  }),
  roster: route({
    ...onCourse,
    path: '/sections/:id/roster',
    summary: "The whole course's students with their enrolment dates, in name order",
    reply: z.array(EnrolledStudent),
  }),
  attendance: route({
    ...onCourse,
    path: '/sections/:id/attendance',
    summary: "The whole course's blocks and attendance rates",
    reply: CourseAttendance,
  }),
  registerCsv: route({
    ...onCourse,
    path: '/sections/:id/attendance.csv',
    summary: 'The register: a row for each student, a column for each block',
    query: RegisterQuery,
    media: 'text/csv; charset=utf-8',
  }),
  registerXlsx: route({
    ...onCourse,
    path: '/sections/:id/attendance.xlsx',
    summary: 'The register as a workbook',
    query: RegisterQuery,
    media: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  }),
};
