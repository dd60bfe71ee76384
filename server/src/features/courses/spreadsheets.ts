import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';
import type { Content } from '../../platform/http/endpoint';
import type { Register } from './register';

/** With semicolons, the list separator of a Chilean Excel. Quotes tell text, such as an id, from numbers. */
export const toCsv = ({ fileName, header, rows }: Register): Content => ({
  fileName: `${fileName}.csv`,
  content: stringify([header, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_string: true,
  }),
});

export async function toXlsx({ fileName, header, rows }: Register): Promise<Content> {
  const headings = header.map((value) => ({ value, fontWeight: 'bold' as const, wrap: true }));
  const columns = header.map((_, index) => ({ width: index === 1 ? 36 : 14 }));
  const sheet = writeExcelFile([headings, ...rows], { columns, stickyRowsCount: 1, stickyColumnsCount: 2 });
  return { fileName: `${fileName}.xlsx`, content: await sheet.toBuffer() };
}
