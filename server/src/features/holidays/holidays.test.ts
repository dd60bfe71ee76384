import { expect, test } from 'vitest';
import { client, ok, refusal } from '../../testing/client';
import { startTestServer } from '../../testing/server';
import { createUniversity, upload } from '../../testing/university';
import { saveAdmin } from '../admin';
import { incompleteBlocks } from '../attendance';
import { nationalHolidays } from '.';

const server = await startTestServer();
const { admin } = server;
const declare = async (date) => ok(await admin.post('/admin/holidays', { date, localName: 'Paro' }));
const statesOn = async (u, from, to?) => (await u.blocks(from, to)).map(({ state }) => state);
const alertsFor = async (u, day) => {
  const alerting = await incompleteBlocks(server.context.db.sql, u.id('teacher'), server.clock.now());
  return alerting.filter(({ date }) => date === day).length;
};

test("Chile's holidays have Holy Saturday, and not Easter Sunday or the banks' last day of the year", async () => {
  const datesIn = async (first, last) => (await nationalHolidays(first, last)).map(({ date }) => date);
  expect(await datesIn('2027-03-01', '2027-04-30')).toEqual(['2027-03-26', '2027-03-27']);
  expect(await datesIn('2027-12-20', '2028-01-05')).toEqual(['2027-12-25', '2028-01-01']);
});

test('a holiday declared afterwards turns the blocks without marks, and removing it turns them back', async () => {
  const slots = [1, 2, 3, 6, 7].map((block) => ({ day: 'Monday', block }));
  const u = await createUniversity(server, { A: { students: ['a'], slots } });
  const day = '2027-03-15';
  const [marked, leftOpen, , underWay] = await u.blocks(day);
  await server.moveTo(marked.startsAt);
  ok(await u.mark(marked, { a: 'present' }));
  await server.moveTo(leftOpen.startsAt);
  await u.startCode(leftOpen);
  await server.moveTo(underWay.startsAt);
  const code = await u.startCode(underWay);
  const before = ['incomplete', 'incomplete', 'incomplete', 'open', 'scheduled'];
  expect(await statesOn(u, day)).toEqual(before);

  const holiday = await declare(day);
  expect(await statesOn(u, day)).toEqual(['incomplete', 'holiday', 'holiday', 'open', 'holiday']);
  expect(await alertsFor(u, day)).toBe(1);
  expect(ok(await u.checkIn('a', code)).status).toBe('present');

  ok(await admin.delete(`/admin/holidays/${holiday.id}`));
  expect(await statesOn(u, day)).toEqual(before);
  expect(await alertsFor(u, day)).toBe(3);
  await server.moveTo(leftOpen.endsAt);
  expect((await statesOn(u, day))[1]).toBe('open');
});

test('moving a holiday frees one day and takes the other', async () => {
  const u = await createUniversity(server, { A: {} });
  const { id } = await declare('2027-04-05');
  const moved = { date: '2027-04-12', localName: 'Aniversario' };
  expect(ok(await admin.put(`/admin/holidays/${id}`, moved))).toEqual({ id, ...moved });
  expect(await statesOn(u, '2027-04-05', '2027-04-12')).toEqual(['scheduled', 'holiday']);
  expect(refusal(await admin.put(`/admin/holidays/${id}`, { ...moved, date: '2027-05-21' }))).toBe(
    '409 already_exists',
  );
  expect(ok(await admin.get(`/admin/holidays/${id}`))).toEqual({ id, ...moved });
  expect(refusal(await admin.delete('/admin/holidays/unknown'))).toBe('404 not_found');
});

test('an imported holiday turns blocks too, and a national one that the office removed stays removed', async () => {
  const u = await createUniversity(server, { A: {} }, { start: '2027-10-04', end: '2027-10-18' });
  const national = ok(await admin.get('/admin/holidays?search=dos+mundos&limit=1'))[0];
  expect(national.date).toBe('2027-10-11');
  ok(await admin.delete(`/admin/holidays/${national.id}`));
  const terms = [{ ...u.files.terms[0], name: 'Renamed' }];
  const { changes } = ok(await upload(server, { terms, holidays: [{ date: '2027-10-18', name: 'Receso' }] }));
  expect(changes).toMatchObject({ holidays: { added: 1 }, blocks: { changed: 1 } });
  expect(await statesOn(u)).toEqual(['scheduled', 'scheduled', 'holiday']);
});

test('a content account reaches neither holidays nor the import', async () => {
  const account = { username: 'editor', password: 'a long enough password' };
  await saveAdmin(server.context.db, account, 'content');
  const editor = client(server.url, ok(await server.anonymous.post('/admin/login', account)).token);
  expect(refusal(await editor.get('/admin/holidays'))).toBe('403 forbidden');
  expect(refusal(await upload({ admin: editor }, { 'staff.csv': 'id' }))).toBe('403 forbidden');
});
