import { z } from 'zod';
import { resourceRoutes } from '../admin';
import { Id, Instant, requiredText, route, text } from '../contract';

export const EventInput = z.object({
  title: requiredText(200),
  description: text(5000).default(''),
  start: Instant,
  place: requiredText(200),
});
export type EventInput = z.infer<typeof EventInput>;

export const CampusEvent = z.object({ id: Id, ...EventInput.shape }).meta({ id: 'Event' });
export type CampusEvent = z.infer<typeof CampusEvent>;

export const eventRoutes = {
  list: route({
    method: 'get',
    path: '/events',
    access: 'staff',
    summary: 'Upcoming events, soonest first',
    query: z.object({
      from: z
        .enum(['now', 'today'])
        .default('now')
        .describe('`today` also lists those that began earlier today'),
    }),
    reply: z.array(CampusEvent),
  }),
};

export const eventResource = resourceRoutes('events', { input: EventInput, stored: CampusEvent });
