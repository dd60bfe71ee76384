import { HOUR, MINUTE } from '@university-staff/core/calendar';
import { beforeEach, expect, test } from 'vitest';
import { ok, refusal } from '../../testing/client';
import { startWithOutside } from '../../testing/outside';
import { createUniversity } from '../../testing/university';

const confirm = ({ path }) => [path.includes('unknown') ? 404 : 200];
const { server, outside, holdNextCall } = await startWithOutside(confirm);
const ITEM = { title: 'Calendario', body: 'Nuevas fechas', sourcePortal: 'Docencia', sourceRef: 'N-1' };

let u;
beforeEach(async () => {
  await server.context.db.prisma.news.deleteMany();
  u = await createUniversity(server, { A: { merge: 'm' }, B: { merge: 'm', teachers: ['coteacher'] } });
});

async function publish(more = {}) {
  const item = ok(await server.admin.post('/admin/news', { ...ITEM, ...more }));
  await server.runDueWork();
  return item;
}
const feed = async (query = {}, who = u.teacher) => ok(await who.get(`/news?${new URLSearchParams(query)}`));
const titles = async (query?) => (await feed(query)).map(({ title }) => title);
const confirmation = async ({ id }) => ok(await server.admin.get(`/admin/news/${id}`)).confirmation;

test('only what the portal confirms is shown, whatever the writer claims', async () => {
  const known = await publish({ sourceRef: '2027/a b?', kind: 'attendance_alert', blockId: 'x' });
  const unknown = await publish({ sourceRef: 'unknown', validated: true });
  expect(outside.calls.map(({ path }) => path)).toEqual([
    '/portal/news/2027%2Fa%20b%3F',
    '/portal/news/unknown',
  ]);
  expect(await feed({}, await u.signIn('official'))).toMatchObject([
    { id: known.id, kind: 'news', blockId: null, validated: true, sourcePortal: 'Docencia' },
  ]);
  expect([await confirmation(known), await confirmation(unknown)]).toEqual(['confirmed', 'unconfirmed']);
});

test.each([503, 302])('a portal that answers %i confirms nothing, and is asked again', async (status) => {
  outside.answer = () => [status, {}, { location: '/sign-in' }];
  const item = await publish();
  expect([await confirmation(item), await feed()]).toEqual(['pending', []]);
  outside.answer = confirm;
  await server.moveTo(server.clock.now() + MINUTE);
  expect(await titles()).toEqual(['Calendario']);
});

test('an edit hides the item until the portal confirms it again', async () => {
  const { id } = await publish();
  const call = holdNextCall();
  ok(await server.admin.put(`/admin/news/${id}`, { ...ITEM, title: 'Corregido' }));
  await call.arrived;
  expect(await feed()).toEqual([]);
  call.release([200]);
  await server.runDueWork();
  expect(await titles()).toEqual(['Corregido']);
});

test('a confirmation of the old reference does not validate an edit made meanwhile', async () => {
  const call = holdNextCall();
  const item = ok(await server.admin.post('/admin/news', ITEM));
  await call.arrived;
  ok(await server.admin.put(`/admin/news/${item.id}`, { ...ITEM, sourceRef: 'unknown' }));
  call.release([200]);
  await server.runDueWork();
  expect([await confirmation(item), await feed()]).toEqual(['unconfirmed', []]);
});

test('an item dated ahead waits for its time', async () => {
  const publishedAt = new Date(server.clock.now() + HOUR).toISOString();
  const item = await publish({ publishedAt });
  expect([await confirmation(item), await feed()]).toEqual(['confirmed', []]);
  await server.moveTo(publishedAt);
  expect(await titles()).toEqual(['Calendario']);
});

test('pages run newest first, with attendance alerts in their place', async () => {
  for (const day of ['07', '09', '06'])
    await publish({ title: day, publishedAt: `2027-03-${day}T12:00:00Z` });
  await server.moveTo('2027-03-10T12:00:00Z');
  const alert = 'Incomplete attendance: Química';
  expect(await titles()).toEqual(['09', alert, '07', '06']);
  expect(await titles({ limit: 2 })).toEqual(['09', alert]);
  expect(await titles({ before: '2027-03-09T09:00:00-03:00', limit: 2 })).toEqual([alert, '07']);
  expect(await titles({ before: '2027-03-07T12:00:00Z' })).toEqual(['06']);
  expect(await titles({ kind: 'news', limit: 2 })).toEqual(['09', '07']);
  expect(await titles({ kind: 'attendance_alert', limit: 1 })).toEqual([alert]);
  for (const query of ['limit=0', 'kind=gossip', 'before=yesterday'])
    expect(refusal(await u.teacher.get(`/news?${query}`))).toBe('400 invalid');
});

test('paging skips and repeats none of the items of one instant', async () => {
  await server.moveTo('2027-03-10T12:00:00Z');
  const [{ publishedAt }] = await feed();
  for (const title of 'abcd') await publish({ title, publishedAt });
  const paged = [];
  for (let page = await feed({ limit: 2 }); page.length > 0;) {
    paged.push(...page);
    page = await feed({ limit: 2, before: page.at(-1).publishedAt, beforeId: page.at(-1).id });
  }
  expect(paged).toHaveLength(5);
  expect(paged).toEqual(await feed());
});

test("an attendance alert reaches only the course's teachers, and closing the block clears it", async () => {
  const block = await u.enter();
  await u.startCode(block);
  await server.moveTo(Date.parse(block.endsAt) + 2 * HOUR - 1);
  expect(await feed()).toEqual([]);

  await server.moveTo(Date.parse(block.endsAt) + 2 * HOUR);
  const alerts = await feed();
  expect(alerts).toMatchObject([{ kind: 'attendance_alert', blockId: block.id, validated: true }]);
  const coteacher = await u.signIn('coteacher');
  expect(await feed({}, coteacher)).toEqual(alerts);
  for (const name of ['stranger', 'official']) expect(await feed({}, await u.signIn(name))).toEqual([]);
  expect(ok(await server.admin.get('/admin/news'))).toEqual([]);
  expect(refusal(await server.admin.delete(`/admin/news/${alerts[0].id}`))).toBe('404 not_found');

  ok(await u.close(block, coteacher));
  expect([await feed(), await feed({}, coteacher)]).toEqual([[], []]);
});
