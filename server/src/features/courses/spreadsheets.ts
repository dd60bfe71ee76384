import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';
import type { Content } from '../../platform/http/endpoint';
import type { Cell, Register } from './register';

// Excel reads these as numbers, dropping leading zeros and rounding past eleven digits.
const MANGLED_AS_NUMBER = /^(0\d+|\d{12,}|\d+e\d+)$/i;

/** Excel keeps a cell with a tab in it as text, and `="…"` would be a formula. Other readers must trim the cell. */
const keepAsText = (cell: Cell) =>
  typeof cell === 'string' && MANGLED_AS_NUMBER.test(cell) ? `${cell}\t` : cell;

/** With semicolons, the list separator of a Chilean Excel. */
export const toCsv = ({ fileName, header, rows }: Register): Content => ({
  fileName: `${fileName}.csv`,
  content: stringify([header, ...rows.map((row) => row.map(keepAsText))], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\t\r\n,]/,
  }),
});

export async function toXlsx({ fileName, header, rows }: Register): Promise<Content> {
  const headings = header.map((value) => ({ value, fontWeight: 'bold' as const, wrap: true }));
  const columns = header.map((_, index) => ({ width: index === 1 ? 36 : 14 }));
  const sheet = writeExcelFile([headings, ...rows], { columns, stickyRowsCount: 1, stickyColumnsCount: 2 });
  return { fileName: `${fileName}.xlsx`, content: await sheet.toBuffer() };
}
