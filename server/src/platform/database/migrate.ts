import { runner } from 'node-pg-migrate';
import type { ClientBase } from 'pg';
import { paths } from '../../paths';
import { SetupError } from '../errors';
import type { Database, DatabaseMode } from './types';

export async function migrate(client: Pick<ClientBase, 'query'>) {
  await runner({
    dbClient: client as ClientBase,
    dir: paths.migrations,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}

/** Stamps a new database with its mode, and refuses one of the other mode. */
export async function requireMode(db: Database, mode: DatabaseMode) {
  await db.sql('INSERT INTO database_stamp (mode) VALUES ($1) ON CONFLICT DO NOTHING', [mode]);
  const [stamp] = await db.sql<{ mode: DatabaseMode }>('SELECT mode FROM database_stamp');
  if (stamp?.mode === mode) return;
  await db.close();
  throw new SetupError(`This is a ${stamp?.mode} database, and cannot be used as a ${mode} one.`);
}
