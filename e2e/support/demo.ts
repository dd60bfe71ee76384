import { studentTokens } from '../../server/src/features/auth/students';
import { startProgram } from '../../server/src/testing/program';

/** Where every demo's clock starts: a Wednesday, five minutes into the second block. */
export const START = '2027-04-14T09:55:00-04:00';
export const PASSWORD = 'demo';
const STUDENT_SECRET = 'browser-tests-only-0123456789abcdef0123456789';

/** Calls the API with one token. Each call gives the reply's body, and throws on a refusal. */
function api(url: string, token?: string) {
  const call = (method: string) => async (path: string, body?: unknown) => {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(!isForm && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
}

export async function launchDemo(data: string, flags: string[] = []) {
  const settings = ['--port', '0', '--data', data, '--at', START, '--student-secret', STUDENT_SECRET];
  const { url, stop, output } = await startProgram(['demo', ...settings, ...flags]);
  const anonymous = api(url);
  const signedIn = async (path: string, username: string) =>
    api(url, (await anonymous.post(path, { username, password: PASSWORD })).token);
  return {
    url,
    stop,
    output,
    anonymous,
    /** The API as a member of staff. */
    as: (username: string) => signedIn('/auth/login', username),
    asAdmin: () => signedIn('/admin/login', 'admin'),
    /** Submits a code as the students' app would. A refusal throws, with its status and reason. */
    checkIn(studentId: string, code: string, deviceId?: string) {
      const token = studentTokens(STUDENT_SECRET).sign({ sub: studentId }, 3_600_000);
      return api(url, token).post('/student/check-in', { code, deviceId });
    },
    /** Sets the server's clock, and runs the work then due. */
    moveClock: (now: string | number) => anonymous.put('/demo/clock', { now: new Date(now).toISOString() }),
  };
}

export type Demo = Awaited<ReturnType<typeof launchDemo>>;
