import { describe, expect, test } from 'vitest';
import { saveAdmin } from '.';
import { Prisma } from '../../generated/prisma/client';
import { client, ok, refusal } from '../../testing/client';
import { startTestServer } from '../../testing/server';
import { createUniversity, upload } from '../../testing/university';

const server = await startTestServer();
const { db } = server.context;
const u = await createUniversity(server, { A: {} });
const credentials = { username: 'editor', password: 'una clave larga' };
await saveAdmin(db, credentials, 'content');
const editor = client(server.url, ok(await server.anonymous.post('/admin/login', credentials)).token);

const start = '2027-05-03T14:00:00.000Z';
const event = { title: 'Feria', description: 'De ciencias', start, place: 'Patio' };
const monday = { date: '2027-05-03', dishes: [{ name: 'Cazuela', price: 3200 }] };
const RECORDS = {
  news: { title: 'Aviso', body: '<b>Hoy</b>', sourcePortal: 'Docencia', sourceRef: 'N-1' },
  events: event,
  outreach: { ...event, end: '2027-05-03T18:00:00.000Z', capacity: 2 },
  pois: {
    name: 'Aulario',
    type: 'building',
    campus: 'Sur',
    lat: -33.45,
    lng: -70.66,
    addressText: 'Calle 1',
  },
  menus: { siteName: 'Casino', weekStart: monday.date, days: [monday] },
  links: { group: 'Correo', title: 'Correo', url: 'https://mail.example/', authenticated: false },
};
const write = (kind, change = {}) => editor.post(`/admin/${kind}`, { ...RECORDS[kind], ...change });
const add = async (kind, change?) => ok(await write(kind, change));

describe('the back office', () => {
  test.each(Object.entries(RECORDS))('lets a content account keep %s', async (kind, fields) => {
    const record = await add(kind);
    const path = `/admin/${kind}/${record.id}`;
    expect(record).toMatchObject(fields);
    const edited = { ...fields, [Object.keys(fields)[0]]: 'Ñandú' };
    expect(ok(await editor.put(path, edited))).toMatchObject({ ...edited, id: record.id });
    expect(ok(await editor.get(path))).toMatchObject(edited);
    expect(ok(await server.admin.get(`/admin/${kind}`))).toMatchObject([edited]);

    for (const outsider of [server.anonymous, u.teacher, server.student('a')])
      expect(refusal(await outsider.delete(path))).toBe('401 unauthenticated');
    ok(await editor.delete(path));
    const afterwards = [await editor.get(path), await editor.put(path, fields), await editor.delete(path)];
    expect(afterwards.map(refusal)).toEqual(Array(3).fill('404 not_found'));
  });

  test.each(Object.keys(RECORDS))('pages and searches %s', async (kind) => {
    const added = [];
    for (const name of ['Árbol uno', 'Arbusto', 'Dos árboles'])
      added.push(await add(kind, { [Object.keys(RECORDS[kind])[0]]: name }));
    const ids = async (query) => ok(await editor.get(`/admin/${kind}?${query}`)).map(({ id }) => id);
    const [all, found] = [await ids(''), await ids('search=ARBOL')];
    expect([await ids('limit=2'), await ids('limit=2&offset=2')]).toEqual([all.slice(0, 2), [all[2]]]);
    expect(found).toEqual(all.filter((id) => id !== added[1].id));
    expect(await ids('search=arbol&offset=1')).toEqual([found[1]]);
    for (const id of all) ok(await editor.delete(`/admin/${kind}/${id}`));
  });

  test('keeps holidays and the import for registrars, and staff routes for staff', async () => {
    const holiday = { date: '2027-06-01', localName: 'Aniversario' };
    const path = `/admin/holidays/${ok(await server.admin.post('/admin/holidays', holiday)).id}`;
    const replies = await Promise.all([
      editor.get('/admin/holidays'),
      editor.post('/admin/holidays', holiday),
      editor.get(path),
      editor.put(path, holiday),
      editor.delete(path),
      upload({ admin: editor }, u.files),
    ]);
    expect(replies.map(refusal)).toEqual(Array(6).fill('403 forbidden'));
    expect(refusal(await server.admin.get('/news'))).toBe('401 unauthenticated');
  });

  test.each([
    ['news', { sourceRef: '..' }],
    ['outreach', { end: '2027-05-03T13:59:00Z' }],
    ['outreach', { capacity: -1 }],
    ['pois', { lat: 91 }],
    ['menus', { weekStart: '2027-05-04' }],
    ['menus', { days: [monday, monday] }],
    ['menus', { days: [{ ...monday, date: '2027-05-08' }] }],
    ['menus', { days: [{ ...monday, dishes: [{ name: 'Pan', price: 99.5 }] }] }],
  ])('refuses %s with %j', async (kind, change) => {
    expect(refusal(await write(kind, change))).toBe('400 invalid');
  });
});

