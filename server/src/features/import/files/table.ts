import type { ImportKind } from '@university-staff/core/import';
import { keyFrom } from '../batches';
import type { Findings, Place } from '../findings';
import type { Wording } from '../wording';
import { aboutCells } from '../wording/cells';
import { aboutFiles } from '../wording/files';
import { Fault, type Cell } from './cells';
import { dateOrderOf } from './dates';
import { tidy, type Header, type RawCell } from './header';
import { KEYS, type Rows } from './layouts';

type AnyRow = Place & Record<string, unknown>;

/** Turns the rows of every file of one kind into typed rows, and reports what is wrong with them. */
export class TableReader {
  readonly rows: Rows<AnyRow> = { sound: [], flawed: [], hasGaps: false };
  private readonly byKey = new Map<string, AnyRow>();
  /** For each file, its first date that reads both ways, or null once a date has shown the day to be first. */
  private readonly doubtfulDates = new Map<string, { row: AnyRow; column: string; cell: string } | null>();

  constructor(
    readonly kind: ImportKind,
    private readonly problems: Findings,
    private readonly notes: Findings,
  ) {}

  /** Reports something that keeps rows from being read. */
  refuse(place: Place, column: string | null, cause: Wording) {
    this.problems.add(place, column, cause);
    this.rows.hasGaps = true;
  }

  /** Gives what reads each row of a file, unless its header has a problem. */
  begin(file: string, header: Header) {
    if (!this.accepts({ file, row: header.row }, header)) return;
    return (cells: readonly RawCell[], row: number) => {
      if (row > header.row) this.read({ file, row }, cells.map(tidy), header);
    };
  }

  finish() {
    for (const doubt of this.doubtfulDates.values()) {
      if (!doubt) continue;
      const { row, column, cell } = doubt;
      this.notes.add(row, column, aboutCells.readDayFirst(cell, String(row[column])));
    }
    return this.rows;
  }

  private accepts(place: Place, { titles, columns, given }: Header) {
    const missing = columns
      .filter((column) => column.index < 0 && !('empty' in column))
      .map(({ name }) => name);
    if (given.length === 0) {
      this.refuse(place, null, aboutFiles.noHeader(this.kind, missing));
      return false;
    }
    const repeated = given.filter(({ isRepeated }) => isRepeated);
    for (const name of missing) this.refuse(place, name, aboutFiles.missingColumn(name));
    for (const { name } of repeated) this.refuse(place, name, aboutFiles.repeatedColumn(name));
    // A misspelt optional column would otherwise go unnoticed.
    const ignored = titles.filter((title, index) => title && !given.some((column) => column.index === index));
    if (ignored.length > 0) this.notes.add(place, null, aboutFiles.ignoredColumns(ignored));
    return missing.length + repeated.length === 0;
  }

  private read(row: AnyRow, cells: Cell[], { titles, given }: Header) {
    // Files that were pasted together repeat their header.
    if (!cells.some(Boolean) || given.every(({ index }) => cells[index] === titles[index])) return;
    const problemsBefore = this.problems.count;
    for (const { name, index, read, empty } of given) {
      const cell = cells[index];
      const value = cell ? read(cell) : empty;
      if (value instanceof Fault) this.problems.add(row, name, value.cause);
      else if (value === undefined) this.problems.add(row, name, aboutCells.empty);
      else row[name] = value;
      if (typeof cell === 'string' && typeof value === 'string' && value !== cell)
        this.watchDates(row, name, cell);
    }
    if (cells.findLastIndex(Boolean) >= titles.length) this.problems.add(row, null, aboutFiles.tooManyCells);
    if (this.problems.count > problemsBefore) this.rows.flawed.push(row);
    else this.keepOnce(row, given);
  }

  private watchDates(row: AnyRow, column: string, cell: string) {
    const order = dateOrderOf(cell);
    if (order === 'day first') this.doubtfulDates.set(row.file, null);
    if (order === 'either' && !this.doubtfulDates.has(row.file)) {
      this.doubtfulDates.set(row.file, { row, column, cell });
    }
  }

  private keepOnce(row: AnyRow, columns: Header['given']) {
    const keyColumns: string[] = KEYS[this.kind];
    const key = keyFrom(row, keyColumns);
    const earlier = this.byKey.get(key);
    if (!earlier) {
      this.byKey.set(key, row);
      this.rows.sound.push(row);
      return;
    }
    const other = columns.find(({ name, empty }) => row[name] !== (earlier[name] ?? empty))?.name;
    if (!other) return;
    const otherFile = earlier.file === row.file ? undefined : earlier.file;
    const cause = aboutFiles.repeatedKey(key.replaceAll('\0', ' ').trim(), other, earlier.row, otherFile);
    this.problems.add(row, keyColumns[0] ?? null, cause);
  }
}
