import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect } from 'vitest';
import { client, ok } from '../../server/src/testing/client';
import { psql, startCluster } from '../../server/src/testing/cluster';
import { scratchFolder } from '../../server/src/testing/processes';
import { productionEnvironment } from '../../server/src/testing/production';
import { runProgram, startProgram } from '../../server/src/testing/program';
import { PEOPLE, READER, startSlapd } from './slapd';

/** A Monday. Every process starts five minutes into its first block. */
export const TODAY = '2027-03-15';
export const passwordOf = (username: string) => `la clave de ${username}`;

const TERM = {
  terms: `id,name,start,end\n2027-1,Otoño 2027,${TODAY},2027-07-10`,
  staff: `id,username,name,staff_number,unit,role,card_valid_until
F1,mvera,Marta Vera,1001,Física,academic,2030-12-31
F2,jsoto,Juan Soto,1002,Física,academic,2030-12-31`,
  students: 'id,family_names,given_names\nE1,Araya,Luz\nE2,Bravo,Iván',
  sections: 'id,term,code,name,section\nFIS101-1,2027-1,FIS101,Mecánica,1',
  teaching: 'section_id,staff_id\nFIS101-1,F1',
  schedule: 'section_id,day,block_no,room\nFIS101-1,Monday,1,F-10',
  enrolments: 'section_id,student_id\nFIS101-1,E1\nFIS101-1,E2',
};

/**
 * What docs/deploying.md starts from: an empty database owned by a plain role, a directory behind TLS, and a
 * folder with `.env` and a term's files. It all goes when the file's tests end.
 */
export async function prepareDeployment(moreSettings = {}) {
  const cluster = await startCluster({ fsync: 'off' });
  afterAll(cluster.stop);
  await psql(cluster.url, 'CREATE ROLE staff LOGIN');
  await psql(cluster.url, 'CREATE DATABASE staff OWNER staff');
  const slapd = await startSlapd(
    ['mvera', 'jsoto', 'laraya'].map((uid) => ({ uid, userPassword: passwordOf(uid) })),
  );

  const settings = productionEnvironment({
    DATABASE_URL: `postgres://staff@127.0.0.1:${cluster.port}/staff`,
    LDAP_URL: slapd.tlsUrl,
    LDAP_CA_FILE: slapd.certificate,
    LDAP_BASE_DN: PEOPLE,
    LDAP_BIND_DN: READER.dn,
    LDAP_BIND_PASSWORD: READER.password,
    LDAP_TIMEOUT_MS: '30000',
    ...moreSettings,
  });
  const { path: cwd, remove } = scratchFolder('deployment');
  afterAll(remove);
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`);
  writeFileSync(join(cwd, '.env'), lines.join(''));
  mkdirSync(join(cwd, 'term'));
  for (const [kind, rows] of Object.entries(TERM)) writeFileSync(join(cwd, 'term', `${kind}.csv`), rows);

  const clock = {
    NODE_OPTIONS: `--import=${new URL('shiftClock.mjs', import.meta.url)}`,
    CLOCK_SHIFT: String(Date.parse(`${TODAY}T08:20:00-03:00`) - Date.now()),
  };
  const servers = [];
  afterAll(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));
  const run = (args: string[], input?: string) => runProgram(args, { cwd, env: clock, input });

  return {
    ...{ settings, slapd, cwd, run },
    async importTerm() {
      const { code, output } = await run(['import', 'term']);
      expect(code, output).toBe(0);
    },
    async serve(env = {}) {
      const server = await startProgram(['serve'], { cwd, env: { ...clock, ...env } });
      servers.push(server);
      const anonymous = client(server.url);
      const signIn = async (path: string, username: string) =>
        client(
          server.url,
          ok(await anonymous.post(path, { username, password: passwordOf(username) })).token,
        );
      return {
        ...server,
        anonymous,
        signIn: (username: string) => signIn('/auth/login', username),
        signInAdmin: (username: string) => signIn('/admin/login', username),
      };
    },
  };
}
