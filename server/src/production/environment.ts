import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { SetupError } from '../platform/errors';

export type Environment = Record<string, string | undefined>;

/** The process's environment, over the `.env` file of the current folder. */
export function loadEnvironment(): Environment {
  try {
    if (existsSync('.env')) process.loadEnvFile('.env');
  } catch {
    // Node reports every cause as a missing file.
    throw new SetupError(`Cannot read ${resolve('.env')}: it must be a file that this user may read.`);
  }
  return process.env;
}

/** Checks the settings, and names every wrong one at once. It never repeats a value, which may be secret. */
export function parseSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], code, message }) => {
    const isMissing = code !== 'custom' && !(String(name) in given);
    return `  ${String(name)} ${isMissing ? 'is missing' : message}`;
  });
  throw new SetupError(
    ['Correct these settings, in the environment or in .env:', ...new Set(problems)].join('\n'),
  );
}

/** A setting that `read` makes into a value. It is wrong if `read` throws or gives nothing. */
export const readWith = <Value>(message: string, read: (text: string) => Value | undefined) =>
  z.string().transform((text, context) => {
    try {
      const value = read(text);
      if (value !== undefined) return value;
    } catch {
      // Reported below, in words that do not repeat the value.
    }
    context.addIssue(message);
    return z.NEVER;
  });
