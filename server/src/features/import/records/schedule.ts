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

// Each shared slot whose room loses to that of its course's first section, by the order that blocks use.
const OVERRULED_ROOMS = `SELECT * FROM (
    SELECT section_id, day, block_no, room, first_value(section_id) OVER slot AS "leadId", first_value(room) OVER slot AS "leadRoom"
    FROM schedule_slots JOIN sections ON id = section_id WHERE course_id = ANY($1) AND NOT own_section_only
    WINDOW slot AS (PARTITION BY course_id, day, block_no ORDER BY section_id COLLATE "C")
  ) AS slots WHERE room <> "leadRoom"`;

/** A new room for one of two merged sections would otherwise move nothing, and nobody would be told. */
async function noteOverruledRooms({ sql, input, stale, notes }: Run) {
  const slots = await sql<Slot & { leadId: string; leadRoom: string }>(OVERRULED_ROOMS, [[...stale.courses]]);
  if (slots.length === 0) return;
  const overruled = new Map(slots.map((slot) => [keyFrom(slot, SCHEDULE.key), slot]));
  for (const row of input.schedule.sound) {
    const slot = overruled.get(keyFrom(row, SCHEDULE.key));
    if (slot) notes.add(row, 'room', aboutRecords.roomOfAnotherSection(slot.leadId, slot.leadRoom));
  }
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
  await noteOverruledRooms(run);
}
