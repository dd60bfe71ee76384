import { isUtf8 } from 'node:buffer';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { ImportKind } from '@university-staff/core/import';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { HEADER_SEARCH_ROWS, headingsIn, type TableReader } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const SEPARATOR_LINE = /^"?sep=.?"?[,;\t]*(\r\n|\r|\n)/i;
const CHUNK_BYTES = 64 * 1024;

const optionsFor = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: CHUNK_BYTES,
});

/** The right separator is the one that yields the kind's own header. */
function readStart(bytes: Buffer, kind: ImportKind) {
  const attempts = SEPARATORS.map((separator) => {
    const options = { ...optionsFor(separator), to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    const firstRows = parseAtOnce(bytes.subarray(0, CHUNK_BYTES), options);
    return { separator, firstRows, score: Math.max(0, ...firstRows.map((row) => headingsIn(kind, row))) };
  });
  return attempts.reduce((best, attempt) => (attempt.score > best.score ? attempt : best));
}

export function decodeCsv(bytes: Buffer) {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  return Buffer.from(text.replace(SEPARATOR_LINE, ''));
}

export async function readCsv(file: string, utf8: Buffer, kind: ImportKind, table: TableReader) {
  const { separator, firstRows } = readStart(utf8, kind);
  const readRow = table.begin(file, firstRows);
  if (!readRow) return;
  let row = 0;
  const parser = parse(optionsFor(separator)).on('data', (cells: string[]) => readRow(cells, ++row));
  const ended = new Promise<unknown>((resolve) => parser.on('end', resolve).on('error', resolve));
  for (let start = 0; start < utf8.length && !parser.destroyed; start += CHUNK_BYTES) {
    await nextTurn();
    parser.write(utf8.subarray(start, start + CHUNK_BYTES));
  }
  parser.end();
  const error = await ended;
  if (error instanceof CsvError) {
    const cause = 'A quote opens in this row and never closes, or the row is far too long';
    table.refuse({ file, row: Number(error.records) + 1 }, null, cause);
  } else if (error) throw error;
}
