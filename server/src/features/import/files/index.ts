import { extname } from 'node:path';
import { ImportKind } from '@university-staff/core/import';
import { createRowCounter } from '../limits';
import type { Run } from '../run';
import { aboutFiles } from '../wording/files';
import { fold } from './cells';
import { decodeCsv, readCsv } from './csv';
import { findHeader } from './header';
import type { Input } from './layouts';
import { TableReader } from './table';
import { readWorkbook } from './workbook';

export interface ImportFile {
  name: string;
  bytes: Buffer;
}

const isCsv = (name: string) => /\.(csv|tsv|txt)$/i.test(name);
const isWorkbook = (name: string) => /\.xlsx$/i.test(name);
const stemOf = (name: string) => name.slice(0, -extname(name).length);

/** Reads every file into typed rows. Whatever is wrong with them goes to `problems`. */
export async function readFiles(
  files: readonly ImportFile[],
  { problems, notes, onStep }: Pick<Run, 'problems' | 'notes' | 'onStep'>,
) {
  const tables = ImportKind.options.map((kind) => new TableReader(kind, problems, notes));
  const tableNamed = (name: string) => tables.find(({ kind }) => fold(kind) === fold(name));
  const countRows = createRowCounter();

  async function readSheets({ name, bytes }: ImportFile) {
    let isFirstSheet = true;
    let readRow: ReturnType<TableReader['begin']>;
    for await (const message of readWorkbook(bytes)) {
      if (message.type === 'unreadable')
        return problems.add({ file: name }, null, aboutFiles.unreadableWorkbook);
      const { sheet, start, rows } = message;
      // A header does not count.
      countRows(start === 0 ? rows.length - 1 : rows.length);
      if (start === 0) {
        const file = `${name}:${sheet}`;
        const table = tableNamed(sheet) ?? (isFirstSheet ? tableNamed(stemOf(name)) : undefined);
        if (!table) problems.add({ file }, null, aboutFiles.unknownSheet);
        readRow = table?.begin(file, findHeader(table.kind, rows));
        isFirstSheet = false;
      }
      rows.forEach((cells, index) => readRow?.(cells, start + index + 1));
    }
    if (isFirstSheet) problems.add({ file: name }, null, aboutFiles.emptyWorkbook);
  }

  // All are counted before any is parsed, so that too many rows are refused at once.
  const texts = files
    .filter(({ name }) => isCsv(name))
    .map(({ name, bytes }) => {
      const { utf8, rowCount } = decodeCsv(bytes);
      countRows(rowCount);
      return { name, utf8 };
    });
  for (const file of files.filter(({ name }) => !isCsv(name))) {
    onStep(`Reading ${file.name}`);
    if (isWorkbook(file.name)) await readSheets(file);
    else problems.add({ file: file.name }, null, aboutFiles.unknownFormat);
  }
  for (const { name, utf8 } of texts) {
    onStep(`Reading ${name}`);
    const table = tableNamed(stemOf(name));
    if (table) await readCsv(name, utf8, table);
    else problems.add({ file: name }, null, aboutFiles.unknownFile);
  }
  // Each reader gives its rows the shape of its kind's columns.
  return Object.fromEntries(tables.map((table) => [table.kind, table.finish()])) as unknown as Input;
}
