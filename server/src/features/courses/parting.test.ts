import { expect, test } from 'vitest';
import { ok, refusal } from '../../testing/client';
import { startTestServer } from '../../testing/server';
import { createUniversity, FIRST_DAY, upload } from '../../testing/university';

const server = await startTestServer();
const apart = { A: { students: ['a'] }, B: { students: ['b'], teachers: ['coteacher'] } };

/** Two sections that shared a closed block and an incomplete one, and then parted. */
async function parted() {
  const u = await createUniversity(server, { A: { ...apart.A, merge: 'm' }, B: { ...apart.B, merge: 'm' } });
  const closed = await u.enter();
  ok(await u.mark(closed, { a: 'present' }));
  ok(await u.close(closed));
  const [incomplete] = await u.blocks('2027-03-15');
  await server.moveTo('2027-03-17T15:00:00Z');
  ok(await u.reimport(apart));
  return { ...u, closed, incomplete, coteacher: await u.signIn('coteacher') };
}

test('after parting, a shared block names to each teacher a section that they can open', async () => {
  const u = await parted();
  for (const [who, section] of [
    [u.teacher, u.id('A')],
    [u.coteacher, u.id('B')],
  ]) {
    const blocks = [
      ...(await u.blocks(FIRST_DAY, '2027-03-22', who)),
      ...ok(await who.get(`/sections/${section}/attendance`)).blocks,
      ok(await who.get(`/blocks/${u.closed.id}`)),
      ok(await u.close(u.incomplete, who)),
    ];
    expect(new Set(blocks.map(({ sectionId }) => sectionId))).toEqual(new Set([section]));
  }
});

test("after parting, an attendance alert names the reader's own course", async () => {
  const u = await parted();
  ok(await upload(server, { sections: [{ ...u.files.sections[1], name: 'Física', merge_group: '' }] }));
  const courseNames = async (who) => ok(await who.get('/news')).map(({ block }) => block.courseName);
  expect([await courseNames(u.teacher), await courseNames(u.coteacher)]).toEqual([['Química'], ['Física']]);
});

test("after parting, the other section's later students and blocks are out of reach", async () => {
  const u = await parted();
  ok(await u.reimport({ B: { ...apart.B, students: ['b', 'late'] } }));
  const roster = ok(await u.teacher.get(`/sections/${u.id('A')}/roster`));
  expect(roster.map(({ studentId }) => u.nameOf(studentId))).toEqual(['a', 'b']);
  const [theirs] = await u.blocks('2027-03-22', undefined, u.coteacher);
  expect(refusal(await u.teacher.get(`/blocks/${theirs.id}`))).toBe('403 forbidden');
  expect(refusal(await u.teacher.get(`/sections/${u.id('B')}/roster`))).toBe('403 forbidden');
});

test("after parting, a course's list, rate and register count its own students, and no mark is lost", async () => {
  const sections = (A, B, merge?) => ({ A: { students: A, merge }, B: { students: B, merge } });
  const u = await createUniversity(server, sections(['a', 'both', 'moved'], ['b', 'both', 'left'], 'm'));
  for (const date of ['2027-03-08', '2027-03-15']) {
    const block = await u.enter(date);
    ok(await u.mark(block, { a: 'present', both: 'present', moved: 'present' }));
    ok(await u.close(block));
  }
  // The office dates the move and the withdrawal back to the days between the two blocks.
  const A = ['a', 'both', { name: 'moved', to: '2027-03-10' }];
  const B = ['b', 'both', { name: 'left', to: '2027-03-10' }, { name: 'moved', from: '2027-03-11' }];
  ok(await u.reimport(sections(A, B)));

  async function reportOf(section) {
    const { rate, students } = ok(await u.teacher.get(`/sections/${u.id(section)}/attendance`));
    return [rate, ...students.map(({ studentId, marks }) => `${u.nameOf(studentId)} ${marks.slice(0, 2)}`)];
  }
  expect(await reportOf('A')).toEqual([1, 'a PP', 'both PP', 'moved P-']);
  expect(await reportOf('B')).toEqual([0.5, 'b AA', 'both PP', 'left AA', 'moved PP']);
  expect((await u.teacher.get(`/sections/${u.id('A')}/attendance.csv`)).text).not.toContain(u.id('left'));
});

test("the register tells apart two sections' blocks of one period", async () => {
  const u = await createUniversity(server, apart);
  await u.enter();
  ok(await u.reimport({ A: { ...apart.A, merge: 'm' }, B: { ...apart.B, merge: 'm' } }));
  const { text } = await u.teacher.get(`/sections/${u.id('A')}/attendance.csv`);
  expect(text.split(';').slice(8, 11)).toEqual(['2027-03-08 B1 A-1', '2027-03-08 B1 B-1', '2027-03-15 B1']);
});
