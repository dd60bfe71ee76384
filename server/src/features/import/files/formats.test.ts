import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { ROWS_PER_BATCH } from '../batches';
import { Findings } from '../findings';
import { readFiles } from '.';

async function read(name, content) {
  const [problems, notes] = [new Findings(), new Findings()];
  const input = await readFiles([{ name, bytes: Buffer.from(content) }], { problems, notes, onStep() {} });
  const told = (findings) => findings.list().map((f) => `${f.file} ${f.row} ${f.column}: ${f.message}`);
  const rows = Object.values(input).flatMap(({ sound }) => sound.map(({ file, row, ...values }) => values));
  return { rows, problems: told(problems), notes: told(notes) };
}

const STUDENTS = [
  { id: '0071', family_names: 'Ñanco O’Neill', given_names: 'Inés' },
  { id: '0072', family_names: 'Paz, de la', given_names: 'José' },
];
const CLEAN = 'id,family_names,given_names\n0071,Ñanco O’Neill,Inés\n0072,"Paz, de la",José\n';
const separatedBy = (separator) => CLEAN.replace(/,(?! )/g, separator);
const utf16 = Buffer.from(`\uFEFF${separatedBy('\t')}`, 'utf16le');

test.each([
  ['semicolons, CRLF and a byte-order mark', `\uFEFF${separatedBy(';').replaceAll('\n', '\r\n')}`],
  ['bars and CR', separatedBy('|').replaceAll('\n', '\r')],
  ['UTF-16 with tabs', utf16],
  ['big-endian UTF-16', Buffer.from(utf16).swap16()],
  ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['a sep= line', `sep=;\r\n${separatedBy(';')}`],
  ['a title and empty rows', `Nómina, 2027\n\n${CLEAN}\n,,\n\n`],
  ['spaces around cells', separatedBy(' ;\u00A0').replaceAll('\u00A0"', ' "')],
  ['other headings', CLEAN.replace('id,family_names,given_names', 'ID,Family Names,givenNames')],
  ['an empty first column', separatedBy('\t').replace(/^(?=.)/gm, '\t')],
  ['itself pasted twice', CLEAN + CLEAN],
])('a file with %s reads as the clean one', async (_, content) => {
  expect(await read('Students.CSV', content)).toEqual({ rows: STUDENTS, problems: [], notes: [] });
});

test.each([
  [
    'sep=,\nTitle\n\nid,family_names,given_names\n1,"Two\nlines",A\n2,,B\n',
    /^students.csv 5 family_names: The cell is empty/,
  ],
  ['id,family_names\n1,Paz\n', /1 given_names: The column given_names is missing/],
  ['id,id,family_names,given_names\n', /1 id: Two columns/],
  ['1,Paz,Ana\n', /1 null: There is no header/],
  ['', /1 null: There is no header/],
  [`${CLEAN}0073,Paz, de la,Ana\n`, /4 null: The row has more cells/],
  [`${CLEAN}0073,"Paz,Ana\n0074,Paz,Eva\n`, /4 null: A quote opens/],
  [`${CLEAN}0073,${','.repeat(500_000)}\n`, /4 null: .*far too long/],
  [`${CLEAN}0073,${'a'.repeat(201)},Ana\n`, /4 family_names: .* is longer than 200/],
  [`${CLEAN}0073,P\0z,Ana\n`, /4 family_names: .*control character/],
  [`${CLEAN}0073,MuÃ±oz,Ana\n`, /4 family_names: .*garbled accents/],
])('problem %# names its row and cause', async (content, problem) => {
  expect((await read('students.csv', content)).problems).toEqual([expect.stringMatching(problem)]);
});

test('a column that is not known is ignored with a note', async () => {
  const { notes } = await read('students.csv', 'id,family_names,given_names,user\n1,Paz,Ana,apaz\n');
  expect(notes).toEqual(['students.csv 1 null: Columns that are ignored: "user"']);
});

describe('dates, times and words', () => {
  const holidaysOn = (...dates) =>
    read('holidays.csv', `date;name\n${dates.map((date) => `${date};Receso\n`).join('')}`);

  test.each([
    ...['2027-05-03', '2027/5/3', '20270503', '3/5/2027', '03-05-2027', '03.05.2027', '3 de mayo de 2027'],
    ...['03-May-2027', 'May 3, 2027', '2027-05-03 00:00:00', '03-05-2027 0:00', '2027-05-03T00:00:00.000Z'],
  ])('%s is the 3rd of May', async (date) => {
    expect((await holidaysOn(date)).rows).toEqual([{ date: '2027-05-03', name: 'Receso' }]);
  });

  test.each([
    ['03-05-27', 'two-digit year'],
    ['5/21/2027', 'month before the day'],
    ['31-02-2027', 'not a day of the calendar'],
    ['46510', 'day number'],
    ['2027-05-03T23:00:00-04:00', 'not a date'],
  ])('%s is not guessed', async (date, cause) => {
    expect((await holidaysOn(date)).problems).toEqual([expect.stringContaining(cause)]);
  });

  test('a file whose dates could all be month first says how they were read', async () => {
    expect((await holidaysOn('3/5/2027', '4/5/2027')).notes).toEqual([
      'holidays.csv 2 date: Dates are read day first, so "3/5/2027" is 2027-05-03',
    ]);
    expect((await holidaysOn('3/5/2027', '21/5/2027')).notes).toEqual([]);
  });

  test('times are read on either clock', async () => {
    const { rows } = await read(
      'block_times.csv',
      'block_no,start,end\n1,8:15,09:35:00\n3,11:25 AM,12:45 p. m.\n4,1:45 pm,15.05\n',
    );
    expect(rows.map(({ start, end }) => `${start}-${end}`)).toEqual([
      '08:15-09:35',
      '11:25-12:45',
      '13:45-15:05',
    ]);
  });

  test('weekdays and flags are read in Spanish', async () => {
    const { rows } = await read(
      'schedule.csv',
      'section_id,day,block_no,room,own_section_only\nA,MIÉRCOLES,1,R,Sí\nA,sáb.,2,R,FALSO\n',
    );
    expect(rows.map(({ day, own_section_only }) => [day, own_section_only])).toEqual([
      ['3', true],
      ['6', false],
    ]);
  });
});

