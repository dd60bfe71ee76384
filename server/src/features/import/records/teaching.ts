import type { Run } from '../run';
import { toMessage } from '../wording';
import { aboutRecords } from '../wording/records';
import { requireKnown } from './checks';
import { saveLists } from './lists';
import { compare, count, type Table } from './tables';

const TEACHING: Table<{ section_id: string; staff_id: string }> = {
  name: 'teaching',
  key: ['section_id', 'staff_id'],
  values: [],
};

export async function saveTeaching(run: Run) {
  const rows = run.input.teaching;
  await requireKnown(run, rows, 'section_id', 'sections');
  await requireKnown(run, rows, 'staff_id', 'staff');
  if (rows.sound.length === 0) return;
  const everyone = await run.sql<{ id: string; name: string; role: string }>(
    'SELECT id, name, role FROM staff',
  );
  const staff = new Map(everyone.map((member) => [member.id, member]));
  for (const row of rows.sound.filter(({ staff_id }) => staff.get(staff_id)?.role === 'official')) {
    run.notes.add(row, 'staff_id', aboutRecords.officialTeaches(row.staff_id));
  }

  await saveLists(run, TEACHING, rows.sound, ({ id: sectionId }, given, stored) => {
    const difference = compare(TEACHING, stored, given);
    count(run.changes.teaching, difference);
    const items = difference.removed.map(({ staff_id }) => staff_id).sort();
    if (items.length > 0) {
      const names = items.map((id) => `${staff.get(id)?.name} (${id})`);
      const message = toMessage(aboutRecords.losesTeachers(sectionId, names));
      run.removals.push({ sectionId, kind: 'teachers', items, ...message });
    }
    return difference;
  });
}
