import { set, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { fromWallClock } from '../platform/clock';
import { currentLanguage, i18nProviders } from '../locales';

const INSTANT_FIELDS = ['start', 'end', 'publishedAt'];
const RULES: Record<string, string> = {
  'Must not be before the start': 'order',
  'Must start with http:// or https://': 'url',
  'An authenticated link cannot have a ticket parameter of its own': 'ticket',
};

/** A form's values as the server takes them: empty fields left out, and date-times as instants. */
export const toBody = (values: FieldValues, timeZone: string) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => (value ?? '') !== '')
      .map(([field, value]) => [
        field,
        INSTANT_FIELDS.includes(field) ? fromWallClock(value, timeZone) : value,
      ]),
  );

function wordingOf(issue: z.core.$ZodIssue) {
  if (issue.code !== 'custom' && String(issue.input ?? '').trim() === '') return 'ra.validation.required';
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'rules.whole';
  if (issue.code === 'too_big')
    return {
      message: `rules.${issue.origin === 'string' ? 'long' : 'max'}`,
      args: { limit: String(issue.maximum) },
    };
  if (issue.code === 'too_small') return { message: 'rules.min', args: { limit: String(issue.minimum) } };
  return `rules.${RULES[issue.message] ?? 'invalid'}`;
}

/** The fields that the server names in a refusal, as in `url: …; title: …`, each with its reason. */
export function refusedFields(message: string) {
  const errors = {};
  for (const [, path = '', reason = ''] of message.matchAll(/(?:^|; )([\w.]+): ([^;]+)/g)) {
    const origins = /listed origin \((.*)\)$/.exec(reason)?.[1];
    const rule = origins ? (origins.includes('://') ? 'origin' : 'noOrigin') : (RULES[reason] ?? 'refused');
    // react-admin takes a save's errors only as finished text.
    set(errors, path, i18nProviders[currentLanguage()].translate(`rules.${rule}`, { origins, reason }));
  }
  return errors;
}

export function errorsOf(schema: z.ZodType, body: FieldValues) {
  const errors = {};
  const issues = schema.safeParse(body, { reportInput: true }).error?.issues ?? [];
  for (const issue of issues.toReversed()) set(errors, issue.path.join('.'), wordingOf(issue));
  return errors;
}