describe('workbooks', () => {
  const workbook = (sheets) =>
    writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
  const dateCell = (day) => ({ value: new Date(day), type: Date, format: 'mm/dd/yyyy' });
  const timeCell = (minutes) => ({ value: minutes / 1440, type: Number, format: 'hh:mm' });
  const HEADER = ['id', 'family_names', 'given_names'];

  test('sheets are known by name, and date, time, number and boolean cells keep their meaning', async () => {
    const bytes = await workbook({
      'Block Times': [
        ['block_no', 'start', 'end'],
        [2, timeCell(590), timeCell(670)],
      ],
      Schedule: [
        ['Horario'],
        [],
        ['section_id', 'day', 'block_no', 'room', 'own_section_only'],
        [4410, dateCell('2027-09-06'), 3, 204, true],
      ],
      Hoja3: [[null]],
    });
    expect(await read('term.xlsx', bytes)).toEqual({
      rows: [
        { block_no: 2, start: '09:50', end: '11:10' },
        { section_id: '4410', day: '2027-09-06', block_no: 3, room: '204', own_section_only: true },
      ],
      problems: [],
      notes: [],
    });
  });

  test('an only sheet is known by the name of its file', async () => {
    const bytes = await workbook({ Hoja1: [HEADER, ...STUDENTS.map(Object.values)] });
    expect((await read('students.xlsx', bytes)).rows).toEqual(STUDENTS);
  });

  test('problems name the sheet and the row that it shows', async () => {
    const bytes = await workbook({
      students: [HEADER, [], [dateCell('2027-01-01'), 'Paz', 'Ana'], [2.7123456789012e17, 'Paz', 'Eva']],
      grades: [['id']],
    });
    expect((await read('term.xlsx', bytes)).problems).toEqual([
      expect.stringMatching(/^term.xlsx:grades null null: Unknown sheet/),
      expect.stringMatching(/^term.xlsx:students 3 id: The spreadsheet turned this into a date/),
      expect.stringMatching(/^term.xlsx:students 4 id: .*rounded number/),
    ]);
  });

  test('a long sheet keeps its row numbers across batches and gaps', async () => {
    const filled = Array.from({ length: ROWS_PER_BATCH }, (_, index) => [`E${index}`, 'Paz', 'Ana']);
    const bytes = await workbook({ students: [HEADER, ...filled, [], [], ['last', 'Paz']] });
    const { rows, problems } = await read('term.xlsx', bytes);
    expect(rows).toHaveLength(ROWS_PER_BATCH);
    expect(problems).toEqual([`term.xlsx:students ${ROWS_PER_BATCH + 4} given_names: The cell is empty`]);
  });

  test('a failed formula is a problem, and not an empty cell that clears a value', async () => {
    const parts = unzipSync(
      await workbook({
        students: [
          [...HEADER, 'username'],
          ['a', 'Paz', 'Ana', 1],
        ],
      }),
    );
    const sheet = 'xl/worksheets/sheet1.xml';
    const failed = '<c r="D2" t="e"><f>NA()</f><v>#N/A</v></c>';
    parts[sheet] = strToU8(strFromU8(parts[sheet]).replace(/<c r="D2".*?<\/c>/, failed));
    expect((await read('term.xlsx', zipSync(parts))).problems).toEqual([
      expect.stringMatching(/^term.xlsx:students 2 username: .*a formula that failed/),
    ]);
  });

  test('a tab that holds only a chart is skipped, and a lost sheet is not', async () => {
    const parts = unzipSync(
      await workbook({ Gráfico1: [[1]], students: [HEADER, ...STUDENTS.map(Object.values)] }),
    );
    const links = 'xl/_rels/workbook.xml.rels';
    const asChart = (link) => link.replaceAll('worksheet', 'chartsheet');
    parts[links] = strToU8(strFromU8(parts[links]).replace(/<Relationship [^>]*sheet1\.xml[^>]*>/, asChart));
    parts['xl/chartsheets/sheet1.xml'] = strToU8('<chartsheet/>');
    delete parts['xl/worksheets/sheet1.xml'];
    expect(await read('term.xlsx', zipSync(parts))).toMatchObject({ rows: STUDENTS, problems: [] });
    delete parts['xl/worksheets/sheet2.xml'];
    expect((await read('term.xlsx', zipSync(parts))).problems).toEqual([expect.stringContaining('damaged')]);
  });

  test('a damaged or empty workbook and an older format are refused', async () => {
    const bytes = await workbook({ students: [HEADER] });
    for (const damaged of [bytes.subarray(0, bytes.length / 2), CLEAN, '']) {
      expect((await read('term.xlsx', damaged)).problems).toEqual([expect.stringContaining('damaged')]);
    }
    const empty = await workbook({ students: [[null]] });
    expect((await read('term.xlsx', empty)).problems).toEqual([expect.stringContaining('is empty')]);
    expect((await read('students.xls', bytes)).problems).toEqual([expect.stringContaining('Save it as')]);
  });
});
