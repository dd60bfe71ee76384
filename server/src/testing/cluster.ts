import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { freePort, outputOf, runProcess, scratchFolder, startProcess } from './processes';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** One of PostgreSQL's programs. Debian keeps the server's off the PATH. */
export function postgresProgram(name: string) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const debian = versions
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    .find((folder) => existsSync(join(folder, 'initdb')));
  return join(process.env.POSTGRES_BIN ?? debian ?? '', name);
}

/** What a statement gives, a row to a line. */
export const psql = (url: string, statement: string) =>
  outputOf(postgresProgram('psql'), [
    '--no-psqlrc',
    '--no-align',
    '--tuples-only',
    '--command',
    statement,
    url,
  ]);

/** PostgreSQL refuses to run as root. */
function serverAccount() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A private PostgreSQL on a free loopback port, with its default durability unless `settings` differ. */
export async function startCluster(settings: Record<string, string | number> = {}) {
  const folder = scratchFolder('postgres');
  const account = serverAccount();
  if (account) chownSync(folder.path, account.uid, account.gid);
  // Unlike SIGKILL, SIGQUIT also ends the backends at once.
  const options = { ...account, cwd: folder.path, killSignal: 'SIGQUIT' } as const;
  const data = ['--pgdata', 'data', '--username', 'postgres', '--auth', 'trust'];
  await outputOf(
    postgresProgram('initdb'),
    [...data, '--encoding', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );

  const port = await freePort();
  const urlOf = (database: string) => `postgres://postgres@127.0.0.1:${port}/${database}`;
  const url = urlOf('postgres');
  const flags = Object.entries({
    ...settings,
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
  });

  async function launch() {
    const args = ['-D', 'data', ...flags.map(([name, value]) => `--${name}=${value}`)];
    const started = startProcess(postgresProgram('postgres'), args, options);
    await started.until(
      async () => (await runProcess(postgresProgram('pg_isready'), ['-d', url])).code === 0,
    );
    return started;
  }

  let server = await launch();
  return {
    /** Its `postgres` database, as the superuser. */
    url,
    port,
    async createDatabase(name: string) {
      await psql(url, `CREATE DATABASE ${name}`);
      return urlOf(name);
    },
    /** Ends it with no checkpoint and no flush, so that the next start recovers from the log. */
    crash: () => server.stop('SIGQUIT'),
    /** Starts it again on the same port and data. If it is still running, it first stops cleanly. */
    async restart() {
      await server.stop('SIGINT');
      server = await launch();
    },
    /** Ends it and removes its data. */
    async stop() {
      await server.stop('SIGQUIT');
      folder.remove();
    },
  };
}
