import { applyChange, automaticAbsence, markOf } from '@university-staff/core/attendance';
import { toInstant } from '@university-staff/core/calendar';
import fc from 'fast-check';
import { registerOf } from './register';
import { withDetail, withSavedMarks } from './revisions';

const SEEDED = { seed: 3, numRuns: 300 };
const STUDENTS = ['a', 'b', 'c'];
const sectionIds = ['s'];
const status = fc.constantFrom('present', 'absent', 'justified', null);
const student = fc.constantFrom(...STUDENTS);

const blockOf = (records, state, counter = 0) => ({
  id: 'block',
  state,
  revision: `${counter}.x`,
  roster: STUDENTS.map((studentId) => ({
    studentId,
    name: studentId,
    sectionIds,
    mark: markOf(records[studentId], false),
  })),
});
const statusesOf = (rows) => rows.map(({ mark }) => mark?.status ?? null);

const save = (records, { id, payload }, state) => ({
  ...records,
  [payload.studentId]: applyChange(
    records[payload.studentId],
    { ...payload, id, undoes: payload.undoes?.id },
    state === 'closed',
  ),
});

/** Taps, each of which may be a bulk mark that is undone at once. */
const queues = fc
  .array(fc.tuple(student, status, fc.constantFrom('tap', 'bulk', 'undone')), { maxLength: 8 })
  .map((taps) =>
    taps.flatMap(([studentId, status, kind], index) => {
      const [id, markedAt] = [`${index}`, toInstant(1000 + 10 * index)];
      if (kind === 'tap') return { id, payload: { studentId, status, markedAt } };
      const bulk = { id, payload: { studentId, status: 'present', markedAt, ifUnmarked: true } };
      const undo = {
        studentId,
        status: null,
        markedAt: toInstant(1001 + 10 * index),
        undoes: { id, markedAt },
      };
      return kind === 'bulk' ? bulk : [bulk, { id: `undo ${id}`, payload: undo }];
    }),
  );

test('however much of the queue the server has taken, the screen shows the final outcome', () => {
  fc.assert(
    fc.property(queues, fc.constantFrom('open', 'closed'), (queue, state) => {
      let records = Object.fromEntries(
        STUDENTS.map((id) => [
          id,
          state === 'closed' ? automaticAbsence(undefined, toInstant(5000)) : undefined,
        ]),
      );
      const outcome = statusesOf(
        blockOf(
          queue.reduce((saved, item) => save(saved, item, state), records),
          state,
        ).roster,
      );
      for (const [index, item] of queue.entries()) {
        expect(statusesOf(registerOf(blockOf(records, state), queue.slice(index)).rows)).toEqual(outcome);
        records = save(records, item, state);
      }
    }),
    SEEDED,
  );
});

test('replies in any order, also repeated, leave each student with the newest mark heard of', () => {
  const changes = fc.array(fc.tuple(student, status), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(
      changes,
      fc.array(fc.tuple(fc.nat(), fc.boolean()), { maxLength: 16 }),
      (changes, arrivals) => {
        let records = {};
        const history = changes.map(([studentId, status], index) => {
          records = save(
            records,
            { id: `${index}`, payload: { studentId, status, markedAt: toInstant(index) } },
            'open',
          );
          return blockOf(records, 'open', index + 1);
        });
        let cached = withDetail(undefined, blockOf({}, 'open'));
        const newest = { a: -1, b: -1, c: -1 };
        for (const [pick, isWhole] of arrivals) {
          const index = pick % history.length;
          const { revision, roster } = history[index];
          const marks = roster.filter(({ studentId }) => isWhole || studentId === changes[index][0]);
          cached = isWhole
            ? withDetail(cached, history[index])
            : withSavedMarks(cached, { state: 'open', revision, marks });
          for (const { studentId } of marks) newest[studentId] = Math.max(newest[studentId], index);
          expect(cached.roster.map(({ mark }) => mark)).toEqual(
            STUDENTS.map((id, row) => history[newest[id]]?.roster[row].mark ?? null),
          );
        }
      },
    ),
    SEEDED,
  );
});

test('a tap leaves the list, the block and every other row as they were', () => {
  const block = blockOf({}, 'open');
  const before = registerOf(block, []);
  const tap = { id: '1', payload: { studentId: 'b', status: 'absent', markedAt: toInstant(1) } };
  const after = registerOf(block, [tap], before);
  expect(after.students).toBe(before.students);
  expect(after.block).toBe(before.block);
  expect(after.rows.map((row, index) => row === before.rows[index])).toEqual([true, false, true]);
  expect(after.counts).toEqual({ roster: 3, present: 0, absent: 1, justified: 0 });
});
