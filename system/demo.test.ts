import { afterAll, expect, onTestFinished, test } from 'vitest';
import { client, ok, refusal } from '../server/src/testing/client';
import { startCluster } from '../server/src/testing/cluster';
import { scratchFolder } from '../server/src/testing/processes';
import { productionEnvironment } from '../server/src/testing/production';
import { runProgram, startProgram } from '../server/src/testing/program';

const DEMO = ['demo', '--port', '0', '--api-only'];
const START = '2027-04-14T09:55:00-04:00';

function newFolder() {
  const { path, remove } = scratchFolder('demo');
  afterAll(remove);
  return path;
}
const [sampleData, emptyData, lanData] = [newFolder(), newFolder(), newFolder()];

async function startDemo(...flags) {
  const demo = await startProgram([...DEMO, ...flags]);
  onTestFinished(async () => void (await demo.stop('SIGKILL')));
  const anonymous = client(demo.url);
  const logIn = (username, password = 'demo') => anonymous.post('/auth/login', { username, password });
  return { ...demo, anonymous, logIn };
}

const refused = (words) => ({ code: 1, output: expect.stringContaining(words) });
const todaysBlocks = async (who) => ok(await who.get('/me/blocks?from=2027-04-14&to=2027-04-14'));

test('after a kill, a restart has the same marks, sessions and content, and resumes the clock', async () => {
  const first = await startDemo('--data', sampleData, '--at', START);
  const { token } = ok(await first.logIn('teacher'));
  const [, block] = await todaysBlocks(client(first.url, token));
  const { code } = ok(await client(first.url, token).post(`/blocks/${block.id}/code`));
  ok(await first.anonymous.post('/demo/check-in/one', { code, student: 'student' }));
  ok(await first.anonymous.put('/demo/clock', { now: '2027-04-15T12:00:00Z' }));
  const read = ({ url }) =>
    Promise.all(
      [`/blocks/${block.id}`, '/news', '/links'].map(async (path) =>
        JSON.stringify(ok(await client(url, token).get(path))).replaceAll(url, ''),
      ),
    );
  const before = await read(first);
  expect(JSON.parse(before[0])).toMatchObject({ state: 'incomplete', counts: { present: 1 } });
  await first.stop('SIGKILL');

  const second = await startDemo('--data', sampleData);
  expect(await read(second)).toEqual(before);
  expect(ok(await second.anonymous.get('/demo/state')).now).toMatch(/^2027-04-15T12:/);
});

test('a second demo on the same data is refused, and the first carries on', async () => {
  const first = await startDemo('--data', emptyData, '--empty');
  expect(await runProgram([...DEMO, '--data', `${emptyData}/.`])).toEqual(refused('Another demo is using'));
  const admin = { username: 'admin', password: 'demo' };
  expect(ok(await first.anonymous.post('/admin/login', admin)).role).toBe('registrar');
  expect(refusal(await first.logIn('teacher'))).toBe('401 bad_credentials');
  expect(await first.stop()).toBe(0);
});

test('a demo database and a production one each refuse the other mode', async () => {
  const cluster = await startCluster({ fsync: 'off' });
  onTestFinished(cluster.stop);
  const [demoUrl, productionUrl] = [await cluster.createDatabase('a'), await cluster.createDatabase('b')];
  await (await startDemo('--database-url', demoUrl, '--empty')).stop();
  const production = (args, DATABASE_URL) =>
    runProgram(args, { env: productionEnvironment({ DATABASE_URL }) });
  expect((await production(['admin', 'list'], productionUrl)).code).toBe(0);

  for (const args of [['serve'], ['admin', 'list']])
    expect(await production(args, demoUrl)).toEqual(refused('This is a demo database'));
  expect(await runProgram([...DEMO, '--database-url', productionUrl])).toEqual(
    refused('This is a production database'),
  );
});

test("--lan's password replaces the usual one and guards /demo/, and the stand-ins still work", async () => {
  const demo = await startDemo('--data', lanData, '--at', START, '--lan');
  const password = await demo.until(() => /the password (\w{12})\n/.exec(demo.output())?.[1]);
  expect(refusal(await demo.logIn('teacher'))).toBe('401 bad_credentials');
  const usualAdmin = { username: 'admin', password: 'demo' };
  expect(refusal(await demo.anonymous.post('/admin/login', usualAdmin))).toBe('401 bad_credentials');
  const { token } = ok(await demo.logIn('teacher', password));
  const teacher = client(demo.url, token);

  for (const who of [demo.anonymous, client(demo.url, 'demo'), teacher]) {
    const replies = await Promise.all([
      ...['/demo/', '/demo/state', '/demo/portal/news/N-1'].map(who.get),
      ...['/demo/clock', '/demo/wall-clock', '/demo/behaviour/push'].map((path) => who.put(path, {})),
      ...['/demo/check-in/one', '/demo/check-in/many', '/demo/push'].map((path) => who.post(path, {})),
    ]);
    expect(replies.map(refusal)).toEqual(Array(9).fill('401 unauthenticated'));
  }
  const asBrowser = { headers: { authorization: `Basic ${btoa(`anyone:${password}`)}` } };
  expect(await (await fetch(`${demo.url}/demo/`, asBrowser)).text()).toContain('Outside world');

  const alert = { id: crypto.randomUUID(), category: 'other', title: 'Hola', body: 'Prueba' };
  expect(ok(await teacher.post('/alerts', { ...alert, sectionIds: ['MAT235-1'] })).delivered).toBe(25);
  const { push } = ok(await client(demo.url, password).get('/demo/state'));
  expect(push.received).toMatchObject([{ title: 'Hola' }]);
});
