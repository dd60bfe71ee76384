import { quoted } from '../findings';
import type { Run } from '../run';
import { requireKnown } from './checks';
import { saveLists } from './lists';
import { compare, count, type Table } from './tables';

const TEACHING: Table<{ section_id: string; staff_id: string }> = {
  name: 'teaching',
  key: ['section_id', 'staff_id'],
  values: [],
};

async function noteOfficials({ sql, input, notes }: Run) {
  if (input.teaching.sound.length === 0) return;
  const officials = await sql<{ id: string }>("SELECT id FROM staff WHERE role = 'official'");
  const ids = new Set(officials.map(({ id }) => id));
  for (const row of input.teaching.sound.filter(({ staff_id }) => ids.has(staff_id))) {
    notes.add(row, 'staff_id', `${quoted(row.staff_id)} is an official, and only academics see courses`);
  }
}

export async function saveTeaching(run: Run) {
  const rows = run.input.teaching;
  await requireKnown(run, rows, 'section_id', 'sections');
  await requireKnown(run, rows, 'staff_id', 'staff');
  await noteOfficials(run);
  await saveLists(run, TEACHING, rows.sound, ({ id: sectionId }, given, stored) => {
    const difference = compare(TEACHING, stored, given);
    count(run.changes.teaching, difference);
    const items = difference.removed.map(({ staff_id }) => staff_id).sort();
    if (items.length > 0) {
      const message = `${sectionId} is no longer taught by ${items.join(', ')}`;
      run.removals.push({ sectionId, kind: 'teachers', items, message });
    }
    return difference;
  });
}
