import { HOUR, MINUTE } from '../calendar';
import type { Block, BlockState } from './schemas';

const OPENS_BEFORE_START = 10 * MINUTE;
const CLOSING_GRACE = 2 * HOUR;

export type TimedBlock = Pick<Block, 'state' | 'startsAt' | 'endsAt'>;
export type BlockAction = 'open' | 'mark' | 'close' | 'reopen';
export type BlockRefusal = 'outside_window' | 'not_open' | 'already_closed' | 'holiday' | 'cancelled';

export const opensAt = (block: Pick<Block, 'startsAt'>) => Date.parse(block.startsAt) - OPENS_BEFORE_START;

/** When a block becomes incomplete if nobody closes it, or null if it never will. */
export function incompleteAt(block: Pick<Block, 'state' | 'endsAt'>) {
  if (block.state === 'scheduled') return Date.parse(block.endsAt);
  return block.state === 'open' ? Date.parse(block.endsAt) + CLOSING_GRACE : null;
}

/** `incomplete` follows from the clock, so it is right after downtime and on a phone that is offline. */
export function blockStateAt(block: Pick<Block, 'state' | 'endsAt'>, now: number): BlockState {
  const deadline = incompleteAt(block);
  return deadline !== null && now >= deadline ? 'incomplete' : block.state;
}

export const isInWindow = (block: Pick<Block, 'startsAt' | 'endsAt'>, now: number) =>
  now >= opensAt(block) && now < Date.parse(block.endsAt);

/** Why the action is refused now, or null if it is allowed. `open` also covers issuing a code. */
export function refusalOf(action: BlockAction, block: TimedBlock, now: number): BlockRefusal | null {
  const state = blockStateAt(block, now);
  if (state === 'holiday' || state === 'cancelled') return state;
  const unlessInWindow = isInWindow(block, now) ? null : 'outside_window';
  switch (action) {
    case 'open':
      return state === 'closed' ? 'already_closed' : unlessInWindow;
    case 'mark':
      return state === 'scheduled' ? unlessInWindow : null;
    case 'close':
      return state === 'scheduled' ? 'not_open' : null;
    case 'reopen':
      if (state === 'scheduled') return 'not_open';
      return state === 'open' ? null : unlessInWindow;
  }
}
