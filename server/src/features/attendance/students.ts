import type { EnrolledStudent, Enrolment } from '@university-staff/core/attendance';
import type { Sql } from '../../platform/database/types';
import { inSpanishOrder } from '../../platform/spanishOrder';

const NAME = `family_names || ', ' || given_names`;

const ENROLMENTS = {
  name: 'enrolments_of_sections',
  text: `SELECT student_id AS "studentId", (SELECT ${NAME} FROM students WHERE id = student_id) AS name,
           section_id AS "sectionId", from_date AS "from", to_date AS "to"
         FROM enrolments WHERE section_id = ANY($1)`,
};

export type Students = Map<string, EnrolledStudent>;

/** Everyone who was ever enrolled in these sections, by id. */
export async function studentsOf(sql: Sql, sectionIds: readonly string[]): Promise<Students> {
  const rows = await sql<Enrolment & { studentId: string; name: string }>(ENROLMENTS, [sectionIds]);
  const students: Students = new Map();
  for (const { studentId, name, sectionId, from, to } of rows) {
    const enrolment = { sectionId, from, to };
    const known = students.get(studentId);
    if (known) known.enrolments.push(enrolment);
    else students.set(studentId, { studentId, name, enrolments: [enrolment] });
  }
  return students;
}

/** A mark outlives an enrolment that the office later withdraws, so its student is added by name. */
export async function addMarkedStudents(sql: Sql, students: Students, markedIds: Iterable<string>) {
  const missing = [...markedIds].filter((id) => !students.has(id));
  if (missing.length === 0) return;
  const rows = await sql<{ studentId: string; name: string }>(
    `SELECT id AS "studentId", ${NAME} AS name FROM students WHERE id = ANY($1)`,
    [missing],
  );
  for (const row of rows) students.set(row.studentId, { ...row, enrolments: [] });
}

/** A comma sorts after a space and a tab before it, which puts "Soto, Ana" ahead of "Soto Álvarez, Ana". */
export const inNameOrder = (students: Students) =>
  [...students.values()]
    .map((student) => ({ student, key: student.name.replace(', ', '\t') }))
    .sort((a, b) => inSpanishOrder(a.key, b.key) || (a.student.studentId < b.student.studentId ? -1 : 1))
    .map(({ student }) => student);
