import { dayAt } from '../../../platform/zone';
import type { Run } from '../run';
import { aboutRecords } from '../wording/records';
import type { TermCourse } from './courses';

/** Watches for new blocks that have already ended, since each raises an alert for its teachers. */
export class PastBlocks {
  private readonly byTerm = new Map<string, { course: TermCourse; count: number; firstDay: string }>();

  add(course: TermCourse, day: string) {
    const { count = 0, firstDay = day } = this.byTerm.get(course.term.id) ?? {};
    this.byTerm.set(course.term.id, { course, count: count + 1, firstDay: day < firstDay ? day : firstDay });
  }

  /** A term accepts them only by giving `attendance_from`. */
  get areRefused() {
    return [...this.byTerm.values()].some(({ course }) => !course.term.attendance_from);
  }

  /** Tells of each term once, at its own row or else at a schedule row that gave it such blocks. */
  report({ input, problems, notes, timeZone, clock }: Run) {
    for (const { course, count, firstDay } of this.byTerm.values()) {
      const { term, sectionIds } = course;
      const termRow = input.terms.sound.find(({ id }) => id === term.id);
      const row = termRow ?? input.schedule.sound.find(({ section_id }) => sectionIds.includes(section_id));
      if (!row) continue;
      const column = termRow ? 'attendance_from' : 'day';
      if (term.attendance_from) notes.add(row, column, aboutRecords.pastBlocks(term.id, count, firstDay));
      else problems.add(row, column, aboutRecords.termHasBegun(term.id, dayAt(timeZone, clock.now())));
    }
  }
}
