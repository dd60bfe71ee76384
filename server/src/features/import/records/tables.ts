import type { ChangeCounts } from '@university-staff/core/import';
import type { Sql } from '../../../platform/database/types';
import { inBatches, keyFrom } from '../batches';

/** A database table whose rows are written in sets. */
export interface Table<Stored> {
  name: string;
  key: (keyof Stored & string)[];
  values: (keyof Stored & string)[];
}

export interface Difference<Stored> {
  added: Stored[];
  changed: Stored[];
  removed: Stored[];
}

const allColumns = <Stored>({ key, values }: Table<Stored>) => [...key, ...values].join(', ');

export const selectRows = <Stored>(sql: Sql, table: Table<Stored>, firstKeys: readonly unknown[]) =>
  sql<Stored>(`SELECT ${allColumns(table)} FROM ${table.name} WHERE ${table.key[0]} = ANY($1)`, [firstKeys]);

export function compare<Stored>(table: Table<Stored>, stored: readonly Stored[], wanted: readonly Stored[]) {
  const unmatched = new Map(stored.map((row) => [keyFrom(row, table.key), row]));
  const added: Stored[] = [];
  const changed: Stored[] = [];
  for (const row of wanted) {
    const key = keyFrom(row, table.key);
    const before = unmatched.get(key);
    if (!before) added.push(row);
    else if (table.values.some((column) => before[column] !== row[column])) changed.push(row);
    unmatched.delete(key);
  }
  return { added, changed, removed: [...unmatched.values()] };
}

/** Writes only the rows that differ, so that no other row is locked. */
export async function write<Stored>(sql: Sql, table: Table<Stored>, difference: Partial<Difference<Stored>>) {
  const { name, key, values } = table;
  const given = `json_populate_recordset(NULL::${name}, $1::text::json) AS given`;
  const sameKey = key.map((column) => `${name}.${column} = given.${column}`).join(' AND ');
  const assignments = values.map((column) => `${column} = given.${column}`).join(', ');
  const statements = [
    [difference.removed, `DELETE FROM ${name} USING ${given} WHERE ${sameKey}`],
    [difference.changed, `UPDATE ${name} SET ${assignments} FROM ${given} WHERE ${sameKey}`],
    [
      difference.added,
      `INSERT INTO ${name} (${allColumns(table)}) SELECT ${allColumns(table)} FROM ${given}`,
    ],
  ] as const;
  for (const [rows = [], statement] of statements) {
    for await (const batch of inBatches(rows)) await sql(statement, [JSON.stringify(batch)]);
  }
}

export function count(counts: ChangeCounts, { added, changed, removed }: Difference<unknown>) {
  counts.added += added.length;
  counts.changed += changed.length;
  counts.removed += removed.length;
}

/** Adds or updates records that have a one-column key, and gives those that differed with what they were. */
export async function saveRecords<Given, Stored>(
  sql: Sql,
  table: Table<Stored>,
  counts: ChangeCounts,
  rows: readonly Given[],
  shape: { idOf(row: Given): unknown; recordOf(row: Given, before?: Stored): Stored },
) {
  const saved: { before?: Stored; after: Stored }[] = [];
  for await (const batch of inBatches(rows)) {
    const stored = await selectRows(sql, table, batch.map(shape.idOf));
    const byId = new Map(stored.map((record) => [keyFrom(record, table.key), record]));
    const wanted = batch.map((row) => shape.recordOf(row, byId.get(String(shape.idOf(row)))));
    const difference = compare(table, stored, wanted);
    await write(sql, table, difference);
    count(counts, difference);
    for (const after of [...difference.added, ...difference.changed]) {
      saved.push({ before: byId.get(keyFrom(after, table.key)), after });
    }
  }
  return saved;
}

/** A file without an optional column leaves what is stored; an empty cell clears it. */
export const givenOr = <Value>(given: Value | undefined, stored: Value) =>
  given === undefined ? stored : given;
