import { expect, test } from 'vitest';
import { client, ok, refusal } from '../server/src/testing/client';
import { startProcess } from '../server/src/testing/processes';
import { PROGRAM, runProgram } from '../server/src/testing/program';
import { prepareDeployment } from './support/deployment';

const PASSWORD = 'correct horse battery';
const deployment = await prepareDeployment();
const server = await deployment.serve();
const env = { DATABASE_URL: deployment.settings.DATABASE_URL };

const admin = (command, input = '') => runProgram(['admin', ...command.split(' ')], { env, input });
const logIn = (username, password) => server.anonymous.post('/admin/login', { username, password });

test('an account is added, reset and removed, and each change ends its sessions', async () => {
  expect(await admin('add Rosa', `${PASSWORD}\r\n`)).toEqual({ code: 0, output: 'Added rosa (content).\n' });
  const before = client(server.url, ok(await logIn('rosa', PASSWORD)).token);
  ok(await before.get('/admin/events'));
  expect(refusal(await before.get('/admin/holidays'))).toBe('403 forbidden');
  expect(await admin('add rosa', 'another long password')).toEqual({
    code: 1,
    output: expect.stringContaining('already exists'),
  });

  expect((await admin('reset rosa --role registrar', 'another long password')).code).toBe(0);
  expect(await admin('list')).toEqual({ code: 0, output: 'rosa\tregistrar\n' });
  expect(refusal(await before.get('/admin/events'))).toBe('401 unauthenticated');
  expect(refusal(await logIn('rosa', PASSWORD))).toBe('401 bad_credentials');
  const after = client(server.url, ok(await logIn('rosa', 'another long password')).token);
  ok(await after.get('/admin/holidays'));

  expect((await admin('remove rosa')).code).toBe(0);
  expect(refusal(await after.get('/admin/events'))).toBe('401 unauthenticated');
});

test.each([
  ['add tito', '', 'No password was given'],
  ['add tito', 'eleven char\n', 'at least 12 characters'],
  ['add tito', `${'ñ'.repeat(37)}\n`, 'longer than 72 bytes'],
  ['add tito --role owner', PASSWORD, 'Allowed choices are content, registrar'],
  ['add tito password-as-argument', PASSWORD, 'too many arguments'],
  ['reset tito', PASSWORD, 'There is no account named tito'],
])('admin %s with the input %j is refused', async (command, input, words) => {
  expect(await admin(command, input)).toEqual({ code: 1, output: expect.stringContaining(words) });
});

test('a password of 72 bytes does not also accept longer ones', async () => {
  const longest = 'ñ'.repeat(36);
  await admin('add ursula', longest);
  expect(ok(await logIn('ursula', longest)).role).toBe('content');
  expect(refusal(await logIn('ursula', `${longest}!`))).toBe('401 bad_credentials');
});

test('on a terminal the password is asked for twice and never shown', async () => {
  // `script` gives the program a terminal.
  const command = `"${process.execPath}" "${PROGRAM}" admin add vera`;
  const terminal = startProcess('script', ['--quiet', '--return', '--command', command, '/dev/null'], {
    cwd: deployment.cwd,
    env: { PATH: process.env.PATH },
  });
  for (const prompt of ['Password: ', 'Again: ']) {
    await terminal.until(() => terminal.output().includes(prompt));
    terminal.child.stdin.write(`${PASSWORD}\r`);
  }
  expect(await terminal.ended).toBe(0);
  expect(terminal.output()).not.toContain(PASSWORD);
  expect(ok(await logIn('vera', PASSWORD)).role).toBe('content');
});
