import { DAY, toInstant } from '@university-staff/core/calendar';
import { hasEnded, outreachResource, outreachRoutes } from '@university-staff/core/outreach';
import type { OutreachActivity } from '../../generated/prisma/client';
import type { Feature } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { handle } from '../../platform/http/endpoint';
import { resourceEndpoints } from '../admin/resource';

const OWN_HISTORY = 365 * DAY;
const MOST_LISTED = 1000;

function seenBy(staffId: string | undefined, { participantIds, ...activity }: OutreachActivity) {
  const own = participantIds.filter((id) => id === staffId);
  return {
    ...activity,
    start: activity.start.toISOString(),
    end: activity.end.toISOString(),
    participantIds: own,
    joined: own.length > 0,
    // Lowering the capacity turns nobody out.
    placesLeft: Math.max(0, activity.capacity - participantIds.length),
  };
}

export const outreach: Feature = ({ db: { prisma, sql }, clock }) => {
  async function read(id: string, staffId: string) {
    const activity = await prisma.outreachActivity.findUnique({ where: { id } });
    if (!activity) throw new Refusal('not_found');
    return seenBy(staffId, activity);
  }

  return {
    endpoints: [
      handle(outreachRoutes.list, async ({ staff }) => {
        const now = clock.now();
        const activities = await prisma.outreachActivity.findMany({
          where: {
            end: { gte: new Date(now - OWN_HISTORY) },
            OR: [{ end: { gte: new Date(now) } }, { participantIds: { has: staff.id } }],
          },
          orderBy: [{ start: 'asc' }, { id: 'asc' }],
          take: MOST_LISTED,
        });
        return activities.map((activity) => seenBy(staff.id, activity));
      }),

      handle(outreachRoutes.join, async ({ params: { id }, staff }) => {
        const now = clock.now();
        await sql(
          `UPDATE outreach_activities SET participant_ids = array_append(participant_ids, $2)
           WHERE id = $1 AND $2 <> ALL (participant_ids) AND cardinality(participant_ids) < capacity
             AND ends_at >= $3`,
          [id, staff.id, toInstant(now)],
        );
        const activity = await read(id, staff.id);
        if (!activity.joined) throw new Refusal(hasEnded(activity, now) ? 'activity_ended' : 'full');
        return activity;
      }),

      handle(outreachRoutes.leave, async ({ params: { id }, staff }) => {
        await sql(
          'UPDATE outreach_activities SET participant_ids = array_remove(participant_ids, $2) WHERE id = $1',
          [id, staff.id],
        );
        return read(id, staff.id);
      }),

      ...resourceEndpoints(outreachResource, {
        model: prisma.outreachActivity,
        list: (range) =>
          prisma.outreachActivity.findMany({ ...range, orderBy: [{ start: 'desc' }, { id: 'asc' }] }),
        toData: (activity) => activity,
        toRecord: (activity) => seenBy(undefined, activity),
      }),
    ],
  };
};
