import { daysBetween } from '../calendar';
import type { Term } from './schemas';

/** Every term that contains today, else the nearest. */
export function currentTerms<T extends Pick<Term, 'start' | 'end'>>(terms: readonly T[], today: string) {
  const distance = ({ start, end }: T) => Math.max(0, daysBetween(today, start), daysBetween(end, today));
  const nearest = Math.min(...terms.map(distance));
  return terms.filter((term) => distance(term) === nearest);
}
