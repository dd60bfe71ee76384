import { eventResource, eventRoutes } from '@university-staff/core/events';
import type { Event } from '../../generated/prisma/client';
import type { Feature } from '../../platform/context';
import { handle } from '../../platform/http/endpoint';
import { dayAt, instantAt } from '../../platform/zone';
import { resourceEndpoints } from '../admin/resource';

const MOST_LISTED = 500;

const toRecord = (event: Event) => ({ ...event, start: event.start.toISOString() });

export const events: Feature = ({ db: { prisma }, clock, settings }) => ({
  endpoints: [
    handle(eventRoutes.list, async ({ query }) => {
      const { timeZone } = settings;
      const now = clock.now();
      const from = query.from === 'today' ? instantAt(timeZone, dayAt(timeZone, now), '00:00') : now;
      const upcoming = await prisma.event.findMany({
        where: { start: { gte: new Date(from) } },
        orderBy: [{ start: 'asc' }, { id: 'asc' }],
        take: MOST_LISTED,
      });
      return upcoming.map(toRecord);
    }),
    ...resourceEndpoints(eventResource, {
      model: prisma.event,
      list: (range) => prisma.event.findMany({ ...range, orderBy: [{ start: 'desc' }, { id: 'asc' }] }),
      toData: (event) => event,
      toRecord,
    }),
  ],
});
