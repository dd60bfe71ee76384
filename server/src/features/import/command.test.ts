import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { startTestServer } from '../../testing/server';
import { describeOutcome, importFiles, readPaths } from '.';

const server = await startTestServer();
const folder = mkdtempSync(join(tmpdir(), 'term-'));
afterAll(() => rmSync(folder, { recursive: true }));
cpSync(new URL('../../../../templates', import.meta.url), folder, { recursive: true });
for (const name of ['notes.md', '~$term.xlsx', '._staff.csv'])
  writeFileSync(join(folder, name), 'not a table');

const target = { ...server.context, timeZone: server.context.settings.timeZone };
const run = (paths, options?) =>
  describeOutcome(async () => importFiles(target, await readPaths(paths), options));

function fileWith(name, content) {
  const path = join(mkdtempSync(join(folder, 'more-')), name);
  writeFileSync(path, content);
  return path;
}

test('the templates are a term in which attendance can be taken', async () => {
  await server.moveTo('2027-08-03T10:00:00-04:00');
  const rehearsal = await run([folder], { dryRun: true });
  expect(rehearsal.text).toMatch(/^A dry run.*\n {2}blocks +55 added, 0 changed, 0 removed$/s);
  expect(await run([folder])).toEqual({ status: 0, text: rehearsal.text.replace(/.*/, 'Imported:') });
  expect((await run([folder])).text).toContain('nothing changes');

  const teacher = await server.signIn('vsalinas');
  const [block] = ok(await teacher.get('/me/blocks?from=2027-08-03&to=2027-08-03'));
  const { code, roster } = ok(await teacher.post(`/blocks/${block.id}/open`, { mode: 'code' }));
  expect(roster.map(({ studentId }) => studentId)).toEqual(['E5501', 'E5502', 'E5504', 'E5505']);
  expect(ok(await server.student('E5504').post('/student/check-in', { code: code.code })).status).toBe(
    'present',
  );
});

test('problems and unconfirmed removals are told in words, with a status each', async () => {
  await run([folder]);
  const teaching = (staffId) => [
    fileWith('teaching.csv', `section_id,staff_id\n2027-2-BIO262-1,${staffId}\n`),
  ];
  expect(await run(teaching('A999'))).toEqual({
    status: 1,
    text: expect.stringContaining('teaching.csv, row 2, column staff_id: "A999" is not in staff'),
  });
  expect(await run(teaching('A377'))).toEqual({
    status: 2,
    text: expect.stringMatching(
      /--allow-removals:\n {2}2027-2-BIO262-1 is no longer taught by Verónica .*\(A210\)$/,
    ),
  });
});

test('a staff number that lost its zeros in a spreadsheet gets a note', async () => {
  await run([folder]);
  const staff = readFileSync(join(folder, 'staff.csv'), 'utf8').replace('010482', '10482');
  expect((await run([fileWith('staff.csv', staff)])).text).toMatch(
    /row 2, column staff_number: 10482 looks like 010482/,
  );
});

test('a path that is missing or holds no tables is named', async () => {
  await expect(readPaths([join(folder, 'absent')])).rejects.toThrow(/Cannot read the files.*absent/);
  await expect(readPaths([mkdtempSync(join(folder, 'empty-'))])).rejects.toThrow('no .csv or .xlsx files');
});
