import { DAY, MINUTE, toInstant } from '@university-staff/core/calendar';
import { expect, test } from 'vitest';
import { ok, refusal } from '../../testing/client';
import { startWithOutside } from '../../testing/outside';
import { createUniversity } from '../../testing/university';

const accept = () => [200, { ref: 'LC-7' }];
const { server, outside, holdNextCall } = await startWithOutside(accept);

async function setUp() {
  const u = await createUniversity(server, {
    A: { merge: 'm' },
    B: { merge: 'm', teachers: ['coteacher'] },
  });
  const block = await u.enter();
  const input = { id: crypto.randomUUID(), blockId: block.id, topic: 'Enlaces', activities: 'Guía 2' };
  const list = async (who = u.teacher) => ok(await who.get(`/logbook?sectionId=${u.id('A')}`));
  return {
    ...{ u, block, input, list, start: server.clock.now() },
    save: (change = {}, who = u.teacher) => who.post('/logbook', { ...input, ...change }),
    sent: () => outside.calls.filter(({ body }) => body.id === input.id),
    /** The entry once the portal has been tried. */
    async settled() {
      await server.runDueWork();
      return (await list())[0];
    },
  };
}

test('an entry is pending, goes to the portal with its block, and is synced with a reference', async () => {
  const { u, block, input, save, sent, settled } = await setUp();
  expect(ok(await save())).toMatchObject({ ...input, syncState: 'pending', portalRef: null });
  expect(await settled()).toMatchObject({ syncState: 'synced', portalRef: 'LC-7', syncError: null });
  expect(sent()).toMatchObject([
    {
      method: 'PUT',
      path: `/portal/logbook/${input.id}`,
      body: {
        ...input,
        authorId: u.id('teacher'),
        block: { id: block.id, sectionIds: [u.id('A'), u.id('B')], date: '2027-03-08', start: '08:15' },
      },
    },
  ]);
});

test('resending makes one entry and one call, also at once and after the edit window', async () => {
  const { start, save, sent, settled, list } = await setUp();
  (await Promise.all([save(), save(), save()])).forEach(ok);
  const synced = await settled();
  await server.moveTo(start + 8 * DAY);
  expect(ok(await save())).toEqual(synced);
  await server.runDueWork();
  expect(await list()).toEqual([synced]);
  expect(sent()).toHaveLength(1);
});

test('a save that arrives after a later edit is ignored, also when that edit changed nothing', async () => {
  const { start, save, settled } = await setUp();
  const saveAt = (minutes, topic) => save({ topic, editedAt: toInstant(start + minutes * MINUTE) });
  ok(await saveAt(-9, 'Kept'));
  ok(await saveAt(-3, 'Kept'));
  expect(ok(await saveAt(-6, 'Timed out'))).toMatchObject({ topic: 'Kept' });
  expect(await settled()).toMatchObject({ topic: 'Kept', syncState: 'synced' });
  // A time in the future counts as now, so it locks out no later edit.
  ok(await saveAt(600, 'Fast clock'));
  expect(ok(await saveAt(0, 'Newest'))).toMatchObject({ topic: 'Newest' });
});

test('the portal is tried again after 1, 5 and then every 15 minutes', async () => {
  const { start, save, sent, settled } = await setUp();
  outside.answer = () => [503];
  ok(await save());
  await settled();
  for (const [earlier, minutes] of [1, 6, 21, 36].entries()) {
    await server.moveTo(start + minutes * MINUTE - 1);
    expect(sent()).toHaveLength(earlier + 1);
    await server.moveTo(start + minutes * MINUTE);
    expect(sent()).toHaveLength(earlier + 2);
  }
  outside.answer = accept;
  await server.moveTo(start + 30 * DAY);
  expect(await settled()).toMatchObject({ syncState: 'synced' });
});