describe('outreach', async () => {
  const people = await Promise.all(['teacher', 'coteacher', 'stranger', 'official'].map(u.signIn));
  const [teacher, coteacher, stranger] = people;
  const join = (who, { id }) => who.post(`/outreach/${id}/join`);
  const seenBy = async (who, { id }) => ok(await who.get('/outreach')).find((found) => found.id === id);

  test('gives the last place to exactly one person', async () => {
    for (let round = 0; round < 5; round++) {
      const activity = await add('outreach', { capacity: 1 });
      const replies = await Promise.all(people.map((who) => join(who, activity)));
      const refused = replies.filter(({ status }) => status !== 200);
      expect(refused).toMatchObject(
        Array(3).fill({ status: 409, body: { reason: 'full', message: 'No places left' } }),
      );
      const views = await Promise.all(people.map((who) => seenBy(who, activity)));
      expect(views.map(({ joined }) => joined)).toEqual(replies.map(({ status }) => status === 200));
    }
  });

  test('takes one place for joining twice, frees it on leaving, and lists nobody but the caller', async () => {
    const activity = await add('outreach', { participantIds: [u.id('stranger')] });
    (await Promise.all([join(teacher, activity), join(teacher, activity)])).forEach(ok);
    const own = { joined: true, placesLeft: 0, participantIds: [u.id('coteacher')] };
    expect(ok(await join(coteacher, activity))).toMatchObject(own);
    expect(ok(await join(coteacher, activity))).toMatchObject(own);
    expect(await seenBy(stranger, activity)).toMatchObject({ joined: false, participantIds: [] });

    const left = ok(await teacher.delete(`/outreach/${activity.id}/join`));
    expect(left).toMatchObject({ joined: false, placesLeft: 1, participantIds: [] });
    expect(ok(await join(stranger, activity)).joined).toBe(true);
    expect(refusal(await join(teacher, { id: 'none' }))).toBe('404 not_found');
  });

  test('keeps its participants through an edit, and shows an ended activity only to them', async () => {
    const activity = await add('outreach');
    ok(await join(teacher, activity));
    const past = { start: '2027-01-04T12:00:00Z', end: '2027-01-04T13:00:00Z' };
    ok(await editor.put(`/admin/outreach/${activity.id}`, { ...activity, ...past, capacity: 0 }));
    expect(await seenBy(teacher, activity)).toMatchObject({ joined: true, placesLeft: 0 });
    expect(await seenBy(stranger, activity)).toBeUndefined();
    expect(refusal(await join(stranger, await add('outreach', past)))).toBe('410 activity_ended');
    expect(ok(await join(teacher, activity)).joined).toBe(true);
  });
});

