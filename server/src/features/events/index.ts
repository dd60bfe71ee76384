import { eventResource, eventRoutes } from '@university-staff/core/events';
import type { Event } from '../../generated/prisma/client';
import type { Feature } from '../../platform/context';
import { handle } from '../../platform/http/endpoint';
import { resourceEndpoints } from '../admin/resource';

const MOST_LISTED = 500;

const toRecord = (event: Event) => ({ ...event, start: event.start.toISOString() });

export const events: Feature = ({ db: { prisma }, clock }) => ({
  endpoints: [
    handle(eventRoutes.list, async () => {
      const upcoming = await prisma.event.findMany({
        where: { start: { gte: new Date(clock.now()) } },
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
