import { queryOptions, useQuery } from '@tanstack/react-query';
import {
  attendanceRoutes,
  blockStateAt,
  MAX_BLOCK_RANGE_DAYS,
  type Block,
} from '@university-staff/core/attendance';
import { addDays, MINUTE } from '@university-staff/core/calendar';
import {
  courseRoutes,
  currentTerms,
  type CourseAttendance,
  type CourseSection,
} from '@university-staff/core/courses';
import { newsRoutes } from '@university-staff/core/news';
import { useCallback } from 'react';
import { call } from '@/platform/api';
import { serverNow, useNow, wallClock } from '@/platform/clock';
import { invalidateRoutes, queryClient, routeQuery } from '@/platform/queries';
import { coursesOf, findCourse } from './course';
import { isAnyUnderWay } from './schedule';

const termsQuery = routeQuery(courseRoutes.terms);

export const sectionsQuery = (term?: string) => routeQuery(courseRoutes.sections, { query: { term } });
export const rosterQuery = (id: string) => routeQuery(courseRoutes.roster, { params: { id } });
export const reportQuery = (id: string) => routeQuery(courseRoutes.attendance, { params: { id } });

async function fetchBlocks(termId: string | undefined) {
  const all = await queryClient.fetchQuery(termsQuery);
  const terms = termId
    ? all.filter(({ id }) => id === termId)
    : currentTerms(all, wallClock(serverNow()).date);
  const days = terms.flatMap(({ start, end }) => [start, end]).sort();
  const [first, last] = [days[0], days.at(-1)];
  const blocks: Block[] = [];
  if (!first || !last) return blocks;
  for (let from = first; from <= last; from = addDays(from, MAX_BLOCK_RANGE_DAYS)) {
    const limit = addDays(from, MAX_BLOCK_RANGE_DAYS - 1);
    blocks.push(
      ...(await call(attendanceRoutes.myBlocks, { query: { from, to: limit < last ? limit : last } })),
    );
  }
  return blocks;
}

export const blocksQuery = (term?: string) =>
  queryOptions({ queryKey: [attendanceRoutes.myBlocks.path, { term }], queryFn: () => fetchBlocks(term) });

async function fetchEverySection() {
  const terms = await queryClient.fetchQuery(termsQuery);
  return (await Promise.all(terms.map(({ id }) => queryClient.fetchQuery(sectionsQuery(id))))).flat();
}

const withStatesAt = (blocks: Block[], now: number) =>
  blocks.map((block) => ({ ...block, state: blockStateAt(block, now) }));

export const useTerms = () => useQuery(termsQuery);

/** Without a term: the current terms, else the nearest. */
export const useCourses = (term?: string) => useQuery({ ...sectionsQuery(term), select: coursesOf });

/** The course that holds a section, in any term. Its data is null when the person teaches no such course. */
export function useCourse(sectionId: string | undefined) {
  const select = useCallback(
    (sections: CourseSection[]) => findCourse(coursesOf(sections), sectionId) ?? null,
    [sectionId],
  );
  const current = useQuery({ ...sectionsQuery(), select });
  const isElsewhere = sectionId !== undefined && current.data === null;
  const anyTerm = useQuery({
    queryKey: [courseRoutes.sections.path, 'every term'],
    queryFn: fetchEverySection,
    enabled: isElsewhere,
    select,
  });
  return isElsewhere ? anyTerm : current;
}

/** Every block of a term in time order, each in the state that it has now. */
export function useBlocks(term?: string, { isWatched = false } = {}) {
  const now = useNow();
  const select = useCallback((blocks: Block[]) => withStatesAt(blocks, now), [now]);
  return useQuery({
    ...blocksQuery(term),
    select,
    // A co-teacher may be taking the class. Without word of that, the clock would call it incomplete.
    refetchInterval: ({ state }) => isWatched && isAnyUnderWay(state.data ?? [], now) && MINUTE,
  });
}

export const useCourseRoster = (courseId: string | undefined) =>
  useQuery({ ...rosterQuery(courseId ?? ''), enabled: courseId !== undefined });

export function useCourseAttendance(courseId: string | undefined) {
  const now = useNow();
  const select = useCallback(
    (report: CourseAttendance) => ({ ...report, blocks: withStatesAt(report.blocks, now) }),
    [now],
  );
  return useQuery({ ...reportQuery(courseId ?? ''), enabled: courseId !== undefined, select });
}

/** After a block changes state: the lists, the rates and the alerts move together. */
export const refreshTeaching = () =>
  invalidateRoutes(attendanceRoutes.myBlocks, courseRoutes.attendance, newsRoutes.feed);

/** Fetches what manual mode needs to work with no connection, for every current course. */
export async function prefetch() {
  await Promise.all([queryClient.prefetchQuery(sectionsQuery()), queryClient.prefetchQuery(blocksQuery())]);
  const courses = coursesOf(queryClient.getQueryData(sectionsQuery().queryKey) ?? []);
  await Promise.all(courses.map(({ id }) => queryClient.prefetchQuery(rosterQuery(id))));
  await Promise.all(courses.map(({ id }) => queryClient.prefetchQuery(reportQuery(id))));
}
