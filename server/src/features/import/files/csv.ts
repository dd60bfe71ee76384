import { isUtf8 } from 'node:buffer';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { MAX_IMPORT_ROWS, type ImportKind } from '@university-staff/core/import';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { aboutFiles } from '../wording/files';
import { findHeader, HEADER_SEARCH_ROWS } from './header';
import type { TableReader } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
// A byte-order mark and Excel's `sep=` line, with each byte as one character.
const PREAMBLE = /^(\xEF\xBB\xBF)?("?sep=.?"?[,;\t]*(\r\n|\r|\n))?/i;
const CHUNK_BYTES = 32 * 1024;
const LONGEST_ROW = 4 * CHUNK_BYTES;

const optionsFor = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
});

/** The file as UTF-8, and its lines after the first, counted only as far as an import's limit. */
export function decodeCsv(bytes: Buffer) {
  const utf8 = isUtf8(bytes) ? bytes : Buffer.from(legacyHookDecode(bytes, 'windows-1252'));
  // Line ends are ASCII, and decoding a large file in one go would hold up other requests.
  const text = utf8.toString('latin1');
  const start = PREAMBLE.exec(text)?.[0].length ?? 0;
  const lineEnd = /\r\n?|\n/g;
  lineEnd.lastIndex = start;
  let rowCount = 0;
  while (rowCount <= MAX_IMPORT_ROWS && lineEnd.test(text) && lineEnd.lastIndex < text.length) rowCount += 1;
  return { utf8: utf8.subarray(start), rowCount };
}

/** The right separator is the one that yields the kind's own header. */
function findLayout(utf8: Buffer, kind: ImportKind) {
  return SEPARATORS.map((separator) => {
    const options = { ...optionsFor(separator), to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    return { separator, header: findHeader(kind, parseAtOnce(utf8.subarray(0, CHUNK_BYTES), options)) };
  }).reduce((best, layout) => (layout.header.given.length > best.header.given.length ? layout : best));
}

export async function readCsv(file: string, utf8: Buffer, table: TableReader) {
  const { separator, header } = findLayout(utf8, table.kind);
  const readRow = table.begin(file, header);
  if (!readRow) return;

  let row = -1;
  let bytesSinceRow = 0;
  const parser = parse(optionsFor(separator)).on('data', (cells: string[]) => {
    bytesSinceRow = 0;
    readRow(cells, ++row);
  });
  const ended = new Promise<unknown>((resolve) => parser.on('close', resolve).on('error', resolve));
  // The parser is slow on rows that differ in width from the first, which may be a title. This is row 0.
  parser.write(`${separator.repeat(header.titles.length - 1)}\n`);
  for (let start = 0; start < utf8.length && bytesSinceRow < LONGEST_ROW; start += CHUNK_BYTES) {
    bytesSinceRow += CHUNK_BYTES;
    parser.write(utf8.subarray(start, start + CHUNK_BYTES));
    await nextTurn();
  }
  const isEndless = bytesSinceRow >= LONGEST_ROW;
  if (isEndless) parser.destroy();
  else parser.end();
  const error = await ended;
  if (isEndless || error instanceof CsvError)
    table.refuse({ file, row: row + 1 }, null, aboutFiles.endlessRow);
  else if (error) throw error;
}
