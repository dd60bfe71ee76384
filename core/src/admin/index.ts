import { z } from 'zod';
import { Credentials } from '../auth';
import { IdParams, route } from '../contract';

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

/** The five routes by which the back office keeps one kind of record. */
export function resourceRoutes<Input extends z.ZodType, Stored extends z.ZodType>(
  name: string,
  { input, stored, access = 'admin' }: { input: Input; stored: Stored; access?: 'admin' | 'registrar' },
) {
  const all = { path: `/admin/${name}`, access };
  const one = { path: `/admin/${name}/:id`, access, params: IdParams };
  const write = { body: input, reply: stored, refusals: ['already_exists'] as const };
  return {
    list: route({ ...all, method: 'get', summary: `List ${name}`, reply: z.array(stored) }),
    create: route({ ...all, ...write, method: 'post', summary: `Add to ${name}` }),
    read: route({ ...one, method: 'get', summary: `Read one of ${name}`, reply: stored }),
    update: route({ ...one, ...write, method: 'put', summary: `Replace one of ${name}` }),
    remove: route({ ...one, method: 'delete', summary: `Delete one of ${name}` }),
  };
}
