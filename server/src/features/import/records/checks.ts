import { inBatches } from '../batches';
import type { Rows } from '../files/layouts';
import type { Place } from '../findings';
import type { Run } from '../run';
import type { Wording } from '../wording';
import { aboutCells } from '../wording/cells';
import { aboutRecords } from '../wording/records';

type Referenced = 'terms' | 'staff' | 'students' | 'sections';

function lostZeros(id: string, padded: Map<string, string>) {
  const stored = padded.get(id);
  return stored === undefined ? undefined : aboutCells.lostZeros(id, stored);
}

export const withoutZeros = (id: string) => id.replace(/^0+/, '');

/** Sets aside the rows that have a cause against them. A cause of `true` was reported elsewhere. */
export async function reject<Shape extends Place>(
  { problems }: Run,
  rows: Rows<Shape>,
  column: string,
  causeOf: (row: Partial<Shape>) => Wording | boolean | '' | null | undefined,
) {
  function isRejected(row: Partial<Shape> & Place) {
    const cause = causeOf(row);
    if (cause && cause !== true) problems.add(row, column, cause);
    return Boolean(cause);
  }
  for await (const batch of inBatches(rows.flawed)) batch.forEach(isRejected);
  const sound: Shape[] = [];
  for await (const batch of inBatches(rows.sound)) {
    for (const row of batch) (isRejected(row) ? rows.flawed : sound).push(row);
  }
  rows.sound = sound;
}

async function valuesIn<Shape>({ sound, flawed }: Rows<Shape>, column: keyof Shape) {
  const values = new Set<string>();
  for (const rows of [sound, flawed]) {
    for await (const batch of inBatches<Partial<Shape>>(rows)) {
      for (const row of batch) if (typeof row[column] === 'string') values.add(row[column]);
    }
  }
  return values;
}

async function notStored({ sql }: Run, kind: Referenced, ids: Set<string>) {
  const missing = new Set<string>();
  for await (const batch of inBatches([...ids])) {
    const absent = await sql<{ id: string }>(
      `SELECT id FROM unnest($1::text[]) AS given (id) WHERE NOT EXISTS (SELECT FROM ${kind} WHERE id = given.id)`,
      [batch],
    );
    for (const { id } of absent) missing.add(id);
  }
  return missing;
}

/** Stored ids such as 0270001, by what a spreadsheet makes of them. */
async function zeroPaddedIds({ sql }: Run, kind: Referenced) {
  const padded = await sql<{ id: string }>(`SELECT id FROM ${kind} WHERE id ~ '^0[0-9]+$'`);
  return new Map(padded.map(({ id }) => [withoutZeros(id), id]));
}

/** Rejects the rows that name a record which is neither stored nor in this import. */
export async function requireKnown<Shape extends Place>(
  run: Run,
  rows: Rows<Shape>,
  column: keyof Shape & string,
  kind: Referenced,
) {
  const missing = await notStored(run, kind, await valuesIn(rows, column));
  if (missing.size === 0) return;
  const { flawed, hasGaps } = run.input[kind];
  const reported = new Set(flawed.map(({ id }) => id));
  const padded = await zeroPaddedIds(run, kind);
  await reject(run, rows, column, (row) => {
    const id = row[column];
    if (typeof id !== 'string' || !missing.has(id)) return false;
    if (hasGaps || reported.has(id)) return true;
    return lostZeros(id, padded) ?? aboutRecords.unknownId(id, kind);
  });
}

/** A list that went through a spreadsheet would otherwise add everybody a second time. */
export async function rejectLostZeros(run: Run, kind: 'staff' | 'students') {
  const rows: Rows<Place & { id: string }> = run.input[kind];
  if (rows.sound.length === 0) return;
  const padded = await zeroPaddedIds(run, kind);
  if (padded.size === 0) return;
  const given = await valuesIn(rows, 'id');
  const isSuspect = (id: string) => !given.has(padded.get(id) ?? id);
  const suspects = await notStored(run, kind, new Set([...given].filter(isSuspect)));
  await reject(run, rows, 'id', ({ id = '' }) => suspects.has(id) && lostZeros(id, padded));
}
