import { clampDay } from '@university-staff/core/calendar';
import { currentTerms, type CourseSection, type Term } from '@university-staff/core/courses';
import type { Context } from '../../platform/context';
import type { Sql } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';
import { dayAt } from '../../platform/zone';
import { sectionsOfTeacher } from '../attendance';

export const todayOf = ({ settings, clock }: Context) => dayAt(settings.timeZone, clock.now());

/** The day by which a section's list is read: before its term the first day, and after it the last. */
export const listDay = (today: string, term: Pick<Term, 'start' | 'end'>) =>
  clampDay(today, term.start, term.end);

export const termsOfTeacher = (sql: Sql, staffId: string) =>
  sql<Term>(
    `SELECT id, name, start_date AS "start", end_date AS "end" FROM terms
     WHERE id IN (SELECT term_id FROM teaching JOIN sections ON sections.id = section_id WHERE staff_id = $1)
     ORDER BY start_date DESC, id`,
    [staffId],
  );

/** A section's students on the day in `day`, as an SQL array. */
const studentsOn = (day: string) => `ARRAY(
  SELECT DISTINCT student_id FROM enrolments
  WHERE section_id = sections.id AND from_date <= ${day} AND (to_date IS NULL OR ${day} <= to_date) ORDER BY 1)`;

export async function sectionsOfStaff(context: Context, staffId: string, termId: string | undefined) {
  const today = todayOf(context);
  const taught = await termsOfTeacher(context.db.sql, staffId);
  const terms = termId ? taught.filter(({ id }) => id === termId) : currentTerms(taught, today);
  const sections = await context.db.sql<Omit<CourseSection, 'teaches'>>(
    `SELECT sections.id, code, name, section, term_id AS term, merge_group AS "mergeGroupId",
       ARRAY(SELECT staff_id FROM teaching WHERE section_id = sections.id ORDER BY 1) AS "teacherIds",
       to_json(${studentsOn('term.day')}) AS "studentIds"
     FROM sections JOIN unnest($2::text[], $3::date[]) AS term (id, day) ON term.id = term_id
     WHERE sections.id = ANY(${sectionsOfTeacher('$1')})
     ORDER BY code, section, sections.id`,
    [staffId, terms.map(({ id }) => id), terms.map((term) => listDay(today, term))],
  );
  return sections.map((section) => ({ ...section, teaches: section.teacherIds.includes(staffId) }));
}

export interface Course {
  sectionIds: string[];
  /** Such as MAT101-1, by section id. */
  labels: Record<string, string>;
  term: Pick<Term, 'id' | 'start' | 'end'>;
}

/** The course that a section belongs to, if this teacher has a part in it; otherwise a refusal. */
export async function courseOf(sql: Sql, sectionId: string, staffId: string): Promise<Course> {
  const sections = await sql<Course['term'] & { sectionId: string; label: string; isTaught: boolean }>(
    `SELECT sections.id AS "sectionId", code || '-' || section AS label,
       terms.id, start_date AS "start", end_date AS "end",
       EXISTS (SELECT FROM teaching WHERE section_id = sections.id AND staff_id = $2) AS "isTaught"
     FROM sections JOIN terms ON terms.id = term_id
     WHERE course_id = (SELECT course_id FROM sections WHERE id = $1) ORDER BY code, section`,
    [sectionId, staffId],
  );
  const [first] = sections;
  if (!first) throw new Refusal('not_found');
  if (!sections.some(({ isTaught }) => isTaught)) throw new Refusal('forbidden');
  return {
    sectionIds: sections.map((section) => section.sectionId),
    labels: Object.fromEntries(sections.map((section) => [section.sectionId, section.label])),
    term: { id: first.id, start: first.start, end: first.end },
  };
}

/** The students of these sections today, each once. */
export async function enrolledToday(context: Context, sectionIds: readonly string[], sql = context.db.sql) {
  const terms = await sql<Pick<Term, 'start' | 'end'> & { sectionId: string }>(
    `SELECT sections.id AS "sectionId", start_date AS "start", end_date AS "end"
     FROM sections JOIN terms ON terms.id = term_id WHERE sections.id = ANY($1)`,
    [sectionIds],
  );
  const today = todayOf(context);
  const rows = await sql<{ studentId: string }>(
    `SELECT DISTINCT unnest(${studentsOn('sections.day')}) AS "studentId"
     FROM unnest($1::text[], $2::date[]) AS sections (id, day) ORDER BY 1`,
    [terms.map(({ sectionId }) => sectionId), terms.map((term) => listDay(today, term))],
  );
  return rows.map(({ studentId }) => studentId);
}
