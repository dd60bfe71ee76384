import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { client, ok } from '../server/src/testing/client';
import { postgresProgram, psql, startCluster } from '../server/src/testing/cluster';
import { outputOf, scratchFolder } from '../server/src/testing/processes';
import { startProgram } from '../server/src/testing/program';

const cluster = await startCluster({ fsync: 'off' });
const folder = scratchFolder('backup');
afterAll(() => cluster.stop().then(folder.remove));

/** Each table's count and digest of rows, and the state of the sequences. */
async function contents(url) {
  const tables = await psql(url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");
  const digests = {
    sequences: await psql(url, 'SELECT sequencename, last_value FROM pg_sequences ORDER BY 1'),
  };
  for (const table of tables.trim().split('\n')) {
    digests[table] = await psql(
      url,
      `SELECT count(*), md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${table} t`,
    );
  }
  return digests;
}

// The sample university fills the most tables.
async function startSample(url) {
  const flags = ['--port', '0', '--api-only', '--at', '2027-04-14T09:55:00-04:00', '--database-url', url];
  const demo = await startProgram(['demo', ...flags]);
  onTestFinished(async () => void (await demo.stop('SIGKILL')));
  return demo;
}

test('a restored backup holds the same rows, and the server carries on from it', async () => {
  const [original, restored] = [
    await cluster.createDatabase('original'),
    await cluster.createDatabase('restored'),
  ];
  const before = await startSample(original);
  const { token } = ok(
    await client(before.url).post('/auth/login', { username: 'teacher', password: 'demo' }),
  );
  const [section] = ok(await client(before.url, token).get('/sections'));
  const reportPath = `/sections/${section.id}/attendance`;
  const report = ok(await client(before.url, token).get(reportPath));
  expect(report.rate).toBeGreaterThan(0);
  await before.stop();

  const file = join(folder.path, 'staff.dump');
  await outputOf(postgresProgram('pg_dump'), ['--format=custom', `--file=${file}`, original]);
  await outputOf(postgresProgram('pg_restore'), [
    '--no-owner',
    '--single-transaction',
    `--dbname=${restored}`,
    file,
  ]);
  expect(await contents(restored)).toEqual(await contents(original));

  const teacher = client((await startSample(restored)).url, token);
  expect(ok(await teacher.get(reportPath))).toEqual(report);
  const incomplete = ok(await teacher.get('/news')).find(({ kind }) => kind === 'attendance_alert');
  expect(ok(await teacher.post(`/blocks/${incomplete.blockId}/close`)).state).toBe('closed');
});
