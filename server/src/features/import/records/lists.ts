import { appendTo, groupBy, inBatches, ROWS_PER_BATCH } from '../batches';
import type { Run } from '../run';
import { findSections, type SectionInTerm } from './sections';
import { selectRows, write, type Difference, type Table } from './tables';

const SECTIONS_PER_BATCH = 200;

interface OfSection {
  section_id: string;
}

/** The sections' ids, few at a time where their lists are long, since other requests wait for each batch. */
function* batchesOf(lists: Map<string, unknown[]>) {
  let ids: string[] = [];
  let rows = 0;
  for (const [id, list] of lists) {
    ids.push(id);
    rows += list.length;
    if (ids.length < SECTIONS_PER_BATCH && rows < ROWS_PER_BATCH) continue;
    yield ids;
    [ids, rows] = [[], 0];
  }
  if (ids.length > 0) yield ids;
}

/** Replaces the list of each section that the rows name. `revise` says how one section's list differs. */
export async function saveLists<Given extends OfSection, Stored extends OfSection>(
  run: Run,
  table: Table<Stored>,
  rows: readonly Given[],
  revise: (section: SectionInTerm, given: Given[], stored: Stored[]) => Difference<Stored>,
) {
  const lists = new Map<string, Given[]>();
  for await (const batch of inBatches(rows)) for (const row of batch) appendTo(lists, row.section_id, row);

  for (const ids of batchesOf(lists)) {
    const stored = groupBy(await selectRows(run.sql, table, ids), (row) => row.section_id);
    const sections = await findSections(run, ids, (id) => id);
    const differences = [...sections].map(([id, section]) =>
      revise(section, lists.get(id) ?? [], stored.get(id) ?? []),
    );
    await write(run.sql, table, {
      added: differences.flatMap(({ added }) => added),
      changed: differences.flatMap(({ changed }) => changed),
      removed: differences.flatMap(({ removed }) => removed),
    });
  }
}
