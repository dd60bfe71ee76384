import type { Row } from '../files/layouts';
import type { Place } from '../findings';
import type { Run } from '../run';
import { aboutCells } from '../wording/cells';
import { aboutRecords } from '../wording/records';
import { reject, rejectLostZeros, withoutZeros } from './checks';
import { givenOr, saveRecords, type Table } from './tables';

type Stored<Kind extends 'staff' | 'students'> = Omit<Row<Kind>, keyof Place>;

const STAFF: Table<Stored<'staff'>> = {
  name: 'staff',
  key: ['id'],
  values: ['username', 'name', 'staff_number', 'unit', 'role', 'card_valid_until', 'photo_url', 'active'],
};

const STUDENTS: Table<Stored<'students'>> = {
  name: 'students',
  key: ['id'],
  values: ['family_names', 'given_names', 'username'],
};

async function rejectTakenUsernames(run: Run) {
  const { staff } = run.input;
  if (staff.sound.length === 0) return;
  const given = new Set([...staff.sound, ...staff.flawed].map(({ id }) => id));
  const stored = await run.sql<{ id: string; username: string }>('SELECT id, username FROM staff');
  const owners = new Map(stored.filter(({ id }) => !given.has(id)).map(({ id, username }) => [username, id]));
  await reject(run, staff, 'username', ({ id, username }) => {
    if (!id || !username) return false;
    const owner = owners.get(username) ?? id;
    owners.set(username, owner);
    return owner !== id && aboutRecords.usernameTaken(username, owner);
  });
}

export async function saveStaff(run: Run) {
  await rejectLostZeros(run, 'staff');
  await rejectTakenUsernames(run);
  const saved = await saveRecords(run.sql, STAFF, run.changes.staff, run.input.staff.sound, {
    idOf: ({ id }) => id,
    recordOf: ({ file, row, ...member }, before) => ({
      ...member,
      photo_url: givenOr(member.photo_url, before?.photo_url ?? ''),
      active: givenOr(member.active, before?.active ?? true),
    }),
  });
  // It is printed on the ID card. It may change, unlike an id, so this is only a note.
  const storedNumbers = new Map(saved.map(({ before, after }) => [after.id, before?.staff_number ?? '']));
  for (const row of run.input.staff.sound) {
    const stored = storedNumbers.get(row.id) ?? '';
    if (stored !== row.staff_number && withoutZeros(stored) === row.staff_number)
      run.notes.add(row, 'staff_number', aboutCells.lostZeros(row.staff_number, stored));
  }
  // A session holds its ID card's key, so both end here and stay ended if the person comes back.
  const inactive = saved.filter(({ after }) => !after.active).map(({ after }) => after.id);
  if (inactive.length > 0) await run.sql('DELETE FROM sessions WHERE staff_id = ANY($1)', [inactive]);
}

export async function saveStudents(run: Run) {
  await rejectLostZeros(run, 'students');
  await saveRecords(run.sql, STUDENTS, run.changes.students, run.input.students.sound, {
    idOf: ({ id }) => id,
    recordOf: ({ id, family_names, given_names, username }, before) => ({
      id,
      family_names,
      given_names,
      username: givenOr(username, before?.username ?? null),
    }),
  });
}
