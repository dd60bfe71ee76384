import { expect, test } from 'vitest';
import { ok } from '../../../testing/client';
import { startTestServer } from '../../../testing/server';
import { createUniversity, FIRST_DAY, upload } from '../../../testing/university';

const server = await startTestServer();
const [SECOND_WEEK, THIRD_WEEK, FOURTH_WEEK] = ['2027-03-15', '2027-03-22', '2027-03-29'];
const sectionsOn = async (u, date) =>
  (await u.blocks(date)).map((b) => b.sectionIds.map(u.nameOf).join('+')).sort();
const idsOf = (blocks) => blocks.map(({ id }) => id);

/** A term whose first block is closed with marks, five minutes into its second week's. */
async function inSecondWeek(sections) {
  const u = await createUniversity(server, sections);
  const first = await u.enter();
  ok(await u.mark(first, { a: 'present', b: 'present' }));
  ok(await u.close(first));
  await u.enter(SECOND_WEEK);
  return { ...u, past: () => u.blocks(FIRST_DAY, SECOND_WEEK) };
}

const writeLogbook = (u, block) =>
  server.context.db.sql(
    `INSERT INTO logbook_entries (id, block_id, author_id, topic, activities, updated_at)
     VALUES ($1, $2, $3, 'Plan', '', $4)`,
    [crypto.randomUUID(), block.id, u.id('teacher'), block.startsAt],
  );

test('a new room reaches only blocks that have not started, which keep their ids', async () => {
  const u = await inSecondWeek({ A: { students: ['a'] } });
  const [past, before] = [await u.past(), await u.blocks()];
  const { revision } = ok(await u.teacher.get(`/blocks/${before[2].id}`));

  const { changes } = ok(await u.reimport({ A: { slots: [{ day: 'Monday', block: 1, room: 'Hall' }] } }, ''));
  expect(changes.blocks).toEqual({ added: 0, changed: 16, removed: 0 });
  expect(await u.past()).toEqual(past);
  expect(idsOf(await u.blocks())).toEqual(idsOf(before));
  const moved = ok(await u.teacher.get(`/blocks/${before[2].id}`));
  expect(moved.room).toBe('Hall');
  expect(moved.revision).not.toBe(revision);
});

test("a new room for only a merged course's second section moves nothing, and gets a note", async () => {
  const u = await createUniversity(server, { A: { merge: 'm' }, B: { merge: 'm' } });
  const schedule = [{ section_id: u.id('B'), day: 'Monday', block_no: 1, room: 'Hall' }];
  const { changes, notes } = ok(await upload(server, { schedule }));
  expect(changes.blocks.changed).toBe(0);
  expect(notes).toMatchObject([
    { row: 2, column: 'room', message: expect.stringContaining('its room, "B-12"') },
  ]);
});

test('a moved slot spares blocks that are open, cancelled or have a logbook entry', async () => {
  const u = await createUniversity(server, { A: { students: ['a'] } });
  const [open, cancelled, planned] = await u.blocks();
  await u.enter(FIRST_DAY, -5);
  await u.startCode(open);
  await u.cancel(cancelled);
  await writeLogbook(u, planned);

  const { changes } = ok(await u.reimport({ A: { slots: [{ day: 'Tuesday', block: 3 }] } }));
  expect(changes.blocks).toEqual({ added: 18, changed: 0, removed: 15 });
  expect(idsOf((await u.blocks()).filter(({ blockNo }) => blockNo === 1))).toEqual(
    idsOf([open, cancelled, planned]),
  );
});

test('a new slot and a make-up class add only future blocks, and a past make-up gets a note', async () => {
  const u = await inSecondWeek({ A: { students: ['a'] } });
  const slots = [
    ['Monday', 1],
    ['Wednesday', 2],
    ['2027-03-11', 3],
    ['2027-03-18', 3],
  ].map(([day, block]) => ({ day, block }));
  const { notes } = ok(await u.reimport({ A: { slots } }, ''));
  const dates = (await u.blocks(FIRST_DAY, '2027-03-21')).map(({ date }) => date);
  expect(dates).toEqual([FIRST_DAY, SECOND_WEEK, '2027-03-17', '2027-03-18']);
  expect(notes).toEqual([
    {
      file: 'schedule.csv',
      row: 4,
      column: 'day',
      message: expect.stringContaining('has passed'),
      translations: { es: expect.stringContaining('ya pasó') },
    },
  ]);
});

