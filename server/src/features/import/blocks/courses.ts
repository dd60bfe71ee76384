import { appendTo, groupBy, inBatches } from '../batches';
import type { Term } from '../records/calendar';
import { SCHEDULE } from '../records/schedule';
import { selectRows } from '../records/tables';
import type { Run } from '../run';
import type { Course, StoredBlock } from './plan';
import { teachingDays } from './timetable';

const COURSES_PER_BATCH = 50;

const BLOCKS_OF_SECTIONS = `SELECT wanted.id AS section_id, blocks.id, section_ids, date, block_no, start_time, end_time,
    starts_at, ends_at, room,
    state NOT IN ('scheduled', 'holiday') OR opened_at IS NOT NULL
      OR EXISTS (SELECT FROM marks WHERE block_id = blocks.id)
      OR EXISTS (SELECT FROM logbook_entries WHERE block_id = blocks.id) AS in_use
  FROM unnest($1::text[]) AS wanted (id) JOIN blocks ON section_ids @> ARRAY[wanted.id]`;

export interface TermCourse extends Course {
  id: string;
  term: Term;
}

/** Reads courses with their slots and blocks, a few at a time, so that memory does not grow with their number. */
export async function* readCourses({ sql }: Run, courseIds: readonly string[]) {
  const terms = new Map((await sql<Term>('SELECT * FROM terms')).map((term) => [term.id, term]));
  const daysOf = new Map<Term, Course['days']>();

  for await (const ids of inBatches(courseIds, COURSES_PER_BATCH)) {
    const sections = await sql<{ id: string; course_id: string; term_id: string }>(
      'SELECT id, course_id, term_id FROM sections WHERE course_id = ANY($1)',
      [ids],
    );
    const sectionIds = sections.map(({ id }) => id);
    const slotsOf = groupBy(await selectRows(sql, SCHEDULE, sectionIds), (slot) => slot.section_id);
    const blocksOf = new Map<string, StoredBlock[]>();
    for (const block of await sql<StoredBlock & { section_id: string }>(BLOCKS_OF_SECTIONS, [sectionIds])) {
      appendTo(blocksOf, block.section_id, block);
    }

    yield [...groupBy(sections, (section) => section.course_id)].flatMap(([id, members]): TermCourse[] => {
      const term = terms.get(members[0]?.term_id ?? '');
      if (!term) return [];
      const days = daysOf.get(term) ?? teachingDays(term);
      daysOf.set(term, days);
      const own = members.map((section) => section.id).sort();
      const blocks = own.flatMap((section) => blocksOf.get(section) ?? []);
      const distinct = [...new Map(blocks.map((block) => [block.id, block])).values()];
      const slots = own.flatMap((section) => slotsOf.get(section) ?? []);
      return [{ id, term, days, sectionIds: own, slots, blocks: distinct }];
    });
  }
}
