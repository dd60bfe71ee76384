import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { create } from 'axios';
import { studentTokens } from '../../../server/src/features/auth/students';

const STUDENT_SECRET = 'phone-tests-only-0123456789abcdef0123456789';

/** Node's own client, since jest-expo replaces the global fetch. */
function api(url, token?) {
  const client = create({ baseURL: url, headers: token && { authorization: `Bearer ${token}` } });
  client.interceptors.response.use(({ data }) => data);
  return client;
}

/** Runs the real demo server from source, five minutes into a class of the sample's merged course. */
export async function startDemo() {
  const data = mkdtempSync(join(tmpdir(), 'university-staff-app-'));
  const flags = ['--port', '0', '--api-only', '--data', data, '--at', '2027-04-14T09:55:00-04:00'];
  flags.push('--student-secret', STUDENT_SECRET);
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', 'demo', ...flags], {
    cwd: join(__dirname, '../../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) =>
      String(text)
        .match(/http:\/\/127\.0\.0\.1:\d+/)
        ?.forEach(resolve),
    );
    exited.then(() => reject(new Error('The demo did not start')));
  });
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    rmSync(data, { recursive: true, force: true });
  }
  const anonymous = api(url);
  const { token } = await anonymous.post('/auth/login', { username: 'teacher', password: 'demo' });
  const teacher = api(url, token);
  return {
    url,
    stop,
    teacher,
    async todaysBlock(blockNo) {
      const blocks = await teacher.get('/me/blocks?from=2027-04-14&to=2027-04-14');
      return teacher.get(`/blocks/${blocks.find((block) => block.blockNo === blockNo).id}`);
    },
    checkIn: (studentId, code) =>
      api(url, studentTokens(STUDENT_SECRET).sign({ sub: studentId }, 3_600_000)).post('/student/check-in', {
        code,
      }),
  };
}
