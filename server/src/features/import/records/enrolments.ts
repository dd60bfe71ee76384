import { addDays, clampDay } from '@university-staff/core/calendar';
import { dayAt } from '../../../platform/zone';
import { groupBy } from '../batches';
import type { Row } from '../files/layouts';
import type { Run } from '../run';
import { toMessage } from '../wording';
import { aboutRecords } from '../wording/records';
import { reject, requireKnown } from './checks';
import { saveLists } from './lists';
import type { SectionInTerm } from './sections';
import { lastsUntil, reviseStays } from './stays';
import { compare, type Table } from './tables';

const REMOVALS_UNASKED = 3;
const SHARE_UNASKED = 1 / 5;

interface Enrolment {
  section_id: string;
  student_id: string;
  from_date: string;
  to_date: string | null;
}

const ENROLMENTS: Table<Enrolment> = {
  name: 'enrolments',
  key: ['section_id', 'student_id', 'from_date'],
  values: ['to_date'],
};

const studentsIn = (enrolments: readonly Enrolment[]) =>
  new Set(enrolments.map(({ student_id }) => student_id));

const listOn = (day: string, enrolments: readonly Enrolment[]) =>
  studentsIn(enrolments.filter(({ to_date }) => lastsUntil({ to: to_date }, day)));

function reviseList(section: SectionInTerm, given: Row<'enrolments'>[], stored: Enrolment[], today: string) {
  const days = { today, yesterday: addDays(today, -1), joining: stored.length === 0 ? section.start : today };
  const rowsOf = groupBy(given, (row) => row.student_id);
  const staysOf = groupBy(stored, (stay) => stay.student_id);
  return [...new Set([...rowsOf.keys(), ...staysOf.keys()])].flatMap((student_id) => {
    const before = (staysOf.get(student_id) ?? [])
      .map(({ from_date, to_date }) => ({ from: from_date, to: to_date }))
      .sort((a, b) => a.from.localeCompare(b.from));
    return reviseStays(before, rowsOf.get(student_id) ?? [], days).map(({ from, to }) => ({
      section_id: section.id,
      student_id,
      from_date: from,
      to_date: to,
    }));
  });
}

export async function saveEnrolments(run: Run) {
  const rows = run.input.enrolments;
  await requireKnown(run, rows, 'section_id', 'sections');
  await requireKnown(run, rows, 'student_id', 'students');
  await reject(
    run,
    rows,
    'to',
    ({ from, to }) => from && to && to < from && aboutRecords.enrolmentEndsFirst(from, to),
  );
  const universityToday = dayAt(run.timeZone, run.clock.now());

  await saveLists(run, ENROLMENTS, rows.sound, (section, given, stored) => {
    const today = clampDay(universityToday, section.start, section.end);
    const wanted = reviseList(section, given, stored, today);
    const difference = compare(ENROLMENTS, stored, wanted);

    // Counted in students, so that one whose stay is ended reads as removed.
    const [known, before, after] = [studentsIn(stored), listOn(today, stored), listOn(today, wanted)];
    const items: string[] = [];
    for (const id of studentsIn(Object.values(difference).flat())) {
      if (before.has(id) && !after.has(id)) items.push(id);
      else if (!known.has(id) || (after.has(id) && !before.has(id))) run.changes.enrolments.added += 1;
      else run.changes.enrolments.changed += 1;
    }
    run.changes.enrolments.removed += items.length;
    if (items.length > REMOVALS_UNASKED && items.length > before.size * SHARE_UNASKED) {
      const message = toMessage(aboutRecords.losesStudents(section.id, items.length, before.size));
      run.removals.push({ sectionId: section.id, kind: 'students', items: items.sort(), ...message });
    }
    return difference;
  });
}
