import { MINUTE } from '@university-staff/core/calendar';
import { device, setDiskFull } from '@/testing/device';
import { lostReply, portalPage, refusal } from '@/testing/fakeServer';
import { setUpPhone, until } from '@/testing/phone';

const phone = setUpPhone(() => {
  const { call } = require('../api');
  const notes = require('.').defineQueue({
    kind: 'note',
    retryDelays: [MINUTE, 5 * MINUTE, 15 * MINUTE],
    batchSize: 1,
    laneOf: ({ id }) => id,
    send: ([{ payload }]) => call({ method: 'post', path: '/notes', access: 'staff' }, { body: { payload } }),
  });
  return { notes, senders: [notes.sender] };
});
let app;
let server;

beforeEach(async () => {
  server = phone.server;
  server.routes['POST /notes'] = () => undefined;
  app = phone.launch();
  await app.signInAs('ana');
});

const add = (id, payload = id) => app.notes.add([{ id, payload }]);
const queued = () => app.notes.items().map(({ payload }) => payload);
const sent = () => server.sent('POST /notes').map(({ body, token }) => `${token}:${body.payload}`);
const rows = () => device.database.all("SELECT key FROM entries WHERE shelf = 'queue'").map(({ key }) => key);

test('an item shows at once, is on disk before it is sent, and then leaves both', async () => {
  let onDisk;
  server.routes['POST /notes'] = () => void (onDisk = rows());
  const adding = add('a');
  expect([queued(), rows()]).toEqual([['a'], []]);
  await adding;
  await app.notes.send('a');
  expect([onDisk, queued(), rows(), sent()]).toEqual([['1/ana/a'], [], [], ['ana-token:a']]);
});

test('a failed write takes the item back, restores what it replaced, and sends nothing new', async () => {
  server.network = lostReply;
  await add('a', 'first');
  setDiskFull(true);
  await expect(add('a', 'second')).rejects.toThrow();
  await expect(add('b')).rejects.toThrow();
  expect(queued()).toEqual(['first']);
  expect(sent().filter((note) => note !== 'ana-token:first')).toEqual([]);
});

test.each([
  ['a lost reply', lostReply],
  ["a portal's 200", portalPage(200)],
  ["a portal's 403", portalPage(403)],
  ['a 500', refusal('internal')],
  ['a 429', refusal('too_many_attempts')],
])('%s leaves it queued, and a restart sends it', async (_, misbehaviour) => {
  server.network = misbehaviour;
  await add('a');
  await expect(app.notes.send('a')).rejects.toThrow();
  expect(app.notes.items()).toMatchObject([{ payload: 'a', refusal: null }]);
  server.network = null;
  app = phone.launch();
  expect(queued()).toEqual(['a']);
  await until(() => rows().length === 0);
});

test('retries after 1, 5 and then every 15 minutes', async () => {
  server.routes['POST /notes'] = () => refusal('unavailable');
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const retries = () => timers.mock.calls.filter(([, delay]) => delay >= MINUTE);
  await add('a');
  for (let n = 1; n <= 4; n++) {
    await until(() => retries().length === n);
    if (n < 4) retries().at(-1)[0]();
  }
  expect(retries().map(([, delay]) => delay / MINUTE)).toEqual([1, 5, 15, 15]);
  expect(sent()).toHaveLength(4);
});

test('a refused item keeps its reason until dismissed; neither it nor a stuck one holds up another', async () => {
  const replies = { refused: refusal('cancelled'), stuck: refusal('internal') };
  server.routes['POST /notes'] = ({ body }) => replies[body.payload];
  for (const id of ['refused', 'stuck', 'fine']) await add(id);
  await Promise.all([app.notes.send('refused'), app.notes.send('fine')]);
  app = phone.launch();
  expect(Object.fromEntries(app.notes.items().map(({ id, refusal }) => [id, refusal]))).toEqual({
    refused: 'cancelled',
    stuck: null,
  });
  await app.notes.dismiss(['refused']);
  expect(rows()).toEqual(['1/ana/stuck']);
});

test('an edit made while the earlier text travels is sent too', async () => {
  let answer;
  server.routes['POST /notes'] = () => (answer ? undefined : new Promise((resolve) => (answer = resolve)));
  await add('a', 'first');
  await until(() => answer);
  await add('a', 'second');
  answer();
  await app.notes.send('a');
  expect(sent()).toEqual(['ana-token:first', 'ana-token:second']);
});

test('a reconnection during a request that then fails sends at once, and only once', async () => {
  let fail;
  server.routes['POST /notes'] = () =>
    fail ? refusal('unavailable') : new Promise((resolve) => (fail = resolve));
  await add('a');
  await until(() => fail);
  for (const isOnline of [false, true, false, true]) app.setOnline(isOnline);
  const sending = app.notes.send('a');
  fail(lostReply);
  await expect(sending).rejects.toMatchObject({ reason: 'unavailable' });
  expect(sent()).toHaveLength(2);
});

test('a tab that slept sends the text on disk, not the text that it remembers', async () => {
  server.network = lostReply;
  await add('a', 'first');
  await expect(app.notes.send('a')).rejects.toThrow();
  device.database.run(`UPDATE entries SET value = replace(value, 'first', 'second') WHERE shelf = 'queue'`);
  Object.assign(server, { network: null, requests: [] });
  app.setOnline(true);
  await until(() => rows().length === 0);
  expect(sent()).toEqual(['ana-token:second']);
});

test('a queue outlives sign-out, and only its owner sees or sends it', async () => {
  server.routes['POST /notes'] = () => refusal('unavailable');
  await add('a');
  await expect(app.notes.send('a')).rejects.toThrow();
  app.signOut();
  server.requests = [];
  server.routes['POST /notes'] = () => undefined;
  // An id that is a prefix of the owner's.
  await app.signInAs('an');
  expect(queued()).toEqual([]);
  await app.notes.send('a');
  expect(sent()).toEqual([]);
  app.signOut();
  await app.signInAs('ana');
  await until(() => rows().length === 0);
  expect(sent()).toEqual(['ana-token:a']);
});

test('rows of another format stay untouched', async () => {
  device.database.run(`INSERT INTO entries VALUES ('queue', '2/ana/x', '{"id":"x","kind":"note"}')`);
  app = phone.launch();
  await add('a');
  await app.notes.send('a');
  expect([queued(), rows()]).toEqual([[], ['2/ana/x']]);
});
