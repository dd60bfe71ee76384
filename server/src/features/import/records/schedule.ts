import { dayAt } from '../../../platform/zone';
import { keyFrom } from '../batches';
import type { Slot } from '../blocks/timetable';
import { isWeekly } from '../files/dates';
import type { Run } from '../run';
import { toMessage } from '../wording';
import { aboutRecords, WEEKDAY_NAMES } from '../wording/records';
import { reject, requireKnown } from './checks';
import { saveLists } from './lists';
import { findSections } from './sections';
import { compare, count, givenOr, type Table } from './tables';

export const SCHEDULE: Table<Slot> = {
  name: 'schedule_slots',
  key: ['section_id', 'day', 'block_no'],
  values: ['room', 'own_section_only'],
};

async function rejectDatesOutsideTerm(run: Run) {
  const rows = run.input.schedule;
  const dated = rows.sound.filter((row) => !isWeekly(row));
  const sections = await findSections(run, dated, (row) => row.section_id);
  await reject(run, rows, 'day', ({ section_id = '', day }) => {
    const term = sections.get(section_id);
    if (!term || !day || isWeekly({ day })) return false;
    return (day < term.start || day > term.end) && aboutRecords.outsideTerm(day, term.start, term.end);
  });
}

export async function saveSchedule(run: Run) {
  await requireKnown(run, run.input.schedule, 'section_id', 'sections');
  await rejectDatesOutsideTerm(run);
  const today = dayAt(run.timeZone, run.clock.now());

  await saveLists(run, SCHEDULE, run.input.schedule.sound, ({ id: sectionId, courseId }, given, stored) => {
    const labs = new Set(
      stored.filter((slot) => slot.own_section_only).map((slot) => keyFrom(slot, SCHEDULE.key)),
    );
    const wanted = given.map((row) => ({
      ...row,
      own_section_only: givenOr(row.own_section_only, labs.has(keyFrom(row, SCHEDULE.key))),
    }));
    const difference = compare(SCHEDULE, stored, wanted);
    count(run.changes.schedule, difference);
    if (Object.values(difference).some((slots) => slots.length > 0)) run.stale.courses.add(courseId);
    if (stored.length === 0) run.stale.firstSchedules.add(sectionId);

    const added = new Set(difference.added);
    for (const row of wanted) {
      if (stored.length === 0 || !added.has(row) || isWeekly(row) || row.day >= today) continue;
      run.notes.add(row, 'day', aboutRecords.pastMakeUp(row.day));
    }
    const lost = difference.removed.filter(isWeekly);
    if (lost.length > 0) {
      const items = lost.map(({ day, block_no }) => `${WEEKDAY_NAMES[Number(day) - 1]} ${block_no}`);
      const message = toMessage(aboutRecords.losesSlots(sectionId, lost));
      run.removals.push({ sectionId, kind: 'slots', items, ...message });
    }
    return difference;
  });
}
