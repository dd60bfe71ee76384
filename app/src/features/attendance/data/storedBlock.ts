import { rosterOf, type Block, type EnrolledStudent, type Mark } from '@university-staff/core/attendance';
import { toInstant } from '@university-staff/core/calendar';
import { statusAt, type CourseAttendance } from '@university-staff/core/courses';
import { coursesOf, findCourse } from '@/features/courses/course';
import { blocksQuery, reportQuery, rosterQuery, sectionsQuery } from '@/features/courses/queries';
import { queryClient } from '@/platform/queries';
import { cachedBlock } from './blockCache';
import type { KnownBlock } from './register';

/** The report gives a status without its time. The earliest possible one loses to any tap. */
export const UNKNOWN_TIME = toInstant(0);

function buildBlock(
  block: Block,
  students: EnrolledStudent[],
  report: CourseAttendance | undefined,
): KnownBlock | null {
  const index = report?.blocks.findIndex(({ id }) => id === block.id) ?? -1;
  const { present, absent, justified } = block.counts;
  // Showing marked students as unmarked would invite the teacher to overwrite them.
  if (index < 0 && present + absent + justified > 0) return null;
  const statuses = new Map(report?.students.map((student) => [student.studentId, statusAt(student, index)]));
  const markFor = (studentId: string): Mark | null => {
    const status = statuses.get(studentId);
    return status
      ? { status, source: 'manual', markedAt: UNKNOWN_TIME, automatic: false, sharedDevice: false }
      : null;
  };
  return { ...block, code: null, roster: rosterOf(block, students, markFor) };
}

let lastBuilt: { sources: unknown[]; block: KnownBlock | null } | undefined;

/** The block as last fetched or, if it never was, as its course's roster, blocks and report imply. */
export function storedBlock(id: string): KnownBlock | null {
  const cached = cachedBlock(id);
  if (cached) return cached;

  const block = queryClient.getQueryData(blocksQuery().queryKey)?.find((listed) => listed.id === id);
  const course = findCourse(
    coursesOf(queryClient.getQueryData(sectionsQuery().queryKey) ?? []),
    block?.sectionId,
  );
  const students = course && queryClient.getQueryData(rosterQuery(course.id).queryKey);
  if (!block || !students) return null;
  // A block from before its sections parted has marks that the course's report leaves out.
  const isWhollyOwn = block.sectionIds.every((sectionId) => findCourse([course], sectionId));
  const report = isWhollyOwn ? queryClient.getQueryData(reportQuery(course.id).queryKey) : undefined;

  // Every tap reads the block again, and must find the same roster.
  const sources = [block, students, report];
  if (!lastBuilt?.sources.every((source, index) => source === sources[index])) {
    lastBuilt = { sources, block: buildBlock(block, students, report) };
  }
  return lastBuilt.block;
}
