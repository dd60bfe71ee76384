import { randomUUID } from 'node:crypto';
import { daysBetween } from '@university-staff/core/calendar';
import { nationalHolidays } from '../../holidays';
import type { Run } from '../run';
import { aboutRecords } from '../wording/records';
import { reject } from './checks';
import { givenOr, saveRecords, type Table } from './tables';

const LONGEST_TERM_DAYS = 400;

export interface Term {
  id: string;
  name: string;
  start_date: string;
  end_date: string;
  attendance_from: string | null;
}

export interface BlockTime {
  block_no: number;
  start_time: string;
  end_time: string;
}

const TERMS: Table<Term> = {
  name: 'terms',
  key: ['id'],
  values: ['name', 'start_date', 'end_date', 'attendance_from'],
};
const BLOCK_TIMES: Table<BlockTime> = {
  name: 'block_times',
  key: ['block_no'],
  values: ['start_time', 'end_time'],
};
const HOLIDAYS: Table<{ id: string; date: string; local_name: string }> = {
  name: 'holidays',
  key: ['date'],
  values: ['id', 'local_name'],
};

async function checkTerms(run: Run) {
  await reject(run, run.input.terms, 'end', ({ start, end }) => {
    if (!start || !end) return false;
    if (end < start) return aboutRecords.termEndsFirst(start, end);
    return daysBetween(start, end) >= LONGEST_TERM_DAYS && aboutRecords.termTooLong(LONGEST_TERM_DAYS);
  });
  await reject(run, run.input.terms, 'attendance_from', ({ start, end, attendance_from: from }) => {
    if (!start || !end || !from) return false;
    return (from < start || from > end) && aboutRecords.outsideTerm(from, start, end);
  });
}

/** Those enrolled from the start would otherwise be missing from the blocks that an earlier start adds. */
const startEnrolmentsEarlier = ({ sql }: Run, before: Term, after: Term) =>
  sql(
    `UPDATE enrolments SET from_date = $3 FROM sections
     WHERE sections.id = section_id AND term_id = $1 AND from_date > $3 AND from_date <= $2 AND NOT EXISTS (
       SELECT FROM enrolments AS earlier WHERE earlier.section_id = enrolments.section_id
         AND earlier.student_id = enrolments.student_id AND earlier.from_date < enrolments.from_date)`,
    [after.id, before.start_date, after.start_date],
  );

async function saveHolidays(run: Run, national: { date: string; name: string }[]) {
  const given = new Map(run.input.holidays.sound.map(({ date, name }) => [date, name]));
  const rows = [...new Map([...national.map(({ date, name }) => [date, name] as const), ...given])];
  const saved = await saveRecords(run.sql, HOLIDAYS, run.changes.holidays, rows, {
    idOf: ([date]) => date,
    recordOf: ([date, name], before) => ({
      id: before?.id ?? randomUUID(),
      date,
      local_name: given.get(date) ?? before?.local_name ?? name,
    }),
  });
  for (const { before, after } of saved) if (!before) run.stale.holidays.add(after.date);
}

export async function saveTermsAndHolidays(run: Run) {
  await checkTerms(run);
  const saved = await saveRecords(run.sql, TERMS, run.changes.terms, run.input.terms.sound, {
    idOf: ({ id }) => id,
    recordOf: ({ id, name, start, end, attendance_from }, before) => ({
      id,
      name,
      start_date: start,
      end_date: end,
      attendance_from: givenOr(attendance_from, before?.attendance_from ?? null),
    }),
  });
  const national = [];
  for (const { before, after } of saved) {
    run.stale.terms.add(after.id);
    if (before && after.start_date < before.start_date) await startEnrolmentsEarlier(run, before, after);
    // Only the days that the term gains, so that a holiday which the office removed stays removed.
    const isGained = (day: string) => !before || day < before.start_date || day > before.end_date;
    const holidays = await nationalHolidays(after.start_date, after.end_date);
    national.push(...holidays.filter(({ date }) => isGained(date)));
  }
  await saveHolidays(run, national);
}

export async function saveBlockTimes(run: Run) {
  const rows = run.input.block_times;
  await reject(
    run,
    rows,
    'end',
    ({ start, end }) => start && end && end <= start && aboutRecords.blockEndsFirst(start, end),
  );
  const saved = await saveRecords(run.sql, BLOCK_TIMES, run.changes.block_times, rows.sound, {
    idOf: ({ block_no }) => block_no,
    recordOf: ({ block_no, start, end }) => ({ block_no, start_time: start, end_time: end }),
  });
  if (saved.length === 0) return;
  for (const { id } of await run.sql<{ id: string }>('SELECT id FROM terms')) run.stale.terms.add(id);
}
