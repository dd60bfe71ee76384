import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll } from 'vitest';
import { startDemo } from '../demo/startDemo';
import { studentTokens } from '../features/auth';
import { createLog } from '../platform/log';
import { client, ok } from './client';

/** With TEST_DATABASE_URL set, the tests run on that PostgreSQL, each file in a database of its own. */
export const postgresUrl = process.env.TEST_DATABASE_URL;
export const STUDENT_SECRET = 'tests-only-0123456789abcdef0123456789abcdef';

async function administer(statement) {
  const connection = new pg.Client(postgresUrl);
  await connection.connect();
  await connection.query(statement).finally(() => connection.end());
}

/** An empty PostgreSQL database, dropped after the file's tests. Call it at a file's top level. */
async function scratchDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  // A university's database is often set to its own zone, and its address may hold options. Neither may matter.
  await administer(`ALTER DATABASE ${name} SET timezone = 'America/Santiago'`);
  afterAll(() => administer(`DROP DATABASE ${name} WITH (FORCE)`));
  return Object.assign(new URL(postgresUrl), { pathname: name, search: 'options=-c%20search_path%3Dpublic' })
    .href;
}

export const studentToken = (studentId) => studentTokens(STUDENT_SECRET).sign({ sub: studentId }, 3_600_000);

/** An empty demo on loopback, stopped after the file's tests. Call it at a file's top level. */
export async function startTestServer(options = {}) {
  const databaseUrl = options.databaseUrl ?? (postgresUrl && (await scratchDatabase()));
  const demo = await startDemo(
    { port: 0, empty: true, apiOnly: true, studentSecret: STUDENT_SECRET, ...options, databaseUrl },
    createLog('error'),
  );
  afterAll(() => demo.stop());
  const anonymous = client(demo.url);
  const tokenFrom = async (path, username) =>
    client(demo.url, ok(await anonymous.post(path, { username, password: demo.password })).token);
  return {
    ...demo,
    databaseUrl,
    anonymous,
    admin: await tokenFrom('/admin/login', 'admin'),
    signIn: (username) => tokenFrom('/auth/login', username),
    student: (studentId) => client(demo.url, studentToken(studentId)),
    /** Moves the clock to an instant, given as text or milliseconds, and runs the work then due. */
    async moveTo(instant) {
      demo.clock.set(new Date(instant).getTime());
      await demo.runDueWork();
    },
  };
}
