import { existsSync } from 'node:fs';
import { z } from 'zod';
import { SetupError } from '../platform/errors';

export type Environment = Record<string, string | undefined>;

/** The process's environment, over the `.env` file of the current folder. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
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

export const urlOf = (...schemes: string[]) =>
  z
    .string()
    .refine((text) => URL.canParse(text) && schemes.some((scheme) => text.startsWith(`${scheme}://`)), {
      error: `must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    });
