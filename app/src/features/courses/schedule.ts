import { type Block, incompleteAt, opensAt } from '@university-staff/core/attendance';
import { mondayOf } from '@university-staff/core/calendar';
import { type Course, findCourse } from './course';

export const blocksOf = (course: Course, blocks: readonly Block[]) =>
  blocks.filter(({ sectionIds }) => course.sections.some(({ id }) => sectionIds.includes(id)));

export type IncompleteBlock = Pick<Block, 'id' | 'date' | 'start' | 'room'> & { courseName: string };

/** Newest first. */
export const incompleteOf = (
  blocks: readonly Block[],
  courses: readonly Course[] | undefined,
): IncompleteBlock[] =>
  blocks
    .filter(({ state }) => state === 'incomplete')
    .map((block) => ({ ...block, courseName: findCourse(courses, block.sectionId)?.name ?? block.room }))
    .reverse();

export const leftOpenOf = (blocks: readonly Block[], now: number) =>
  blocks.filter(({ state, endsAt }) => state === 'open' && now >= Date.parse(endsAt));

/** The class that is on, else the next. One whose attendance is already closed needs nothing more. */
export const upcomingOf = (blocks: readonly Block[], now: number) =>
  blocks.find(({ state, endsAt }) => (state === 'scheduled' || state === 'open') && now < Date.parse(endsAt));

/** Whether a block's window has opened, and it is neither closed nor yet incomplete. */
export const isAnyUnderWay = (blocks: readonly Block[], now: number) =>
  blocks.some((block) => now >= opensAt(block) && now < (incompleteAt(block) ?? 0));

export const hasStarted = (block: Block, now: number) => now >= Date.parse(block.startsAt);

export interface Week {
  monday: string;
  blocks: Block[];
}

/** Splits blocks in time order at today's week. A term that has ended opens at its last week. */
export function weeksAround(blocks: readonly Block[], today: string) {
  const weeks: Week[] = [];
  for (const block of blocks) {
    const monday = mondayOf(block.date);
    const last = weeks.at(-1);
    if (last?.monday === monday) last.blocks.push(block);
    else weeks.push({ monday, blocks: [block] });
  }
  const current = weeks.findIndex(({ monday }) => monday >= mondayOf(today));
  return { earlier: weeks.slice(0, current), onward: weeks.slice(current) };
}
