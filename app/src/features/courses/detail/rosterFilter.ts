import type { StudentAttendance } from '@university-staff/core/courses';
import { searchFor } from '@university-staff/core/search';

export interface RosterFilter {
  search: string;
  onlyAtRisk: boolean;
  sectionId: string | null;
}

export const EVERYONE: RosterFilter = { search: '', onlyAtRisk: false, sectionId: null };

/** Someone who has left keeps their rate, but is no longer a student to follow up. */
export const isBelowMinimum = ({ enrolled, atRisk }: StudentAttendance) => enrolled && atRisk;

/** Those who have left come last. */
export function filterRoster(
  students: readonly StudentAttendance[],
  { search, onlyAtRisk, sectionId }: RosterFilter,
) {
  const matches = searchFor(search);
  const shown = students.filter(
    (student) =>
      (!onlyAtRisk || isBelowMinimum(student)) &&
      (sectionId === null || student.sectionIds.includes(sectionId)) &&
      matches(student.name, student.studentId),
  );
  return [...shown.filter(({ enrolled }) => enrolled), ...shown.filter(({ enrolled }) => !enrolled)];
}
