import { MINUTE } from '../calendar';
import type { Block } from './schemas';

/** No 0, O, 1 or I, which are confused from the back of a hall. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 6;
const CODE_LIFETIME = 15 * MINUTE;

export const codeExpiry = (block: Pick<Block, 'endsAt'>, now: number) =>
  Math.min(now + CODE_LIFETIME, Date.parse(block.endsAt));

export const normaliseCode = (typed: string) => typed.replace(/[\s\-‐‑–—]/g, '').toUpperCase();
