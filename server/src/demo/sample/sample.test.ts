import { MINUTE } from '@university-staff/core/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '../../platform/settings';
import { dayAt } from '../../platform/zone';
import { ok } from '../../testing/client';
import { startTestServer } from '../../testing/server';
import { loadSample } from '.';
import { SECTION_IDS } from './files';

const server = await startTestServer();
const { db } = server.context;

async function empty() {
  await db.sql('TRUNCATE terms, staff, students, holidays, blocks CASCADE');
}

async function loadAt(realNow, at?) {
  await empty();
  server.clock.set(new Date(realNow).getTime());
  await loadSample(server.context, server.clock, at && Date.parse(at));
  const teacher = await server.signIn('teacher');
  const now = server.clock.now();
  const [{ start, end }] = ok(await teacher.get('/terms'));
  const blocks = ok(await teacher.get(`/me/blocks?from=${start}&to=${end}`));
  const today = blocks.filter(({ date }) => date === dayAt(DEFAULT_SETTINGS.timeZone, now));
  return { teacher, now, blocks, today };
}

const inState = (blocks, state) => blocks.filter((block) => block.state === state);

test('whatever the real day and hour, it starts five minutes into a class of the merged course', async () => {
  const awkward = [
    '2027-01-01T03:00:00Z', // New Year, a holiday before a Saturday
    '2027-03-26T15:00:00Z', // Good Friday, before two more days without classes
    '2027-04-04T03:30:00Z', // The hour that repeats
    '2027-09-05T04:00:00Z', // The midnight that is skipped
    '2027-09-17T12:00:00Z', // Three holidays in a row
  ];
  const anyMoment = fc.date({
    min: new Date('2025-01-01'),
    max: new Date('2045-01-01'),
    noInvalidDate: true,
  });
  await fc.assert(
    fc.asyncProperty(anyMoment, async (realNow) => {
      const { now, blocks, today } = await loadAt(realNow);
      expect(today.map(({ state }) => state)).toEqual(['closed', 'scheduled', 'scheduled']);
      expect(today[1].sectionIds).toEqual([SECTION_IDS.mergedWith, SECTION_IDS.merged]);
      expect(Math.floor((now - Date.parse(today[1].startsAt)) / MINUTE)).toBe(5);
      expect(inState(blocks, 'incomplete')).toHaveLength(2);
    }),
    { seed: 1, numRuns: awkward.length + 3, examples: awkward.map((instant) => [new Date(instant)]) },
  );
}, 180_000);

test.each([
  ['the first block', '2027-04-12T08:20:00-04:00', ['scheduled', 'scheduled', 'scheduled']],
  ['the last block of a Saturday', '2027-04-17T21:30:00-04:00', ['closed', 'closed', 'scheduled']],
  ['a Sunday', '2027-04-18T12:00:00-04:00', []],
])('it is built around a given instant in %s', async (_, at, states) => {
  const { now, blocks, today } = await loadAt('2031-01-01', at);
  expect(Math.floor((now - Date.parse(at)) / MINUTE)).toBe(0);
  expect(today.map(({ state }) => state)).toEqual(states);
  expect(inState(blocks, 'incomplete')).toHaveLength(2);
});

test('it has the courses, people and past that the demo shows', async () => {
  const { teacher, blocks, today } = await loadAt('2031-01-01', '2027-04-14T09:55:00-04:00');
  expect(today.map(({ counts }) => counts.roster)).toEqual([25, 72, 300]);
  expect(inState(blocks, 'holiday')).not.toEqual([]);
  expect(ok(await teacher.get('/terms')).map(({ id }) => id)).toEqual(['2027-1', '2026-2']);

  const { rate, students } = ok(await teacher.get(`/sections/${SECTION_IDS.merged}/attendance`));
  expect(rate).toBeCloseTo(0.92, 1);
  expect(students.filter(({ sectionIds }) => sectionIds.length === 2)).toHaveLength(1);
  expect(students.filter(({ atRisk }) => atRisk).length).toBeGreaterThan(1);
  expect(students.some(({ justified }) => justified > 0)).toBe(true);
  expect(ok(await teacher.get(`/blocks/${today[0].id}/history`))).toHaveLength(25);
  expect(ok(await (await server.signIn('expired')).get('/me')).cardValidUntil).toBe('2027-02-28');
});

test('it is the same every time, and is not loaded over an existing term', async () => {
  const marks = () =>
    db.sql(`SELECT starts_at, student_id, status, source, marked_at FROM marks JOIN blocks ON id = block_id
            ORDER BY 1, 2`);
  await loadAt('2027-04-14T12:00:00Z');
  const first = await marks();
  await loadAt('2027-04-14T22:00:00Z');
  server.clock.set(Date.parse('2027-06-01'));
  await loadSample(server.context, server.clock);
  expect(await marks()).toEqual(first);
  expect(server.clock.now()).toBeGreaterThanOrEqual(Date.parse('2027-06-01'));
});

test('a load that fails at its last step leaves nothing behind', async () => {
  await empty();
  const failingAtMarks = (sql) => (statement, values) =>
    String(statement).includes('INTO marks')
      ? Promise.reject(new Error('Disk full'))
      : sql(statement, values);
  const failing = { ...db, transaction: (work) => db.transaction((sql) => work(failingAtMarks(sql))) };
  await expect(loadSample({ ...server.context, db: failing }, server.clock)).rejects.toThrow('Disk full');
  expect(await db.sql('SELECT FROM terms UNION ALL SELECT FROM blocks')).toEqual([]);
});
