import { addDays } from '@university-staff/core/calendar';

/** One unbroken time in a section, both days included. */
export interface Stay {
  from: string;
  to: string | null;
}

interface ListDays {
  /** The section's own today, which never leaves its term. */
  today: string;
  yesterday: string;
  /** When a student without dates starts: the term's first day in a first list, and else today. */
  joining: string;
}

export const lastsUntil = ({ to }: Pick<Stay, 'to'>, day: string) => to === null || to >= day;

const overlap = (a: Stay, b: Stay) => lastsUntil(a, b.from) && lastsUntil(b, a.from);

/** Where a row without a first day starts: with the stay that it continues, if there is one. */
function startOf(to: string | null, stored: readonly Stay[], { today, yesterday, joining }: ListDays) {
  const hasEnded = to !== null && to < today;
  // A stay that ended yesterday goes on unbroken, so a drop can be taken back on the same day.
  const reach = hasEnded ? addDays(to, -1) : yesterday;
  const candidates = stored.filter(({ from }) => lastsUntil({ to }, from));
  const continued = candidates.find((stay) => lastsUntil(stay, reach));
  return (continued ?? (hasEnded ? candidates.at(-1) : undefined))?.from ?? joining;
}

/** A student's stays after a list gave these rows for them, or none. `stored` is in date order. */
export function reviseStays(
  stored: readonly Stay[],
  given: readonly Partial<{ from: string | null; to: string | null }>[],
  days: ListDays,
) {
  const dated = given.flatMap(({ from, to = null }) => (from ? [{ from, to }] : []));
  const unclaimed = stored.filter(
    (stay) => !dated.some((other) => overlap(stay, other) && other.from === stay.from),
  );
  const undated = given
    .filter(({ from }) => !from)
    .map(({ to = null }) => ({ from: startOf(to, unclaimed, days), to }))
    .filter((stay) => lastsUntil(stay, stay.from) && !dated.some(({ from }) => from === stay.from));
  const listed = [...dated, ...undated];
  // What the list does not mention is history if it has begun, and is dropped if it has not.
  const past = stored
    .filter((stay) => stay.from < days.today && !listed.some((other) => overlap(stay, other)))
    .map((stay) => (lastsUntil(stay, days.today) ? { ...stay, to: days.yesterday } : stay));
  return [...past, ...listed];
}
