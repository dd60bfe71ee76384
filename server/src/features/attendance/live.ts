import { blockStateAt, type LiveBlock } from '@university-staff/core/attendance';
import type { Sql } from '../../platform/database/types';
import { liveCodeOf, revisionOf, type StoredBlock } from './blocks';
import { readMarks, standingMark } from './markStore';

/** The marks are read after the block, so they are never older than the revision that they go out with. */
export async function readLive(sql: Sql, block: StoredBlock, now: number): Promise<LiveBlock> {
  const marks: LiveBlock['marks'] = [];
  for (const stored of (await readMarks(sql, block.id)).values()) {
    const mark = standingMark(stored);
    if (mark) marks.push({ studentId: stored.studentId, ...mark });
  }
  return {
    revision: revisionOf(block, now),
    state: blockStateAt(block, now),
    code: liveCodeOf(block, now),
    marks,
  };
}
