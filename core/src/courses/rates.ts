import type { Block, Counts } from '../attendance';

type Tally = Pick<Counts, 'present' | 'absent'>;

/** Justified marks count on neither side. */
export const rateOf = ({ present, absent }: Tally) =>
  present + absent > 0 ? present / (present + absent) : null;

export const isAtRisk = (rate: number | null, minimum: number) => rate !== null && rate < minimum;

export const countsTowardsRate = (block: Pick<Block, 'state'>) => block.state === 'closed';

/** A student at risk is rounded down, so that 74.6% never reads as the 75% that they are below. */
export const wholePercent = (rate: number, atRisk = false) =>
  atRisk ? Math.floor(Number((rate * 100).toFixed(6))) : Math.round(rate * 100);
