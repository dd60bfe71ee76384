import { z } from 'zod';
import { openPostgres } from '../platform/database/postgres';
import type { Database } from '../platform/database/types';
import { createLog } from '../platform/log';
import { DEFAULT_SETTINGS } from '../platform/settings';
import { loadEnvironment, parseSettings, readWith } from './environment';

export const DatabaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be an address that starts with postgres://'),
  TIME_ZONE: readWith(
    `must be a zone such as ${DEFAULT_SETTINGS.timeZone}`,
    (timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
  ).default(DEFAULT_SETTINGS.timeZone),
});

/** Runs a command's work on the production database. It needs only DATABASE_URL, and reads TIME_ZONE. */
export async function withProductionDatabase<Result>(
  work: (production: { db: Database; timeZone: string }) => Promise<Result>,
) {
  const settings = parseSettings(DatabaseSettings, loadEnvironment());
  const db = await openPostgres(settings.DATABASE_URL, 'production', createLog('warn'));
  try {
    return await work({ db, timeZone: settings.TIME_ZONE });
  } finally {
    await db.close();
  }
}
