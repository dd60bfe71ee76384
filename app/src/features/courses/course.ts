import type { CourseSection } from '@university-staff/core/courses';

/** One section, or all the sections of a term that share a merge group. */
export interface Course {
  /** The id of its first section, which the server takes for the whole course. */
  id: string;
  name: string;
  term: string;
  sections: CourseSection[];
  isMerged: boolean;
  studentCount: number;
}

/** By code and number, since two merged sections may both be section 1. */
export const sectionLabel = ({ code, section }: Pick<CourseSection, 'code' | 'section'>) =>
  `${code}-${section}`;

/** The labels of a course's sections, or of those among `sectionIds`. */
export const sectionLabels = (course: Course | null | undefined, sectionIds?: readonly string[]) =>
  (course?.sections ?? []).filter(({ id }) => sectionIds?.includes(id) ?? true).map(sectionLabel);

const alphabetically = new Intl.Collator('es', { numeric: true }).compare;

export function coursesOf(sections: readonly CourseSection[]): Course[] {
  // The teacher's own section comes first, and names the course.
  const ordered = [...sections].sort(
    (a, b) => Number(b.teaches) - Number(a.teaches) || alphabetically(sectionLabel(a), sectionLabel(b)),
  );
  const groups = new Map<string, [CourseSection, ...CourseSection[]]>();
  for (const section of ordered) {
    const key = JSON.stringify(section.mergeGroupId ? [section.term, section.mergeGroupId] : section.id);
    const group = groups.get(key);
    groups.set(key, group ? [...group, section] : [section]);
  }
  return [...groups.values()]
    .map((group) => ({
      id: group[0].id,
      name: group[0].name,
      term: group[0].term,
      sections: group,
      isMerged: group.length > 1,
      studentCount: new Set(group.flatMap(({ studentIds }) => studentIds)).size,
    }))
    .sort((a, b) => alphabetically(a.name, b.name));
}

/** The course that holds a section; for a block, pass its `sectionId`. */
export const findCourse = (courses: readonly Course[] | undefined, sectionId: string | undefined) =>
  courses?.find(({ sections }) => sections.some(({ id }) => id === sectionId));