test.each([
  ['200 without a reference', [200, {}]],
  ['200 with a blank reference', [200, { ref: ' ' }]],
  ['422 without a reason', [422, {}]],
  ['400 with a reason', [400, { reason: 'No' }]],
  ['a redirect', [307, { ref: 'LC-7' }, { location: '/sign-in' }]],
])('%s is neither synced nor failed', async (_name, answer) => {
  const { save, sent, settled } = await setUp();
  outside.answer = () => answer;
  ok(await save());
  expect(await settled()).toMatchObject({ syncState: 'pending', portalRef: null, syncError: null });
  expect(sent()).toHaveLength(1);
});

test('a rejection shows its reason, and is not retried until the author saves again', async () => {
  const { start, save, sent, settled } = await setUp();
  outside.answer = () => [422, { reason: 'Libro cerrado' }];
  ok(await save());
  expect(await settled()).toMatchObject({ syncState: 'failed', syncError: 'Libro cerrado' });
  outside.answer = accept;
  await server.moveTo(start + 10 * DAY);
  expect(sent()).toHaveLength(1);
  expect(ok(await save())).toMatchObject({ syncState: 'pending', syncError: null });
  expect(await settled()).toMatchObject({ syncState: 'synced', syncError: null });
});

test('an edit syncs again, until 7 days after the first sync', async () => {
  const { start, save, sent, settled } = await setUp();
  outside.answer = () => [503];
  ok(await save());
  await settled();
  outside.answer = accept;
  await server.moveTo(start + DAY);

  await server.moveTo(start + 8 * DAY - 1);
  expect(ok(await save({ topic: 'Iones' })).syncState).toBe('pending');
  expect(await settled()).toMatchObject({ topic: 'Iones', syncState: 'synced' });
  expect(sent().at(-1).body).toMatchObject({ topic: 'Iones', portalRef: 'LC-7' });

  await server.moveTo(start + 8 * DAY);
  expect(refusal(await save({ topic: 'Tarde' }))).toBe('409 edit_window_closed');
  expect((await settled()).topic).toBe('Iones');
});

test.each([
  ['accepts', accept()],
  ['rejects', [422, { reason: 'Tema repetido' }]],
])('an edit during a sync stays pending when the portal %s the older text', async (_name, answer) => {
  const { save, sent, settled, list } = await setUp();
  const first = holdNextCall();
  ok(await save());
  await first.arrived;
  const second = holdNextCall();
  ok(await save({ topic: 'Iones' }));
  first.release(answer);
  await second.arrived;
  expect(await list()).toMatchObject([{ topic: 'Iones', syncState: 'pending', syncError: null }]);
  second.release([200, { ref: 'LC-8' }]);
  expect(await settled()).toMatchObject({ syncState: 'synced', portalRef: 'LC-8' });
  expect(sent().map(({ body }) => body.topic)).toEqual(['Enlaces', 'Iones']);
});

test("the course's teachers read an entry, and only its author edits it", async () => {
  const { u, save, settled, list } = await setUp();
  ok(await save());
  const entry = await settled();
  const coteacher = await u.signIn('coteacher');
  expect(refusal(await save({ topic: 'Otro' }, coteacher))).toBe('403 forbidden');
  for (const who of [await u.signIn('stranger'), await u.signIn('official')]) {
    expect(refusal(await save({ id: crypto.randomUUID() }, who))).toBe('403 forbidden');
    expect(refusal(await who.get(`/logbook?sectionId=${u.id('A')}`))).toBe('403 forbidden');
  }
  expect(await list(coteacher)).toEqual([entry]);
});

test('the limits hold, and an entry stays in its block', async () => {
  const { u, save, list } = await setUp();
  const longest = { topic: 'ñ'.repeat(200), activities: 'ñ'.repeat(2000) };
  ok(await save(longest));
  const [nextWeek] = await u.blocks('2027-03-15');
  for (const change of [
    { topic: ' ' },
    { topic: 'ñ'.repeat(201) },
    { activities: 'ñ'.repeat(2001) },
    { id: 'one' },
    { blockId: nextWeek.id },
  ]) {
    expect(refusal(await save(change))).toBe('400 invalid');
  }
  expect(refusal(await save({ blockId: 'none' }))).toBe('404 not_found');
  expect(await list()).toMatchObject([longest]);
});
