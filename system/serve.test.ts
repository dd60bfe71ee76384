import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { studentTokens } from '../server/src/features/auth';
import { client, ok, refusal } from '../server/src/testing/client';
import { psql } from '../server/src/testing/cluster';
import { runProgram } from '../server/src/testing/program';
import { passwordOf, prepareDeployment, TODAY } from './support/deployment';

const CENTURY = 100 * 365 * 86_400_000;
const deployment = await prepareDeployment({
  LOG_LEVEL: 'debug',
  TRUST_PROXY: 'loopback',
  CORS_ORIGINS: 'https://app.example.edu',
});
// They start together, so both try to migrate the empty database.
const [first, second] = await Promise.all([deployment.serve(), deployment.serve()]);
await deployment.importTerm();

async function logIn(server, username, password, address = '192.0.2.1') {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify({ username, password }),
  });
  return response.ok ? 'signed in' : refusal({ status: response.status, body: await response.json() });
}

test('a teacher takes and closes a block across two processes, and the logs hold no secret', async () => {
  const teacher = await first.signIn('mvera');
  const sameTeacher = client(second.url, teacher.token);
  const [block] = ok(await sameTeacher.get(`/me/blocks?from=${TODAY}&to=${TODAY}`));
  const { code, revision } = ok(await teacher.post(`/blocks/${block.id}/open`, { mode: 'code' }));

  const live = teacher.get(`/blocks/${block.id}/live?revision=${revision}`);
  const studentToken = studentTokens(deployment.settings.STUDENT_SECRET).sign({ sub: 'E1' }, CENTURY);
  ok(await client(second.url, studentToken).post('/student/check-in', { code: code.code }));
  expect(ok(await live).marks).toMatchObject([{ studentId: 'E1', status: 'present', source: 'code' }]);
  expect(ok(await sameTeacher.post(`/blocks/${block.id}/close`))).toMatchObject({
    state: 'closed',
    counts: { roster: 2, present: 1, absent: 1, justified: 0 },
  });

  await second.anonymous.get('/cas/serviceValidate?service=x&ticket=ST-private');
  await expect.poll(second.output, { timeout: 30_000 }).toContain('/cas/serviceValidate');
  const lines = (first.output() + second.output())
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/student/check-in', status: 200 }));
  const logged = JSON.stringify(lines.map((line) => ({ ...line, time: 0, pid: 0 })));
  const { TOKEN_SECRET, LDAP_BIND_PASSWORD } = deployment.settings;
  const secrets = [teacher.token, studentToken, code.code, 'ST-private', passwordOf('mvera')];
  expect([...secrets, TOKEN_SECRET, LDAP_BIND_PASSWORD].filter((secret) => logged.includes(secret))).toEqual(
    [],
  );
});

test('sign-in tells apart a wrong password, a stranger and a directory that is down', async () => {
  expect(await logIn(first, ' MVera ', passwordOf('mvera'))).toBe('signed in');
  expect(await logIn(first, 'mvera', 'wrong')).toBe('401 bad_credentials');
  expect(await logIn(first, 'mvera', '')).toBe('401 bad_credentials');
  expect(await logIn(first, 'laraya', passwordOf('laraya'))).toBe('403 not_staff');
  await deployment.slapd.whileDown(async () => {
    for (let tries = 0; tries < 11; tries++) {
      expect(await logIn(first, 'mvera', passwordOf('mvera'))).toBe('503 directory_unavailable');
    }
  });
  expect(await logIn(first, 'mvera', passwordOf('mvera'))).toBe('signed in');
});

test('wrong passwords are counted across processes and spellings, by the address that the proxy saw', async () => {
  for (let tries = 0; tries < 10; tries++) await logIn(tries % 2 ? first : second, 'jsoto', 'wrong');
  expect(await logIn(first, 'JSoto ', passwordOf('jsoto'))).toBe('429 too_many_attempts');
  expect(await logIn(first, 'ｊsoto', passwordOf('jsoto'))).toBe('401 bad_credentials');
  expect(await logIn(first, 'jsoto', passwordOf('jsoto'), '192.0.2.2, 192.0.2.1')).toBe(
    '429 too_many_attempts',
  );
  expect(await logIn(first, 'jsoto', passwordOf('jsoto'), '192.0.2.2')).toBe('signed in');
});

