import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@university-staff/core/import';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { refusal } from '../../testing/client';
import { startTestServer } from '../../testing/server';
import { createUniversity, toCsv, upload } from '../../testing/university';

const server = await startTestServer();
const u = await createUniversity(server, {
  A: { students: [{ name: 'a', from: '2027-03-08', to: '2027-06-01' }] },
});
const FILES = {
  ...u.files,
  terms: [{ ...u.files.terms[0], attendance_from: '2027-03-08' }],
  holidays: [{ date: '2027-04-05', name: 'Receso' }],
  block_times: [{ block_no: 1, start: '08:15', end: '09:35' }],
};
const WORKBOOK = await writeWorkbook(
  [
    ['date', 'name'],
    ['2027-04-05', 'Receso'],
  ],
  { sheet: 'holidays' },
).toBuffer();
const withSheet = (xml) => zipSync({ ...unzipSync(WORKBOOK), 'xl/worksheets/sheet1.xml': xml }, { level: 1 });

const kind = fc.constantFrom(...Object.keys(FILES));
const damage = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.constantFrom(0, 10, 34, 44, 255), fc.nat(255))), {
  minLength: 1,
  maxLength: 5,
});

function damaged(content, changes) {
  const bytes = Buffer.from(content);
  for (const [position, byte] of changes) bytes[position % bytes.length] = byte;
  return bytes;
}

async function expectAnswered(files) {
  const reply = await upload(server, files, 'dryRun=true');
  expect([200, 422], reply.text).toContain(reply.status);
}

test('any value in any cell is imported or refused', async () => {
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '\0',
      '\\u0000',
      '"',
      '{a,b}',
      'NULL',
      '__proto__',
      '-1',
      '1e400',
      '24:00',
      'Monday',
      'é'.repeat(5000),
    ),
    fc.constantFrom(
      '0000-01-01',
      '1900-01-01',
      '2999-12-31',
      '9999-12-31',
      '2027-02-29',
      '2027-07-10',
      '1 foo 2027',
    ),
    fc.string({
      unit: fc.integer({ min: 0x4e00, max: 0x9fff }).map(String.fromCharCode),
      minLength: 200,
      maxLength: 200,
    }),
  );
  await fc.assert(
    fc.asyncProperty(kind, fc.nat(), value, async (name, position, cell) => {
      const [first, ...rest] = FILES[name];
      const column = Object.keys(first)[position % Object.keys(first).length];
      await expectAnswered({ [name]: [{ ...first, [column]: cell }, ...rest] });
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('damaged and random bytes are imported or refused', async () => {
  const csv = fc
    .tuple(kind, damage)
    .map(([name, changes]) => ({ [`${name}.csv`]: damaged(toCsv(FILES[name]), changes) }));
  const noise = fc.uint8Array({ maxLength: 500 }).map((bytes) => ({ 'staff.csv': bytes }));
  await fc.assert(fc.asyncProperty(fc.oneof(csv, csv, noise), expectAnswered), { seed: 7, numRuns: 200 });
  const workbook = damage.map((changes) => ({ 'term.xlsx': damaged(WORKBOOK, changes) }));
  await fc.assert(fc.asyncProperty(workbook, expectAnswered), { seed: 7, numRuns: 10 });
});

test('too many bytes, rows or files are refused', async () => {
  const half = Buffer.alloc(MAX_IMPORT_BYTES / 2 + 1, 'a');
  const rows = `id\n${'1\n'.repeat(MAX_IMPORT_ROWS / 2 + 1)}`;
  for (const files of [
    { 'staff.csv': Buffer.alloc(MAX_IMPORT_BYTES * 1.1) },
    { 'staff.csv': half, 'students.csv': half },
    { 'staff.csv': rows, 'students.csv': rows },
    Object.fromEntries(Array.from({ length: 51 }, (_, index) => [`${index}.csv`, 'id'])),
  ]) {
    const reply = await upload(server, files);
    expect(refusal(reply)).toBe('413 too_large');
    expect(reply.body.translations.es).toMatch(/admite hasta/);
  }
});

test('a small workbook that is huge when opened is refused, and the server lives on', async () => {
  const farCorner =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  for (const sheet of [Buffer.alloc(301 * 1024 * 1024, ' '), strToU8(farCorner)]) {
    expect(refusal(await upload(server, { 'term.xlsx': withSheet(sheet) }))).toBe('413 too_large');
  }
  const wide = `<worksheet><sheetData>${'<row><c r="XFD1"><v>1</v></c></row>'.repeat(1300)}</sheetData></worksheet>`;
  expect((await upload(server, { 'term.xlsx': withSheet(strToU8(wide)) })).body.message).toMatch(/cells/);
  expect((await upload(server, { 'term.xlsx': WORKBOOK })).status).toBe(200);
});

test('a file that is wrong throughout lists its first problems and counts the rest', async () => {
  const { body } = await upload(server, { 'holidays.csv': `date,name\n${'never,Receso\n'.repeat(10_050)}` });
  expect([body.problems.length, body.problemCount]).toEqual([10_000, 10_050]);
});

test('a request that is not a whole upload is invalid', async () => {
  const send = (type, body) =>
    fetch(`${server.url}/admin/import`, {
      method: 'POST',
      headers: { authorization: `Bearer ${server.admin.token}`, 'content-type': type },
      body,
    });
  const cutOff = '--x\r\nContent-Disposition: form-data; name="files"; filename="staff.csv"\r\n\r\nid,';
  expect((await send('multipart/form-data; boundary=x', cutOff)).status).toBe(400);
  expect((await send('multipart/form-data', 'id')).status).toBe(400);
  expect((await send('application/json', '{}')).status).toBe(400);
  expect(refusal(await upload(server, {}))).toBe('400 invalid');
  expect(refusal(await upload(server, u.files, 'dryRun=perhaps'))).toBe('400 invalid');
  expect(refusal(await upload({ admin: u.teacher }, u.files))).toBe('401 unauthenticated');
});
