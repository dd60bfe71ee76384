import type { ImportKind } from '@university-staff/core/import';
import { keyFrom } from '../batches';
import { quoted, type Findings, type Place } from '../findings';
import { Fault, fold, type Cell } from './cells';
import { COLUMNS, KEYS, type Column, type Rows } from './layouts';

/** Titles and empty rows may come first, but not without end. */
export const HEADER_SEARCH_ROWS = 50;
const LONGEST_CELL = 2000;

type AnyRow = Place & Record<string, unknown>;
type PlacedColumn = Column & { name: string; index: number };

/** A cell as it comes from a file. */
export type RawCell = string | boolean | Date | null | undefined;

const NEEDS_TIDYING = /[^!-~]/;

function tidy(raw: RawCell): Cell {
  if (raw instanceof Date) return Number.isNaN(raw.getTime()) ? 'Invalid date' : raw;
  const cell = String(raw ?? '');
  if (!NEEDS_TIDYING.test(cell)) return cell;
  // Normalising takes quadratic time on some texts, and a cell this long is refused anyway.
  const spaced = cell
    .replace(/[\u200B\u200E\u200F\u00AD\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return spaced.length > LONGEST_CELL ? spaced : spaced.normalize('NFC');
}

const columnsOf = (kind: ImportKind) => Object.entries<Column>(COLUMNS[kind]);
const headings = (cells: readonly RawCell[]) =>
  cells.map((cell) => fold(String(tidy(cell)).slice(0, LONGEST_CELL)));

/** How many of a kind's columns a row names. */
export function headingsIn(kind: ImportKind, cells: readonly RawCell[]) {
  const names = headings(cells);
  return columnsOf(kind).filter(([name]) => names.includes(fold(name))).length;
}

/** Turns the rows of every file of one kind into typed rows, and reports what is wrong with them. */
export class TableReader {
  readonly rows: Rows<AnyRow> = { sound: [], flawed: [], hasGaps: false };
  private readonly byKey = new Map<string, AnyRow>();

  constructor(
    private readonly kind: ImportKind,
    private readonly problems: Findings,
  ) {}

  refuse(place: Place, column: string | null, message: string) {
    this.problems.add(place, column, message);
    this.rows.hasGaps = true;
  }

  /** Finds the header among a file's first rows. Gives what reads each row of the file, if it can be read. */
  begin(file: string, firstRows: readonly (readonly RawCell[])[]) {
    const scores = firstRows.map((cells) => headingsIn(this.kind, cells));
    const best = Math.max(0, ...scores);
    const all = columnsOf(this.kind);
    const requiredNames = all.filter(([, column]) => !('empty' in column)).map(([name]) => name);
    if (best === 0) {
      return void this.refuse(
        { file, row: 1 },
        null,
        `No header names the columns ${requiredNames.join(', ')}`,
      );
    }
    const headerRow = scores.indexOf(best) + 1;
    const names = headings(firstRows[headerRow - 1] ?? []);
    const columns = all.map(([name, column]) => ({ ...column, name, index: names.indexOf(fold(name)) }));
    const problemsBefore = this.problems.count;
    for (const { name, index } of columns) {
      const place = { file, row: headerRow };
      if (index < 0 && requiredNames.includes(name))
        this.refuse(place, name, `The column ${name} is missing`);
      if (index !== names.lastIndexOf(fold(name))) this.refuse(place, name, `Two columns are named ${name}`);
    }
    if (this.problems.count > problemsBefore) return;

    const given = columns.filter(({ index }) => index >= 0);
    return (cells: readonly RawCell[], row: number) => {
      if (row > headerRow) this.read({ file, row }, cells.map(tidy), given, names.length);
    };
  }

  private read(row: AnyRow, cells: Cell[], columns: PlacedColumn[], width: number) {
    if (cells.every((cell) => cell === '')) return;
    const problemsBefore = this.problems.count;
    for (const { name, index, read, empty } of columns) {
      const cell = cells[index];
      const value = cell ? read(cell) : empty;
      if (value instanceof Fault) this.problems.add(row, name, value.cause);
      else if (value === undefined) this.problems.add(row, name, 'The cell is empty');
      else row[name] = value;
    }
    if (cells.findLastIndex(Boolean) >= width) {
      this.problems.add(
        row,
        null,
        'The row has more cells than the header. Put quotes around a cell with a separator',
      );
    }
    if (this.problems.count > problemsBefore) this.rows.flawed.push(row);
    else this.keepOnce(row, columns);
  }

  private keepOnce(row: AnyRow, columns: PlacedColumn[]) {
    const keyColumns: string[] = KEYS[this.kind];
    const key = keyFrom(row, keyColumns);
    const earlier = this.byKey.get(key);
    if (!earlier) {
      this.byKey.set(key, row);
      return void this.rows.sound.push(row);
    }
    const other = columns.find(({ name, empty }) => row[name] !== (earlier[name] ?? empty))?.name;
    if (!other) return;
    const where = `row ${earlier.row}${earlier.file === row.file ? '' : ` of ${earlier.file}`}`;
    const repeated = quoted(key.replaceAll('\0', ' ').trim());
    this.problems.add(
      row,
      keyColumns[0] ?? null,
      `${repeated} is already in ${where}, with another ${other}`,
    );
  }
}