test('it serves the pages with safe headers, and lets only the listed origins call it', async () => {
  const allowed = async (origin) =>
    (await fetch(`${first.url}/health`, { headers: { origin } })).headers.get('access-control-allow-origin');
  expect(await allowed('https://app.example.edu')).toBe('https://app.example.edu');
  expect(await allowed('https://other.example.edu')).toBeNull();
  for (const path of ['/app/', '/console/']) {
    const page = await first.anonymous.get(path);
    expect(page.text).toContain('<script');
    expect(page.headers.get('content-security-policy')).toContain("script-src 'self'");
  }
});

test('it has no demo route or account, and loads none of the demo', async () => {
  const coverage = join(deployment.cwd, 'coverage');
  const server = await deployment.serve({ NODE_V8_COVERAGE: coverage });
  expect(refusal(await server.anonymous.get('/demo/'))).toBe('404 not_found');
  expect(refusal(await server.anonymous.put('/demo/clock', { now: '2030-01-01T00:00:00Z' }))).toBe(
    '404 not_found',
  );
  const demoAdmin = { username: 'admin', password: 'demo' };
  expect(refusal(await server.anonymous.post('/admin/login', demoAdmin))).toBe('401 bad_credentials');
  await server.stop();

  // The bundler heads each part of a file with the name of its source.
  const loaded = readdirSync(coverage)
    .flatMap((file) => JSON.parse(readFileSync(join(coverage, file), 'utf8')).result)
    .filter(({ url }) => url.includes('/server/dist/'))
    .flatMap(({ url }) => readFileSync(new URL(url), 'utf8').match(/(?<=^\/\/ )server\/src\/.*/gm) ?? []);
  expect(loaded).toContain('server/src/production/serve.ts');
  expect(loaded.filter((source) => /^server\/src\/demo\/|embedded/.test(source))).toEqual([]);
});

test('on SIGTERM it answers the request under way, and ends with status 0', async () => {
  const server = await deployment.serve();
  let signIn;
  await deployment.slapd.whileFrozen(async () => {
    signIn = logIn(server, 'mvera', passwordOf('mvera'), '192.0.2.9');
    // An attempt is on record while the directory is being asked.
    await server.until(async () =>
      (await psql(deployment.settings.DATABASE_URL, 'TABLE failed_attempts')).includes('192.0.2.9'),
    );
    server.child.kill('SIGTERM');
    await server.until(() => server.output().includes('Stopping'));
  });
  expect(await signIn).toBe('signed in');
  expect(await server.ended).toBe(0);
});

test('it refuses to start in plain words', async () => {
  const start = (settings) => runProgram(['serve'], { env: { ...deployment.settings, ...settings } });
  const refused = (pattern) => ({ code: 1, output: expect.stringMatching(pattern) });
  expect(await start({ TOKEN_SECRET: 'short', LDAP_URL: '' })).toEqual(
    refused(/^Correct .*\n {2}TOKEN_SECRET is weak.*\n {2}LDAP_URL is missing\n$/),
  );
  for (const [suffix, cause] of [
    ['2', 'database "staff2" does not exist'],
    ['?sslmode=verify-full', 'The server does not support SSL connections'],
    ['?sslrootcert=/missing.pem', "ENOENT: .*'/missing.pem'"],
  ]) {
    expect(await start({ DATABASE_URL: deployment.settings.DATABASE_URL + suffix })).toEqual(
      refused(new RegExp(`^Cannot use the database: ${cause}\n$`)),
    );
  }
  expect(await start({ PORT: String(first.port) })).toEqual(refused(/^Cannot listen on .*\n$/));
  expect(
    await runProgram(['demo', '--port', '0', '--database-url', deployment.settings.DATABASE_URL]),
  ).toEqual(refused(/This is a production database/));
});
