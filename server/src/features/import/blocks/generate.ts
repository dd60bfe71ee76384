import { randomBytes } from 'node:crypto';
import { toInstant } from '@university-staff/core/calendar';
import { blocksToTurn, lockBlocks, turnBlocks } from '../../holidays';
import { inBatches } from '../batches';
import type { BlockTime } from '../records/calendar';
import { write, type Table } from '../records/tables';
import type { Run } from '../run';
import { readCourses, type TermCourse } from './courses';
import { PastBlocks } from './past';
import { planCourse, type Meeting } from './plan';
import { createPeriods } from './timetable';

const MEETING_COLUMNS = ['section_ids', 'start_time', 'end_time', 'starts_at', 'ends_at', 'room'] as const;
const MOVED: Table<Meeting & { id: string }> = { name: 'blocks', key: ['id'], values: [...MEETING_COLUMNS] };
const NEW: Table<Meeting & { id: string; state: string }> = {
  ...MOVED,
  values: [...MEETING_COLUMNS, 'date', 'block_no', 'state'],
};

async function staleCourses({ sql, stale }: Run) {
  const ofTerms = await sql<{ course_id: string }>('SELECT course_id FROM sections WHERE term_id = ANY($1)', [
    [...stale.terms],
  ]);
  return [...new Set([...stale.courses, ...ofTerms.map(({ course_id }) => course_id)])].sort();
}

/** Makes the blocks follow the records that the import saved. A rehearsal only counts, and locks no block. */
export async function generateBlocks(run: Run, isRehearsal: boolean) {
  const { sql, clock, changes, stale } = run;
  const holidays = new Set(
    (await sql<{ date: string }>('SELECT date FROM holidays')).map(({ date }) => date),
  );
  const periodOf = createPeriods(run.timeZone, await sql<BlockTime>('SELECT * FROM block_times'));
  const taken = new Set<string>();
  const unwanted = new Set<string>();
  const past = new PastBlocks();
  const isWriting = () => !isRehearsal && !past.areRefused;
  // Ids in sequence keep the index's new entries together, which random ones would scatter.
  const idPrefix = randomBytes(6).toString('hex');

  function plan(course: TermCourse) {
    const now = toInstant(clock.now());
    return { course, ...planCourse(course, { now, periodOf, firstSchedules: stale.firstSchedules, taken }) };
  }

  async function apply(plans: ReturnType<typeof plan>[]) {
    const now = toInstant(clock.now());
    for (const { course, added } of plans) {
      for (const { date, ends_at } of added)
        if (ends_at <= now && !holidays.has(date)) past.add(course, date);
    }
    const changed = plans.flatMap((each) => each.changed);
    const added = plans
      .flatMap((each) => each.added)
      .map((meeting) => ({
        ...meeting,
        id: idPrefix + (changes.blocks.added++).toString(36).padStart(5, '0'),
        state: holidays.has(meeting.date) ? 'holiday' : 'scheduled',
      }));
    if (!isWriting()) return;
    await write(sql, NEW, { added });
    await write(sql, MOVED, { changed });
    if (changed.length === 0) return;
    await sql('UPDATE blocks SET revision = revision + 1 WHERE id = ANY($1)', [changed.map(({ id }) => id)]);
  }

  // First the courses that only gain blocks, which is most of the work and needs no lock.
  const courseIds = await staleCourses(run);
  const contested: string[] = [];
  const toLock = new Set<string>();
  let done = 0;
  for await (const courses of readCourses(run, courseIds)) {
    const additions = courses.flatMap((course) => {
      const planned = plan(course);
      const touched = [...planned.changed.map(({ id }) => id), ...planned.removed];
      if (touched.length === 0) return [planned];
      contested.push(course.id);
      for (const id of touched) toLock.add(id);
      return [];
    });
    await apply(additions);
    run.onStep(`Generating blocks: ${(done += courses.length)} of ${courseIds.length} courses`);
  }

  // The rest are planned again under lock, since a teacher may have opened one of their blocks meanwhile.
  if (isWriting()) for await (const ids of inBatches([...toLock].sort())) await lockBlocks(sql, ids);
  done = 0;
  for await (const courses of readCourses(run, contested)) {
    const plans = courses.map((course) => {
      const planned = plan(course);
      for (const { id } of planned.changed) taken.add(id);
      for (const id of planned.removed) unwanted.add(id);
      return planned;
    });
    await apply(plans);
    run.onStep(`Moving blocks: ${(done += courses.length)} of ${contested.length} courses`);
  }

  past.report(run);

  // When sections part, a block that one no longer wants may since have been taken by the other.
  const removed = [...unwanted].filter((id) => !taken.has(id));
  const days = [...stale.holidays];
  const turned = (await blocksToTurn(sql, days, clock.now())).filter(
    (id) => !taken.has(id) && !unwanted.has(id),
  );
  changes.blocks.changed = taken.size + turned.length;
  changes.blocks.removed = removed.length;
  if (!isWriting()) return;
  for await (const ids of inBatches(removed)) await sql('DELETE FROM blocks WHERE id = ANY($1)', [ids]);
  await turnBlocks(sql, days, clock.now());
}
