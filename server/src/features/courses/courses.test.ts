import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { ok, refusal } from '../../testing/client';
import { startTestServer } from '../../testing/server';
import { createUniversity, upload } from '../../testing/university';

const server = await startTestServer();
const reportOf = async (u) => ok(await u.teacher.get(`/sections/${u.id('A')}/attendance`));

async function take(u, date, statuses) {
  const block = await u.enter(date);
  ok(await u.mark(block, statuses));
  ok(await u.close(block));
}

test("a teacher sees their sections and those merged with them, and nobody else's", async () => {
  const u = await createUniversity(server, {
    A: { students: ['a', 'b'], merge: 'm' },
    B: { students: ['b', 'c'], merge: 'm', teachers: ['coteacher'] },
    C: { students: ['d'], teachers: ['stranger'] },
  });
  const sections = ok(await u.teacher.get('/sections'));
  expect(
    sections.map(({ id, teaches, studentIds }) => [u.nameOf(id), teaches, studentIds.map(u.nameOf)]),
  ).toEqual([
    ['A', true, ['a', 'b']],
    ['B', false, ['b', 'c']],
  ]);
  const roster = ok(await u.teacher.get(`/sections/${u.id('B')}/roster`));
  expect(roster.map(({ enrolments }) => enrolments.length)).toEqual([1, 2, 1]);
  for (const path of ['roster', 'attendance', 'attendance.csv', 'attendance.xlsx']) {
    expect(refusal(await u.teacher.get(`/sections/${u.id('C')}/${path}`))).toBe('403 forbidden');
    expect(refusal(await u.teacher.get(`/sections/none/${path}`))).toBe('404 not_found');
  }
});

test("after its term, a section keeps the list of the term's last day", async () => {
  const u = await createUniversity(server, {
    A: {
      students: [
        { name: 'a', to: '2027-07-10' },
        { name: 'b', to: '2027-04-01' },
      ],
    },
  });
  await server.moveTo('2028-01-15T12:00:00Z');
  expect(ok(await u.teacher.get('/sections'))[0].studentIds).toEqual([u.id('a')]);
  expect(ok(await u.teacher.get('/sections?term=other'))).toEqual([]);
  expect(ok(await u.teacher.get('/terms')).map(({ id }) => id)).toEqual([u.id('term')]);
});

test('only closed blocks count, and justified marks count on neither side', async () => {
  const u = await createUniversity(server, { A: { students: ['a', 'b', 'c'] } });
  expect((await reportOf(u)).rate).toBe(null);
  await take(u, '2027-03-08', { a: 'present', c: 'justified' });
  await take(u, '2027-03-15', { a: 'present', b: 'present', c: 'justified' });
  ok(await u.mark(await u.enter('2027-03-22'), { a: 'absent' }));
  await u.enter('2027-04-05');
  const { rate, students, blocks } = await reportOf(u);
  expect(rate).toBe(0.75);
  expect(students.map(({ rate, atRisk, marks }) => [rate, atRisk, marks.slice(0, 4)])).toEqual([
    [1, false, 'PPA-'],
    [0.5, true, 'AP--'],
    [null, false, 'JJ--'],
  ]);
  expect(blocks).toEqual(await u.blocks());
  expect(blocks[2].counts).toEqual({ roster: 3, present: 0, absent: 1, justified: 0 });
});

test('the register keeps accents and leading zeros, and a name stays text', async () => {
  const u = await createUniversity(server, { A: { students: ['a'] } });
  const students = [
    { id: '0012345', family_names: 'Ñúñez; "Peña"', given_names: 'José' },
    { id: '-7', family_names: '=1+1', given_names: 'Eva' },
  ];
  const enrolments = students.map(({ id }) => ({ section_id: u.id('A'), student_id: id }));
  ok(await upload(server, { students, enrolments }));
  const block = await u.enter();
  ok(
    await u.teacher.put(`/blocks/${block.id}/marks`, {
      marks: [{ studentId: '0012345', status: 'present' }],
    }),
  );
  ok(await u.close(block));

  const csv = await u.teacher.get(`/sections/${u.id('A')}/attendance.csv`);
  expect([...csv.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csv.headers.get('content-disposition')).toMatch(/^attachment; filename="?asistencia_A-1_.*\.csv"?$/);
  expect(parse(csv.bytes, { bom: true, delimiter: ';' }).map((row) => row.slice(0, 10))).toEqual([
    [
      'ID',
      'Nombre',
      'Sección',
      'Inscrito',
      'Presente',
      'Ausente',
      'Justificado',
      'Asistencia (%)',
      '2027-03-08 B1',
      '2027-03-15 B1',
    ],
    ["'-7", "'=1+1, Eva", 'A-1', 'Sí', '0', '1', '0', '0', 'A', ''],
    ['0012345\t', 'Ñúñez; "Peña", José', 'A-1', 'Sí', '1', '0', '0', '100', 'P', ''],
  ]);

  const sheet = await readSheet(
    (await u.teacher.get(`/sections/${u.id('A')}/attendance.xlsx?language=en`)).bytes,
  );
  expect(sheet.slice(1).map((row) => row.slice(0, 9))).toEqual([
    ['-7', '=1+1, Eva', 'A-1', 'Yes', 0, 1, 0, 0, 'A'],
    ['0012345', 'Ñúñez; "Peña", José', 'A-1', 'Yes', 1, 0, 0, 100, 'P'],
  ]);
});
