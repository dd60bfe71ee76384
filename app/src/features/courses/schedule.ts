import type { Block } from '@university-staff/core/attendance';
import { mondayOf } from '@university-staff/core/calendar';
import type { Course } from './course';

export const blocksOf = (course: Course, blocks: readonly Block[]) =>
  blocks.filter(({ sectionIds }) => course.sections.some(({ id }) => sectionIds.includes(id)));

export const incompleteOf = (blocks: readonly Block[]) =>
  blocks.filter(({ state }) => state === 'incomplete');

/** The class that is on, else the next. One whose attendance is already closed needs nothing more. */
export const upcomingOf = (blocks: readonly Block[], now: number) =>
  blocks.find(({ state, endsAt }) => (state === 'scheduled' || state === 'open') && now < Date.parse(endsAt));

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