test('sections merge and part from the next block on, and no block is doubled', async () => {
  const apart = { A: { students: ['a'] }, B: { students: ['b'] } };
  const u = await inSecondWeek(apart);
  const [past, separate] = [await u.past(), await u.blocks(THIRD_WEEK)];

  ok(await u.reimport({ A: { ...apart.A, merge: 'm' }, B: { ...apart.B, merge: 'm' } }));
  expect(await sectionsOn(u, THIRD_WEEK)).toEqual(['A+B']);
  expect(idsOf(separate)).toContain((await u.blocks(THIRD_WEEK))[0].id);
  expect(await u.past()).toEqual(past);

  const together = await u.enter(THIRD_WEEK);
  const [next] = await u.blocks(FOURTH_WEEK);
  const longerPast = await u.past();
  ok(await u.reimport(apart));
  expect(await u.roster(together)).toEqual({ a: null, b: null });
  expect(await sectionsOn(u, THIRD_WEEK)).toEqual(['A+B']);
  expect(await sectionsOn(u, FOURTH_WEEK)).toEqual(['A', 'B']);
  expect(idsOf(await u.blocks(FOURTH_WEEK))).toContain(next.id);
  expect(await u.past()).toEqual(longerPast);
});

test('when sections part, each keeps the blocks of its own slots', async () => {
  const tuesday = [{ day: 'Tuesday', block: 1 }];
  const u = await createUniversity(server, { A: { merge: 'm' }, B: { merge: 'm', slots: tuesday } });
  const before = await u.blocks();
  const { changes } = ok(await u.reimport({ A: {}, B: { slots: tuesday } }, ''));
  expect(changes.blocks).toEqual({ added: 0, changed: 36, removed: 0 });
  expect(idsOf(await u.blocks())).toEqual(idsOf(before));
  expect([await sectionsOn(u, FIRST_DAY), await sectionsOn(u, '2027-03-09')]).toEqual([['A'], ['B']]);
});

test('a block that a merge must leave alone does not cost the other section its class', async () => {
  const u = await createUniversity(server, { A: {}, B: {} });
  await writeLogbook(u, (await u.blocks(SECOND_WEEK))[0]);
  ok(await u.reimport({ A: { merge: 'm' }, B: { merge: 'm' } }));
  expect([await sectionsOn(u, FIRST_DAY), await sectionsOn(u, SECOND_WEEK)]).toEqual([['A+B'], ['A', 'B']]);
});

test('a new section that joins a running course adds nothing to its past', async () => {
  const u = await inSecondWeek({ A: { merge: 'm', students: ['a'] } });
  const past = await u.past();
  ok(await u.reimport({ B: { merge: 'm', students: ['b'] } }));
  expect(await u.past()).toEqual(past);
  expect(await sectionsOn(u, THIRD_WEEK)).toEqual(['A+B']);
});

test("a term's new dates add and remove future blocks, with their holidays and rosters", async () => {
  const u = await createUniversity(
    server,
    { A: { students: ['a'] } },
    { start: '2028-10-16', end: '2028-10-30' },
  );
  await server.moveTo('2028-09-01T12:00:00Z');
  ok(await upload(server, { terms: [{ ...u.files.terms[0], start: '2028-10-02', end: '2028-10-16' }] }, ''));
  const blocks = await u.blocks('2028-09-01', '2028-12-31');
  expect(blocks.map((b) => `${b.date} ${b.state} ${b.counts.roster}`)).toEqual([
    '2028-10-02 scheduled 1',
    '2028-10-09 holiday 1',
    '2028-10-16 scheduled 1',
  ]);
});

test('new block times move the future and leave the past', async () => {
  const u = await inSecondWeek({ A: { students: ['a'], slots: [{ day: 'Monday', block: 9 }] } });
  const before = await u.blocks();
  ok(await upload(server, { block_times: [{ block_no: 9, start: '21:30', end: '22:40' }] }));
  const after = await u.blocks();
  expect(after.slice(0, 2)).toEqual(before.slice(0, 2));
  expect(after[2]).toMatchObject({
    id: before[2].id,
    start: '21:30',
    end: '22:40',
    startsAt: '2027-03-23T00:30:00.000Z',
  });
});
