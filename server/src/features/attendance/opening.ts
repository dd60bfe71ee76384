import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, codeExpiry } from '@university-staff/core/attendance';
import { toInstant } from '@university-staff/core/calendar';
import type { Sql } from '../../platform/database/types';
import { liveCodeOf, requireAllowed, reviseBlock, type OwnBlock } from './blocks';

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

async function reserveUnusedCode(sql: Sql, blockId: string): Promise<string> {
  const [reserved] = await sql<{ code: string }>(
    'INSERT INTO attendance_codes (code, block_id) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING code',
    [randomCode(), blockId],
  );
  return reserved?.code ?? reserveUnusedCode(sql, blockId);
}

/** Opens a locked block with a new code, which ends the one before. */
export async function issueCode(sql: Sql, block: OwnBlock, now: number) {
  requireAllowed('open', block, now);
  const code = await reserveUnusedCode(sql, block.id);
  const lifetime = { codeIssuedAt: toInstant(now), codeExpiresAt: toInstant(codeExpiry(block, now)) };
  return reviseBlock(sql, block, { state: 'open', code, ...lifetime }, now);
}

/** A live code is kept, so that a co-teacher joins in without cutting students off. */
export async function openBlock(sql: Sql, block: OwnBlock, mode: 'code' | 'manual', now: number) {
  requireAllowed('open', block, now);
  if (mode === 'code' && !liveCodeOf(block, now)) return issueCode(sql, block, now);
  return block.state === 'open' ? block : reviseBlock(sql, block, { state: 'open' }, now);
}
