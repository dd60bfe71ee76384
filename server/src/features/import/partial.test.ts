import { expect, test } from 'vitest';
import { ok, refusal } from '../../testing/client';
import { startTestServer } from '../../testing/server';
import { createUniversity, FIRST_DAY, upload } from '../../testing/university';

const server = await startTestServer();
const describeBlocks = (u, blocks) => blocks.map((b) => `${b.date} ${b.sectionIds.map(u.nameOf).join('+')}`);

test('a schedule without the own_section_only column keeps its labs', async () => {
  const u = await createUniversity(server, {
    A: { merge: 'm', slots: [{ day: 'Monday', block: 1, lab: true }] },
    B: { merge: 'm', slots: [] },
  });
  const schedule = [{ section_id: u.id('A'), day: 'Monday', block_no: 1, room: 'Lab 2' }];
  ok(await upload(server, { schedule }, ''));
  expect(await u.blocks(FIRST_DAY)).toMatchObject([{ room: 'Lab 2', sectionIds: [u.id('A')] }]);
});

test("a merged section's first schedule generates its whole term, also when it comes after the other's", async () => {
  const u = await createUniversity(server, { A: { merge: 'm' }, B: { merge: 'm', slots: [] } });
  await server.moveTo('2027-03-10T15:00:00Z');
  const slots = [
    { day: 'Monday', block: 1, lab: true },
    { day: 'Tuesday', block: 1 },
  ];
  expect(refusal(await u.reimport({ B: { merge: 'm', slots } }))).toBe('422 import_invalid');
  ok(await upload(server, { terms: [{ ...u.files.terms[0], attendance_from: FIRST_DAY }] }));
  ok(await u.reimport({ B: { merge: 'm', slots } }));
  expect(describeBlocks(u, await u.blocks(FIRST_DAY, '2027-03-16'))).toEqual([
    '2027-03-08 A+B',
    '2027-03-09 A+B',
    '2027-03-15 A',
    '2027-03-15 B',
    '2027-03-16 A+B',
  ]);
});

test('a term that is put off and then brought forward has its students from the first block', async () => {
  const u = await createUniversity(server, { A: { students: ['a'] } });
  await server.moveTo('2027-02-01T15:00:00Z');
  for (const start of ['2027-03-15', '2027-03-01'])
    ok(await upload(server, { terms: [{ ...u.files.terms[0], start }] }));
  expect(await u.blocks('2027-03-01')).toMatchObject([{ counts: { roster: 1 } }]);
});

test('a misspelt dry run is refused, and imports nothing', async () => {
  const u = await createUniversity(server, { A: {} });
  expect(refusal(await u.reimport({ B: {} }, 'dryrun=true'))).toBe('400 invalid');
  expect(ok(await u.teacher.get('/sections'))).toHaveLength(1);
});

test.each(['NULL', '__proto__', 'constructor', 'a/b?c#d%', 'a,b', '{"x"}', "o'\\", 'Ñ 1'])(
  'the id %s works for a term, a teacher, a section, a merge group and a student',
  async (id) => {
    await server.moveTo('2027-03-01T15:00:00Z');
    const files = {
      terms: [{ id, name: id, start: FIRST_DAY, end: FIRST_DAY }],
      staff: [
        {
          id,
          username: id,
          name: id,
          staff_number: id,
          unit: id,
          role: 'academic',
          card_valid_until: '2030-01-01',
        },
      ],
      students: [{ id, family_names: id, given_names: 'Sam' }],
      sections: [{ id, term: id, code: id, name: id, section: id, merge_group: id }],
      teaching: [{ section_id: id, staff_id: id }],
      schedule: [{ section_id: id, day: 'Monday', block_no: 1, room: id }],
      enrolments: [{ section_id: id, student_id: id }],
    };
    ok(await upload(server, files));
    const teacher = await server.signIn(id);
    const escaped = encodeURIComponent(id);
    expect(ok(await teacher.get(`/sections?term=${escaped}`))).toMatchObject([
      { id, teacherIds: [id], studentIds: [id] },
    ]);

    await server.moveTo('2027-03-08T11:20:00Z');
    const [block] = ok(await teacher.get(`/me/blocks?from=${FIRST_DAY}&to=${FIRST_DAY}`));
    expect(block).toMatchObject({ sectionId: id, sectionIds: [id] });
    const { code } = ok(await teacher.post(`/blocks/${block.id}/code`));
    ok(await server.student(id).post('/student/check-in', { code }));
    ok(await teacher.put(`/blocks/${block.id}/marks`, { marks: [{ studentId: id, status: 'justified' }] }));
    ok(await teacher.post(`/blocks/${block.id}/close`));
    const { students } = ok(await teacher.get(`/sections/${escaped}/attendance`));
    expect(students).toMatchObject([{ studentId: id, sectionIds: [id], justified: 1 }]);
    expect((await teacher.get(`/sections/${escaped}/attendance.xlsx`)).status).toBe(200);

    const alert = {
      id: crypto.randomUUID(),
      category: 'other',
      title: 'Hola',
      body: 'Hola',
      sectionIds: [id],
    };
    expect(ok(await teacher.post('/alerts', alert))).toMatchObject({ sectionIds: [id], delivered: 1 });
  },
);
