import { hasEnded, type OutreachActivity } from '@university-staff/core/outreach';

export const SEGMENTS = ['mine', 'available'] as const;
export type Segment = (typeof SEGMENTS)[number];

/** What is still to come, soonest first. One's own past activities follow, latest first. */
export function activitiesIn(segment: Segment, activities: OutreachActivity[], now: number) {
  const listed = activities.filter(({ joined }) => joined === (segment === 'mine'));
  const coming = listed.filter((activity) => !hasEnded(activity, now));
  const past = listed.filter((activity) => activity.joined && hasEnded(activity, now));
  return [...coming, ...past.reverse()];
}
