import {
  blockStateAt,
  refusalOf,
  type AttendanceCode,
  type Block,
  type BlockAction,
  type BlockState,
  type Counts,
} from '@university-staff/core/attendance';
import type { Sql } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';

/** A block as stored. What callers see also depends on the clock. */
export interface StoredBlock extends Omit<Block, 'sectionId' | 'state' | 'counts'> {
  state: Exclude<BlockState, 'incomplete'>;
  revision: number;
  code: string | null;
  codeIssuedAt: string | null;
  codeExpiresAt: string | null;
}

/** A block as one caller reaches it. After sections part, their shared past belongs to more than one course. */
export interface OwnBlock extends StoredBlock {
  /** The first of its sections that the caller can open. */
  sectionId: string;
}

export const BLOCK_COLUMNS = `id, section_ids AS "sectionIds", date, block_no AS "blockNo",
  start_time AS "start", end_time AS "end", starts_at AS "startsAt", ends_at AS "endsAt", room, state,
  revision, code, code_issued_at AS "codeIssuedAt", code_expires_at AS "codeExpiresAt"`;

/** The ids of all sections in the courses of the staff member in a parameter, as an SQL array. */
export const sectionsOfTeacher = (parameter: string) =>
  `ARRAY(SELECT section_id FROM course_teaching WHERE staff_id = ${parameter})`;

/** The first of a block's sections that is in an SQL array, or NULL. */
export const firstSectionIn = (sections: string) =>
  `(SELECT own FROM unnest(section_ids) AS own WHERE own = ANY(${sections}) LIMIT 1)`;

const FIND = {
  name: 'find_block',
  text: `SELECT ${BLOCK_COLUMNS}, ${firstSectionIn(sectionsOfTeacher('$2'))} AS "sectionId" FROM blocks WHERE id = $1`,
};
const LOCK = { name: 'lock_block', text: `${FIND.text} FOR NO KEY UPDATE` };

const readWith = (statement: typeof FIND) => async (sql: Sql, blockId: string, staffId: string) => {
  const [block] = await sql<OwnBlock>(statement, [blockId, staffId]);
  if (!block) throw new Refusal('not_found');
  if (!block.sectionId) throw new Refusal('forbidden');
  return block;
};

/** A block of one of this teacher's courses; otherwise a refusal. */
export const findBlock = readWith(FIND);

/** As `findBlock`, and nobody else changes the block or its marks until the transaction ends. */
export const lockBlock = readWith(LOCK);

export function requireAllowed(action: BlockAction, block: StoredBlock, now: number) {
  const reason = refusalOf(action, block, now);
  if (reason) throw new Refusal(reason);
}

export function liveCodeOf(block: StoredBlock, now: number): AttendanceCode | null {
  const { id: blockId, code, codeIssuedAt: issuedAt, codeExpiresAt: expiresAt } = block;
  if (!code || !issuedAt || !expiresAt || Date.parse(expiresAt) <= now) return null;
  return { id: code, blockId, code, issuedAt, expiresAt, active: true };
}

/** The stored counter, then what the clock alone can change. */
export const revisionOf = (block: StoredBlock, now: number) =>
  `${block.revision}.${blockStateAt(block, now)}${liveCodeOf(block, now) ? '-code' : ''}`;

export function toBlock(block: OwnBlock, counts: Counts, now: number): Block {
  const { id, sectionId, sectionIds, date, blockNo, start, end, startsAt, endsAt, room } = block;
  const state = blockStateAt(block, now);
  return { id, sectionId, sectionIds, date, blockNo, start, end, startsAt, endsAt, room, state, counts };
}

export const NO_CODE = { code: null, codeIssuedAt: null, codeExpiresAt: null };

const UPDATE = {
  name: 'update_block',
  text: `UPDATE blocks SET revision = $2, state = $3, code = $4, code_issued_at = $5, code_expires_at = $6,
           opened_at = coalesce(opened_at, $7)
         WHERE id = $1`,
};

export type BlockChange = Partial<Pick<StoredBlock, 'state' | keyof typeof NO_CODE>>;

/** Stores a change to a locked block or its marks under a new revision, which wakes live rosters. */
export async function reviseBlock<Locked extends StoredBlock>(
  sql: Sql,
  block: Locked,
  change: BlockChange,
  now: number,
) {
  const next: Locked = { ...block, ...change, revision: block.revision + 1 };
  const { id, revision, state, code, codeIssuedAt, codeExpiresAt } = next;
  await sql(UPDATE, [
    id,
    revision,
    state,
    code,
    codeIssuedAt,
    codeExpiresAt,
    state === 'open' ? new Date(now) : null,
  ]);
  return next;
}
