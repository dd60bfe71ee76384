import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import type { Logger } from 'pino';
import { PrismaClient } from '../../generated/prisma/client';
import { Refusal, SetupError } from '../errors';
import { migrate, requireMode } from './migrate';
import { parsers } from './parsers';
import { URGENT_CONNECTIONS, type Database, type DatabaseMode, type Prepared, type Sql } from './types';

const types: pg.CustomTypesConfig = {
  getTypeParser: (id) => parsers[id] ?? pg.types.getTypeParser(id),
};

const sqlOn =
  (client: pg.Pool | pg.PoolClient): Sql =>
  async (statement, values = []) => {
    const { name, text, timeout }: Partial<Prepared> =
      typeof statement === 'string' ? { text: statement } : statement;
    const query = { name, text, values: [...values], types, query_timeout: timeout };
    return (await client.query(query)).rows;
  };

const CONNECTIONS = 10;
const CONNECT_TIMEOUT = 5000;
const MAX_WAITING = 2000;

/** Past this many calls waiting for a connection, a quick refusal serves callers better than a place in line. */
function unlessOverloaded(pool: pg.Pool) {
  if (pool.waitingCount >= MAX_WAITING) throw new Refusal('unavailable');
  return pool;
}

async function withClient<Result>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<Result>) {
  const client = await unlessOverloaded(pool).connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

// On a database set to a local zone, Prisma's adapter would store instants hours off. These are not sent as
// start-up options, which `options` in the URL would replace and a pooler may refuse.
const SESSION_SETTINGS = {
  text: "SET timezone = 'UTC'; SET datestyle = 'ISO'; SET jit = off",
  query_timeout: CONNECT_TIMEOUT,
};

async function prepareConnection(client: pg.ClientBase) {
  // A connection that breaks emits an error, which would end the process if nothing listened.
  await client.on('error', () => undefined).query(SESSION_SETTINGS);
}

function createPool(url: string, max: number, log: Logger) {
  const pool = new pg.Pool({
    max,
    connectionString: url,
    onConnect: prepareConnection,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
  });
  pool.on('error', (error) => log.warn({ cause: error.message }, 'Lost a database connection'));
  return pool;
}

const INSUFFICIENT_PRIVILEGE = '42501';

/** What the operator can cure, which is all that stops the first connection, is told without a stack trace. */
async function connectAndMigrate(pool: pg.Pool) {
  let isConnected = false;
  try {
    await withClient(pool, (client) => {
      isConnected = true;
      return migrate(client);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const isCurable = !isConnected || code === INSUFFICIENT_PRIVILEGE;
    throw isCurable ? new SetupError(`Cannot use the database: ${message || code}`) : error;
  }
}

export async function openPostgres(url: string, mode: DatabaseMode, log: Logger): Promise<Database> {
  const pool = createPool(url, CONNECTIONS - URGENT_CONNECTIONS, log);
  const urgentPool = createPool(url, URGENT_CONNECTIONS, log);
  const prisma = new PrismaClient({ adapter: new PrismaPg(pool) });
  const db: Database = {
    prisma,
    sql: async (...call) => sqlOn(unlessOverloaded(pool))(...call),
    urgentSql: sqlOn(urgentPool),
    transaction: (work) =>
      withClient(pool, async (client) => {
        await client.query('BEGIN');
        try {
          const result = await work(sqlOn(client));
          await client.query('COMMIT');
          return result;
        } catch (error) {
          // If the connection is gone, so is the transaction, and the first error says why.
          await client.query('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    async close() {
      await prisma.$disconnect();
      await Promise.all([pool.end(), urgentPool.end()]);
    },
  };
  await connectAndMigrate(pool);
  await requireMode(db, mode);
  return db;
}
