import { attendanceRoutes } from '@university-staff/core/attendance';
import { MINUTE } from '@university-staff/core/calendar';
import { courseRoutes } from '@university-staff/core/courses';
import { universityRoutes } from '@university-staff/core/university';
import { lostReply, portalPage, refusal, silence } from '@/testing/fakeServer';
import { setUpPhone, until } from '@/testing/phone';

const phone = setUpPhone();
let app;
let server;

beforeEach(async () => {
  server = phone.server;
  app = phone.launch();
  await app.signInAs('ana');
  await until(() => server.sent('GET /me').length > 0);
});

const signedIn = () => app.useSession.getState().staff?.id;
const terms = () => app.call(courseRoutes.terms);
const expireToken = () =>
  (server.routes['GET /terms'] = ({ token }) => (token === 'renewed' ? [] : refusal('unauthenticated')));
const renewed = { token: 'renewed', refreshToken: 'next' };

test('fills in the path and the query, and attaches the token', async () => {
  server.routes['GET /blocks/a%2Fb/live'] = () => undefined;
  const reply = await app.call(attendanceRoutes.live, { params: { id: 'a/b' }, query: { revision: '3.x' } });
  expect(reply).toBeUndefined();
  expect(server.requests.at(-1)).toMatchObject({
    url: '/blocks/a%2Fb/live?revision=3.x',
    token: 'ana-token',
  });
});

test('gives the bytes of a file, and the reason when it is refused', async () => {
  const register = () => app.call(courseRoutes.registerCsv, { params: { id: 's' }, query: {} });
  server.routes['GET /sections/s/attendance.csv'] = () => (response) => response.end('a,b');
  expect([...(await register())]).toEqual([97, 44, 98]);
  server.routes['GET /sections/s/attendance.csv'] = () => refusal('forbidden');
  await expect(register()).rejects.toMatchObject({ reason: 'forbidden' });
});

test.each([200, 204, 401, 403, 502, 511])("a portal's page with status %i is no answer", async (status) => {
  server.network = portalPage(status);
  await expect(terms()).rejects.toMatchObject({ reason: 'unreachable' });
  expect([signedIn(), app.isOnline()]).toEqual(['ana', false]);
});

test('silence times out, and a probe finds the server again', async () => {
  const { client } = require('./client');
  expect(client.defaults.timeout).toBe(15_000);
  client.defaults.timeout = 50;
  server.network = silence;
  await expect(terms()).rejects.toMatchObject({ reason: 'unreachable' });
  client.defaults.timeout = 15_000;
  expect([signedIn(), app.isOnline()]).toEqual(['ana', false]);
  server.network = null;
  await until(app.isOnline);
  expect(server.sent('GET /health')).not.toEqual([]);
});

test('a request that fails after the connection has returned does not take it away again', async () => {
  let fail;
  server.routes['GET /terms'] = () => new Promise((resolve) => (fail = resolve));
  const outcome = terms().catch(app.reasonOf);
  await until(() => fail);
  app.setOnline(false);
  await app.call(universityRoutes.health);
  fail(lostReply);
  expect([await outcome, app.isOnline()]).toEqual(['unreachable', true]);
});

test('an answer to a request from before a failure starts no new round of requests', async () => {
  let answer;
  server.routes['GET /terms'] = () => new Promise((resolve) => (answer = resolve));
  const earlier = terms();
  await until(() => answer);
  server.routes['GET /health'] = () => lostReply;
  await expect(app.call(universityRoutes.health)).rejects.toMatchObject({ reason: 'unreachable' });
  answer([]);
  expect([await earlier, app.isOnline()]).toEqual([[], false]);
});

test("a newer server's unknown refusal is not taken for a lost connection", async () => {
  server.routes['GET /terms'] = () => (response) =>
    response.writeHead(409).end('{"reason":"new","message":"New"}');
  await expect(terms()).rejects.toMatchObject({ reason: 'internal' });
  expect(app.isOnline()).toBe(true);
});

test('requests refused together share one refresh, whose tokens outlive a restart', async () => {
  expireToken();
  server.routes['POST /auth/refresh'] = () => renewed;
  expect(await Promise.all([terms(), terms(), terms()])).toEqual([[], [], []]);
  app = phone.launch();
  expect(await terms()).toEqual([]);
  expect(server.sent('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['lost', lostReply],
  ["a portal's 401", portalPage(401)],
  ['a 503', refusal('unavailable')],
])('a refresh whose reply is %s keeps the session and its refresh token', async (_, reply) => {
  expireToken();
  server.routes['POST /auth/refresh'] = () => reply;
  await expect(terms()).rejects.toBeInstanceOf(app.ApiError);
  expect(signedIn()).toBe('ana');
  server.routes['POST /auth/refresh'] = () => renewed;
  expect(await terms()).toEqual([]);
  expect(server.sent('POST /auth/refresh').at(-1).body).toEqual({ refreshToken: 'ana-refresh' });
});

test('a refused refresh ends the session, also after a restart', async () => {
  expireToken();
  server.routes['POST /auth/refresh'] = () => refusal('session_expired');
  await expect(terms()).rejects.toMatchObject({ reason: 'session_expired' });
  expect(app.useSession.getState()).toEqual({ staff: null, idKey: null, endedBecause: 'expired' });
  app = phone.launch();
  expect(signedIn()).toBeUndefined();
});

test.each([
  ['answered', [{ id: 'private' }]],
  ['refused', refusal('unauthenticated')],
])('a request that is %s after another person signs in goes no further', async (_, reply) => {
  let answer;
  server.routes['GET /terms'] = () => new Promise((resolve) => (answer = resolve));
  const outcome = terms().catch(app.reasonOf);
  await until(() => answer);
  app.signOut();
  await app.signInAs('ben');
  answer(reply);
  expect(await outcome).toBe('session_expired');
  expect(server.sent('GET /terms').map(({ token }) => token)).toEqual(['ana-token']);
  expect(signedIn()).toBe('ben');
});

test('signing out with an old token still ends the session on the server', async () => {
  server.routes['POST /auth/logout'] = ({ token }) =>
    token === 'renewed' ? undefined : refusal('unauthenticated');
  server.routes['POST /auth/refresh'] = () => renewed;
  app.signOut();
  await until(() => server.sent('POST /auth/logout').length === 2);
  expect(server.sent('POST /auth/logout')[1].token).toBe('renewed');
  expect(signedIn()).toBeUndefined();
});

test("keeps the server's time across a restart, and a slow reply does not spoil it", async () => {
  const now = Date.parse('2027-04-14T13:55:00Z');
  jest.spyOn(Date, 'now').mockReturnValue(now + 10 * MINUTE);
  server.now = () => now;
  await app.call(universityRoutes.health);
  expect(app.serverNow()).toBe(now);
  app.recordServerTime(now - MINUTE, now + 9 * MINUTE, now + 10 * MINUTE);
  await new Promise(setImmediate);
  server.network = lostReply;
  expect(phone.launch().serverNow()).toBe(now);
});
