import { z } from 'zod';
import { resourceRoutes } from '../admin';
import { Count, Id, IdParams, Instant, requiredText, route, text } from '../contract';

const fields = {
  title: requiredText(200),
  description: text(5000).default(''),
  start: Instant,
  end: Instant,
  place: requiredText(200),
  capacity: Count.max(100_000),
};

export const OutreachInput = z
  .object(fields)
  .refine(({ start, end }) => end >= start, { path: ['end'], error: 'Must not be before the start' });
export type OutreachInput = z.infer<typeof OutreachInput>;

export const OutreachActivity = z
  .object({
    id: Id,
    ...fields,
    participantIds: z.array(Id).describe('The caller, if they take part, and nobody else'),
    joined: z.boolean(),
    placesLeft: Count,
  })
  .meta({ id: 'OutreachActivity' });
export type OutreachActivity = z.infer<typeof OutreachActivity>;

export const hasEnded = ({ end }: Pick<OutreachActivity, 'end'>, now: number) => Date.parse(end) < now;

const membership = {
  path: '/outreach/:id/join',
  access: 'staff',
  params: IdParams,
  reply: OutreachActivity,
} as const;

export const outreachRoutes = {
  list: route({
    method: 'get',
    path: '/outreach',
    access: 'staff',
    summary: "Activities that have not ended, and the caller's own of the last year, by start",
    reply: z.array(OutreachActivity),
  }),
  join: route({
    ...membership,
    method: 'post',
    summary: 'Take a place',
    refusals: ['full', 'activity_ended'],
  }),
  leave: route({ ...membership, method: 'delete', summary: 'Give the place back' }),
};

export const outreachResource = resourceRoutes('outreach', {
  input: OutreachInput,
  stored: OutreachActivity,
});