test('events are the upcoming ones, soonest first', async () => {
  for (const month of ['06', '01', '04'])
    await add('events', { title: month, start: `2027-${month}-01T12:00:00-03:00` });
  expect(ok(await u.teacher.get('/events')).map(({ title }) => title)).toEqual(['04', '06']);

  await server.moveTo('2027-04-01T23:30:00-03:00');
  expect(ok(await u.teacher.get('/events'))).toMatchObject([{ title: '06' }]);
  expect(ok(await u.teacher.get('/events?from=today'))).toMatchObject([{ title: '04' }, { title: '06' }]);
});

test('a menu is found by any date of its week, and is published once for a site', async () => {
  const week = await add('menus', { siteName: 'Ñuñoa' });
  await add('menus', { siteName: 'Oriente' });
  expect(refusal(await write('menus', { siteName: 'Ñuñoa' }))).toBe('409 already_exists');
  expect(ok(await u.teacher.get('/menus/sites'))).toEqual(['Ñuñoa', 'Oriente']);

  const menu = (query) => u.teacher.get(`/menus?${new URLSearchParams({ site: 'Ñuñoa', ...query })}`);
  for (const date of ['2027-05-03', '2027-05-09']) expect(ok(await menu({ week: date }))).toEqual(week);
  for (const query of [{ week: '2027-05-02' }, { week: '2027-05-10' }, { site: 'Sur', week: monday.date }])
    expect(refusal(await menu(query))).toBe('404 not_published');
  await server.moveTo('2027-05-09T23:00:00-04:00');
  expect(ok(await menu({}))).toEqual(week);
});

test('places and links come in Spanish order', async () => {
  for (const name of ['Zoología', 'Ágora', 'biblioteca']) {
    await add('pois', { name });
    await add('links', { title: name });
  }
  const inOrder = ['Ágora', 'biblioteca', 'Zoología'];
  expect(ok(await u.teacher.get('/pois')).map(({ name }) => name)).toEqual(inOrder);
  expect(ok(await u.teacher.get('/links')).map(({ title }) => title)).toEqual(inOrder);
});

// The tables come from SQL and the models from Prisma's schema, so nothing else keeps the two alike.
test('every Prisma model writes and reads its migrated table', async () => {
  const [day, instant] = [new Date('2031-03-03'), new Date('2031-03-03T01:02:03.456Z')];
  const rows = {
    Admin: { username: 'x', passwordHash: 'x', role: 'content' },
    BlockTime: { blockNo: 9, start: '22:00', end: '23:00' },
    DemoState: { key: 'x', value: 'x' },
    Event: { ...event, start: instant },
    FailedAttempt: { kind: 'x', subject: 'x', failedAt: instant },
    Holiday: { date: day, localName: 'x' },
    Link: RECORDS.links,
    MenuWeek: { ...RECORDS.menus, weekStart: day },
    News: { ...RECORDS.news, publishedAt: instant, dueAt: instant },
    OutreachActivity: { ...RECORDS.outreach, start: instant, end: instant, participantIds: ['x'] },
    PointOfInterest: RECORDS.pois,
    Staff: {
      id: 'x',
      username: 'x',
      name: 'x',
      staffNumber: 'x',
      unit: 'x',
      role: 'official',
      cardValidUntil: day,
    },
    Session: { id: 'x', staffId: 'x', idKeyId: 'x', idKeySecret: 'x', expiresAt: new Date('2999-01-01') },
    LinkTicket: { ticket: 'x', sessionId: 'x', service: 'x', expiresAt: instant },
    Student: { id: 'x', familyNames: 'x', givenNames: 'x', username: 'y' },
    Term: { id: 'x', name: 'x', start: day, end: day, attendanceFrom: day },
  };
  expect(Object.keys(rows).sort()).toEqual(Object.values(Prisma.ModelName).sort());
  await db.prisma.blockTime.deleteMany({ where: { blockNo: 9 } });
  for (const [name, data] of Object.entries(rows)) {
    const model = db.prisma[name[0].toLowerCase() + name.slice(1)];
    const written = await model.create({ data });
    expect(written, name).toMatchObject(data);
    expect(await model.findMany(), name).toContainEqual(written);
  }
});
