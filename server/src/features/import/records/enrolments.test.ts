import { expect, test } from 'vitest';
import { ok, refusal } from '../../../testing/client';
import { startTestServer } from '../../../testing/server';
import { createUniversity, FIRST_DAY } from '../../../testing/university';

const server = await startTestServer();
const named = (count) => Array.from({ length: count }, (_, index) => `s${index}`);
const attendance = async (u) => ok(await u.teacher.get(`/sections/${u.id('A')}/attendance`));

async function hold(u, date, present) {
  const block = await u.enter(date);
  ok(await u.mark(block, Object.fromEntries(present.map((name) => [name, 'present']))));
  ok(await u.close(block));
  return block;
}

async function staysOf(u, name, section = 'A') {
  const roster = ok(await u.teacher.get(`/sections/${u.id(section)}/roster`));
  const enrolments = roster.find(({ studentId }) => studentId === u.id(name))?.enrolments ?? [];
  return enrolments.map(({ from, to }) => `${from}..${to ?? ''}`).sort();
}

async function listOn(u, day, students) {
  await server.moveTo(`${day}T15:00:00Z`);
  return ok(await u.reimport({ A: { students } }));
}

test('a student who joins after the third block and attends the next two has 2 of 2', async () => {
  const u = await createUniversity(server, { A: { students: ['a'] } });
  for (const date of [FIRST_DAY, '2027-03-15', '2027-03-22']) await hold(u, date, ['a']);
  const { changes } = await listOn(u, '2027-03-24', ['a', 'late']);
  expect(changes.enrolments).toEqual({ added: 1, changed: 0, removed: 0 });
  for (const date of ['2027-03-29', '2027-04-05']) await hold(u, date, ['a', 'late']);
  expect((await attendance(u)).students[1]).toMatchObject({
    studentId: u.id('late'),
    present: 2,
    absent: 0,
    rate: 1,
  });
});

test('three are present and one later drops: that block still has three rows and three present', async () => {
  const u = await createUniversity(server, { A: { students: ['a', 'b', 'c'] } });
  const block = await hold(u, FIRST_DAY, ['a', 'b', 'c']);
  const { changes } = await listOn(u, '2027-03-10', ['a', 'b']);
  expect(changes.enrolments).toEqual({ added: 0, changed: 0, removed: 1 });
  expect(await u.roster(block)).toEqual({ a: 'present by hand', b: 'present by hand', c: 'present by hand' });
  expect((await u.blocks(FIRST_DAY))[0].counts).toMatchObject({ roster: 3, present: 3 });
  expect(await u.roster(await u.enter('2027-03-15'))).toEqual({ a: null, b: null });
  expect(await staysOf(u, 'c')).toEqual(['2027-03-08..2027-03-09']);
});

test('a student who moves section ends in one yesterday and starts in the other today', async () => {
  const u = await createUniversity(server, { A: { students: ['a', 'mover'] }, B: { students: ['b'] } });
  await server.moveTo('2027-03-18T02:00:00Z');
  ok(await u.reimport({ A: { students: ['a'] }, B: { students: ['b', 'mover'] } }, ''));
  expect([await staysOf(u, 'mover'), await staysOf(u, 'mover', 'B')]).toEqual([
    ['2027-03-08..2027-03-16'],
    ['2027-03-17..'],
  ]);
});

test('a student who comes back has two stays, unless the drop is taken back the same day', async () => {
  const u = await createUniversity(server, { A: { students: ['a', 'b', 'c'] } });
  await listOn(u, '2027-03-10', ['a']);
  await listOn(u, '2027-03-10', ['a', 'b']);
  await listOn(u, '2027-04-01', ['a', 'b', 'c']);
  expect(await staysOf(u, 'b')).toEqual(['2027-03-08..']);
  expect(await staysOf(u, 'c')).toEqual(['2027-03-08..2027-03-09', '2027-04-01..']);
});

test('before the term, a new student starts on its first day and a missing one leaves no trace', async () => {
  const u = await createUniversity(server, { A: { students: ['a', 'b'] } });
  await listOn(u, '2027-03-01', ['a', 'c']);
  expect([await staysOf(u, 'b'), await staysOf(u, 'c')]).toEqual([[], ['2027-03-08..']]);
});

test('dates in the list correct a stay, and a later list without them keeps its start', async () => {
  const u = await createUniversity(server, { A: { students: ['a', 'b'] } });
  await listOn(u, '2027-04-01', [
    { name: 'a', from: '2027-03-15' },
    { name: 'b', to: '2027-03-20' },
  ]);
  await listOn(u, '2027-04-08', ['a']);
  expect([await staysOf(u, 'a'), await staysOf(u, 'b')]).toEqual([
    ['2027-03-15..'],
    ['2027-03-08..2027-03-20'],
  ]);
});

test('holiday, cancelled, incomplete and future blocks never lower a rate', async () => {
  const u = await createUniversity(server, { A: { students: ['a'], slots: [{ day: 'Friday', block: 1 }] } });
  await hold(u, '2027-03-12', ['a']);
  await u.cancel(await u.enter('2027-03-19'));
  ok(await u.mark(await u.enter('2027-04-02'), { a: 'absent' }));
  await server.moveTo('2027-04-05T15:00:00Z');
  const { rate, blocks } = await attendance(u);
  expect(blocks.slice(0, 5).map(({ state }) => state)).toEqual([
    'closed',
    'cancelled',
    'holiday',
    'incomplete',
    'scheduled',
  ]);
  expect(rate).toBe(1);
});

test.each([
  [5, 3, 200],
  [5, 4, 409],
  [20, 4, 200],
  [20, 5, 409],
])('from a list of %i, removing %i answers %i', async (size, removed, status) => {
  const u = await createUniversity(server, { A: { students: named(size) } });
  expect((await u.reimport({ A: { students: named(size - removed) } }, '')).status).toBe(status);
});

test('removals are listed by a refusal and by a dry run, and neither changes anything', async () => {
  const slots = [
    { day: 'Monday', block: 1 },
    { day: 'Friday', block: 2 },
    { day: '2027-04-06', block: 1 },
  ];
  const u = await createUniversity(server, {
    A: { students: named(5), teachers: ['teacher', 'coteacher'], slots },
  });
  const before = await u.blocks();
  const cutOff = { A: { students: named(1) } };

  const refused = await u.reimport(cutOff, '');
  expect(refusal(refused)).toBe('409 confirm_removals');
  expect(refused.body.removals.map(({ sectionId, kind, items }) => [sectionId, kind, items])).toEqual([
    [u.id('A'), 'teachers', [u.id('coteacher')]],
    [u.id('A'), 'slots', ['Friday 2']],
    [u.id('A'), 'students', named(5).slice(1).map(u.id)],
  ]);
  const rehearsal = ok(await u.reimport(cutOff, 'dryRun=true'));
  expect(rehearsal).toMatchObject({ removals: refused.body.removals, changes: { blocks: { removed: 19 } } });
  expect(await u.blocks()).toEqual(before);

  expect(ok(await u.reimport(cutOff, 'allowRemovals=true')).changes).toEqual(rehearsal.changes);
  expect(await u.blocks()).toHaveLength(18);
});
