import type { Logger } from 'pino';
import { z } from 'zod';
import { isOutage } from '../platform/database/outages';
import { openPostgres } from '../platform/database/postgres';
import type { Database } from '../platform/database/types';
import { SetupError } from '../platform/errors';
import { createLog } from '../platform/log';
import { DEFAULT_SETTINGS } from '../platform/settings';
import { loadEnvironment, parseSettings, readWith } from './environment';

// A refused sign-in, a database that does not exist, and missing rights.
const ACCESS_ERRORS = /^(28|3D|42501)/;

export const DatabaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be an address that starts with postgres://'),
  TIME_ZONE: readWith(
    `must be a zone such as ${DEFAULT_SETTINGS.timeZone}`,
    (timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
  ).default(DEFAULT_SETTINGS.timeZone),
});

/** Connects and migrates. What the operator can cure is told without a stack trace. */
export async function openProductionDatabase(url: string, log: Logger) {
  try {
    return await openPostgres(url, 'production', log);
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const isCurable = isOutage(error) || ACCESS_ERRORS.test(code) || code === 'ERR_INVALID_URL';
    throw isCurable ? new SetupError(`Cannot use the database at DATABASE_URL: ${message || code}`) : error;
  }
}

/** Runs a command's work on the production database. It needs only DATABASE_URL, and reads TIME_ZONE. */
export async function withProductionDatabase<Result>(
  work: (production: { db: Database; timeZone: string; log: Logger }) => Promise<Result>,
) {
  const settings = parseSettings(DatabaseSettings, loadEnvironment());
  const log = createLog('warn');
  const db = await openProductionDatabase(settings.DATABASE_URL, log);
  try {
    return await work({ db, timeZone: settings.TIME_ZONE, log });
  } finally {
    await db.close();
  }
}
