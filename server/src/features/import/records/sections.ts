import { inBatches } from '../batches';
import type { Run } from '../run';
import { aboutRecords } from '../wording/records';
import { reject, requireKnown } from './checks';
import { givenOr, saveRecords, type Table } from './tables';

interface Section {
  id: string;
  term_id: string;
  code: string;
  name: string;
  section: string;
  merge_group: string | null;
}

const SECTIONS: Table<Section> = {
  name: 'sections',
  key: ['id'],
  values: ['term_id', 'code', 'name', 'section', 'merge_group'],
};

export interface SectionInTerm {
  id: string;
  courseId: string;
  termId: string;
  start: string;
  end: string;
}

/** The stored sections among those that some rows name. */
export async function findSections<Item>({ sql }: Run, items: readonly Item[], idOf: (item: Item) => string) {
  const sections = new Map<string, SectionInTerm>();
  for await (const batch of inBatches(items)) {
    const found = await sql<SectionInTerm>(
      `SELECT sections.id, course_id AS "courseId", term_id AS "termId", start_date AS start, end_date AS "end"
       FROM sections JOIN terms ON terms.id = term_id WHERE sections.id = ANY($1)`,
      [[...new Set(batch.map(idOf))]],
    );
    for (const section of found) sections.set(section.id, section);
  }
  return sections;
}

export async function saveSections(run: Run) {
  const rows = run.input.sections;
  await requireKnown(run, rows, 'term', 'terms');
  const stored = await findSections(run, rows.sound, ({ id }) => id);
  // An office that uses last term's ids again would otherwise pour two terms into one register.
  await reject(run, rows, 'term', ({ id = '', term }) => {
    const termId = stored.get(id)?.termId;
    if (!termId || termId === term) return false;
    return aboutRecords.sectionOfAnotherTerm(id, termId);
  });
  const saved = await saveRecords(run.sql, SECTIONS, run.changes.sections, rows.sound, {
    idOf: ({ id }) => id,
    recordOf: ({ id, term, code, name, section, merge_group }, before) => ({
      id,
      term_id: term,
      code,
      name,
      section,
      merge_group: givenOr(merge_group, before?.merge_group ?? null),
    }),
  });
  const regrouped = saved.filter(({ before, after }) => (before?.merge_group ?? null) !== after.merge_group);
  for (const { id, courseId } of (await findSections(run, regrouped, ({ after }) => after.id)).values()) {
    run.stale.courses.add(courseId).add(stored.get(id)?.courseId ?? courseId);
  }
}
