import type { ImportKind } from '@university-staff/core/import';
import type { Place } from '../findings';
import { blockNumber, flag, id, role, text, username, webAddress, type CellReader } from './cells';
import { date, scheduleDay, time } from './dates';

export interface Column<Value = unknown> {
  read: CellReader<Value>;
  /** What an empty cell means. Only an optional column has it. */
  empty?: Value;
}

const required = <Value>(read: CellReader<Value>): Column<Value> => ({ read });
const optional = <Value, Empty>(
  read: CellReader<Value>,
  empty: Empty,
): Column<Value | Empty | undefined> => ({
  read,
  empty,
});

export const COLUMNS = {
  terms: {
    id: required(id),
    name: required(text()),
    start: required(date),
    end: required(date),
    attendance_from: optional(date, null),
  },
  block_times: { block_no: required(blockNumber), start: required(time), end: required(time) },
  staff: {
    id: required(id),
    username: required(username),
    name: required(text()),
    staff_number: required(id),
    unit: required(text()),
    role: required(role),
    card_valid_until: required(date),
    photo_url: optional(webAddress, ''),
    active: optional(flag, true),
  },
  students: {
    id: required(id),
    family_names: required(text()),
    given_names: required(text()),
    username: optional(username, null),
  },
  sections: {
    id: required(id),
    term: required(id),
    code: required(id),
    name: required(text(300)),
    section: required(text()),
    merge_group: optional(id, null),
  },
  teaching: { section_id: required(id), staff_id: required(id) },
  schedule: {
    section_id: required(id),
    day: required(scheduleDay),
    block_no: required(blockNumber),
    room: required(text()),
    own_section_only: optional(flag, false),
  },
  enrolments: {
    section_id: required(id),
    student_id: required(id),
    from: optional(date, null),
    to: optional(date, null),
  },
  holidays: { date: required(date), name: required(text()) },
} satisfies Record<ImportKind, Record<string, Column>>;

type Columns = typeof COLUMNS;

/** The columns that tell one row from another. */
export const KEYS: { [Kind in ImportKind]: (keyof Columns[Kind] & string)[] } = {
  terms: ['id'],
  block_times: ['block_no'],
  staff: ['id'],
  students: ['id'],
  sections: ['id'],
  teaching: ['section_id', 'staff_id'],
  schedule: ['section_id', 'day', 'block_no'],
  enrolments: ['section_id', 'student_id', 'from'],
  holidays: ['date'],
};

/** A value is undefined when the file does not have its optional column. */
export type Row<Kind extends ImportKind> = Place & {
  [Name in keyof Columns[Kind]]: Columns[Kind][Name] extends Column<infer Value> ? Value : never;
};

export interface Rows<Shape> {
  sound: Shape[];
  /** Rows with a problem. They still count as given, so that one mistake is reported once. */
  flawed: (Partial<Shape> & Place)[];
  /** Some of its rows could not be read at all, so what it lacks is unknown. */
  hasGaps: boolean;
}

export type Input = { [Kind in ImportKind]: Rows<Row<Kind>> };
