import { z } from 'zod';
import { Credentials } from '../auth';
import { IdParams, route, text } from '../contract';

export const AdminRole = z.enum(['content', 'registrar']);
export type AdminRole = z.infer<typeof AdminRole>;

export const adminRoutes = {
  login: route({
    method: 'post',
    path: '/admin/login',
    access: 'public',
    summary: 'Sign in to the back office',
    body: Credentials,
    reply: z.object({ token: z.string(), role: AdminRole }),
    refusals: ['bad_credentials', 'too_many_attempts'],
  }),
};

const ListQuery = z.object({
  search: text(200)
    .default('')
    .describe('Words that a record must all hold, whatever their case and accents'),
  offset: z.coerce.number<number>().int().min(0).max(1_000_000).default(0),
  limit: z.coerce.number<number>().int().min(1).max(1000).optional().describe('Default: all'),
});
export type ListQuery = z.output<typeof ListQuery>;

/** The five routes by which the back office keeps one kind of record. */
export function resourceRoutes<Input extends z.ZodType, Stored extends z.ZodType>(
  name: string,
  { input, stored, access = 'admin' }: { input: Input; stored: Stored; access?: 'admin' | 'registrar' },
) {
  const all = { path: `/admin/${name}`, access };
  const one = { path: `/admin/${name}/:id`, access, params: IdParams };
  const write = { body: input, reply: stored, refusals: ['already_exists'] as const };
  return {
    list: route({ ...all, method: 'get', summary: `List ${name}`, query: ListQuery, reply: z.array(stored) }),
    create: route({ ...all, ...write, method: 'post', summary: `Add to ${name}` }),
    read: route({ ...one, method: 'get', summary: `Read one of ${name}`, reply: stored }),
    update: route({ ...one, ...write, method: 'put', summary: `Replace one of ${name}` }),
    remove: route({ ...one, method: 'delete', summary: `Delete one of ${name}` }),
  };
}
