import { expect, test } from 'vitest';
import { ok, refusal } from '../../../testing/client';
import { startTestServer } from '../../../testing/server';
import { createUniversity, upload } from '../../../testing/university';

const server = await startTestServer();

async function problemsOf(files) {
  const reply = await upload(server, files);
  expect(refusal(reply)).toBe('422 import_invalid');
  return reply.body.problems.map(({ file, row, column, message }) => `${file} ${row} ${column}: ${message}`);
}

const like = (...patterns) => patterns.map((pattern) => expect.stringMatching(pattern));

test('one reply has every problem, each once, and nothing is stored', async () => {
  const u = await createUniversity(server, { A: { students: ['a'] } });
  const [teacher] = u.files.staff;
  const enrol = (student, more = {}) => ({ section_id: u.id('A'), student_id: u.id(student), ...more });
  const problems = await problemsOf({
    staff: [
      { ...teacher, name: 'Renamed' },
      { ...teacher, id: u.id('twin') },
      { ...teacher, id: u.id('dean'), username: 'dean', role: 'dean', card_valid_until: '' },
      { ...teacher, name: 'Another' },
    ],
    teaching: ['teacher', 'dean', 'nobody'].map((name) => ({ section_id: u.id('A'), staff_id: u.id(name) })),
    schedule: [
      ['Sunday', 1],
      ['2027-08-02', 1],
      ['Monday', 10],
    ].map(([day, block_no]) => ({ section_id: u.id('A'), day, block_no, room: 'B-12' })),
    enrolments: [enrol('a', { from: '2027-04-02', to: '2027-04-01' }), enrol('ghost', { from: 'soon' })],
    'grades.csv': 'id\n1\n',
  });
  expect(problems).toEqual(
    like(
      /^enrolments.csv 2 to: 2027-04-01 is before the first day/,
      /^enrolments.csv 3 from: "soon" is not a date/,
      /^enrolments.csv 3 student_id: .*ghost" is not in students/,
      /^grades.csv null null: Unknown file/,
      /^schedule.csv 2 day: "Sunday" is not a weekday from Monday to Saturday/,
      /^schedule.csv 3 day: 2027-08-02 is outside the term/,
      /^schedule.csv 4 block_no: "10" is not a block number/,
      /^staff.csv 3 username: .* is already the username of/,
      /^staff.csv 4 role: "dean" is not academic or official/,
      /^staff.csv 4 card_valid_until: The cell is empty/,
      /^staff.csv 5 id: .* is already in row 2, with another name/,
      /^teaching.csv 4 staff_id: .*nobody" is not in staff/,
    ),
  );
  expect(ok(await u.teacher.get('/me')).name).toBe('teacher');
});

test.each([
  [{ end: '2027-03-01' }, /2 end: The term ends on 2027-03-01, before/],
  [{ end: '2072-07-10' }, /2 end: A term lasts at most 400 days/],
  [{ attendance_from: '2027-08-01' }, /2 attendance_from: 2027-08-01 is outside the term/],
])('a term with %o is refused', async (change, problem) => {
  const terms = [{ id: 'T', name: 'T', start: '2027-03-08', end: '2027-07-10', ...change }];
  expect(await problemsOf({ terms })).toEqual(like(problem));
});

test('a block that ends before it starts is refused', async () => {
  const block_times = [{ block_no: 1, start: '9:35', end: '8:15' }];
  expect(await problemsOf({ block_times })).toEqual(like(/2 end: The block ends at 08:15/));
});

test("a section's id cannot be used again in another term", async () => {
  const u = await createUniversity(server, { A: {} });
  const terms = [{ id: u.id('next'), name: 'Next', start: '2027-08-02', end: '2027-12-04' }];
  const sections = [{ ...u.files.sections[0], term: u.id('next') }];
  expect(await problemsOf({ terms, sections })).toEqual(like(/sections.csv 2 term: .*need ids of their own/));
});

test('ids that a spreadsheet damaged are refused with the cause', async () => {
  const u = await createUniversity(server, { A: {} });
  const student = (id) => ({ id, family_names: 'Paz', given_names: 'Ana' });
  ok(await upload(server, { students: [student('0031007')] }));
  expect(await problemsOf({ students: [student('31007'), student('3,1E+04'), student('#N/A')] })).toEqual(
    like(
      /2 id: 31007 looks like 0031007 without its leading zeros/,
      /3 id: .*rounded number/,
      /4 id: .*formula/,
    ),
  );
  expect(await problemsOf({ enrolments: [{ section_id: u.id('A'), student_id: '31007' }] })).toEqual(
    like(/2 student_id: 31007 looks like 0031007/),
  );
  expect(
    ok(await upload(server, { students: [student('0031007'), student('31007')] })).changes.students.added,
  ).toBe(1);
});

test('a file without an optional column keeps what is stored, and an empty cell clears it', async () => {
  const u = await createUniversity(server, { A: { merge: 'm' }, B: { merge: 'm' } });
  const { merge_group, ...section } = u.files.sections[0];
  const groupAfter = async (row) => {
    ok(await upload(server, { sections: [row] }));
    return ok(await u.teacher.get('/sections')).find(({ id }) => id === section.id).mergeGroupId;
  };
  expect(await groupAfter(section)).toBe(merge_group);
  expect(await groupAfter({ ...section, merge_group: '' })).toBeNull();
});

test('two people can swap usernames in one import', async () => {
  const u = await createUniversity(server, { A: {} });
  const [first, second] = u.files.staff;
  ok(
    await upload(server, {
      staff: [
        { ...first, username: second.username.toUpperCase() },
        { ...second, username: first.username },
      ],
    }),
  );
  expect(ok(await (await u.signIn('coteacher')).get('/me')).id).toBe(first.id);
});

test('deactivating someone ends their sessions for good', async () => {
  const u = await createUniversity(server, { A: {} });
  const [teacher] = u.files.staff;
  ok(await upload(server, { staff: [{ ...teacher, active: false }] }));
  ok(await upload(server, { staff: [{ ...teacher, active: true }] }));
  expect(refusal(await u.teacher.get('/me'))).toBe('401 unauthenticated');
  expect(ok(await (await u.signIn('teacher')).get('/me')).id).toBe(teacher.id);
});

test('an official among the teachers is accepted with a note', async () => {
  const u = await createUniversity(server, { A: { teachers: ['teacher', 'official'] } });
  expect(u.report.notes).toMatchObject([{ file: 'teaching.csv', row: 3, column: 'staff_id' }]);
});

test('lists replace only those of the sections that they name', async () => {
  const u = await createUniversity(server, { A: { students: ['a'] }, B: { students: ['b'] } });
  ok(await u.reimport({ A: { students: ['c'], teachers: ['coteacher'] } }));
  expect(ok(await u.teacher.get('/sections'))).toMatchObject([{ id: u.id('B'), studentIds: [u.id('b')] }]);
});
