import type { PrismaClient } from '../../generated/prisma/client';

/** A statement that PostgreSQL plans once for each connection. */
export interface Prepared {
  name: string;
  text: string;
  /** Milliseconds after which the connection is given up as dead. */
  timeout?: number;
}

/** Runs one statement. Dates come back as YYYY-MM-DD, instants as RFC 3339 in UTC, bigints as numbers. */
export type Sql = <Row = never>(statement: string | Prepared, values?: readonly unknown[]) => Promise<Row[]>;

export interface Database {
  /** For ordinary records. */
  prisma: PrismaClient;
  /** For set-based work. */
  sql: Sql;
  /** On connections kept for it, so that it waits behind no other work. */
  urgentSql: Sql;
  /** Inside, use only the given `sql`: on the embedded database anything else waits for the commit. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const URGENT_CONNECTIONS = 2;

export type DatabaseMode = 'demo' | 'production';
