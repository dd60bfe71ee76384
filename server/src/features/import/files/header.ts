import type { ImportKind } from '@university-staff/core/import';
import { fold, type Cell } from './cells';
import { COLUMNS, type Column } from './layouts';

/** Titles and empty rows may come before the header, but not without end. */
export const HEADER_SEARCH_ROWS = 50;
const LONGEST_CELL = 2000;
// A spreadsheet keeps 15 digits of a number and zeroes the rest.
const LARGEST_EXACT_NUMBER = 1e15;

/** A cell as it comes from a file. */
export type RawCell = string | number | boolean | Date | null | undefined;

const NEEDS_TIDYING = /[^!-~]/;
const INVISIBLE = /[\u200B\u200E\u200F\u00AD\uFEFF]/g;

export function tidy(raw: RawCell): Cell {
  if (raw instanceof Date) return Number.isNaN(raw.getTime()) ? '#VALUE!' : raw;
  if (typeof raw === 'number' && raw >= LARGEST_EXACT_NUMBER) return raw.toExponential();
  const cell = String(raw ?? '');
  if (!NEEDS_TIDYING.test(cell)) return cell;
  const spaced = cell.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
  // Normalising takes quadratic time on some texts, and a cell this long is refused anyway.
  return spaced.length > LONGEST_CELL ? spaced : spaced.normalize('NFC');
}

/** The row among a file's first that names most of a kind's columns. A column that it lacks has index -1. */
export function findHeader(kind: ImportKind, firstRows: readonly (readonly RawCell[])[]) {
  const candidates = [...firstRows.slice(0, HEADER_SEARCH_ROWS), []].map((cells, index) => {
    const titles = cells.map((cell) => String(tidy(cell)).slice(0, LONGEST_CELL));
    const names = titles.map(fold);
    const columns = Object.entries<Column>(COLUMNS[kind]).map(([name, column]) => ({
      ...column,
      name,
      index: names.indexOf(fold(name)),
      isRepeated: names.indexOf(fold(name)) !== names.lastIndexOf(fold(name)),
    }));
    const given = columns.filter((column) => column.index >= 0);
    return { row: index + 1, titles, columns, given };
  });
  return candidates.reduce((best, candidate) =>
    candidate.given.length > best.given.length ? candidate : best,
  );
}

export type Header = ReturnType<typeof findHeader>;
