import type { CheckInReply } from '@university-staff/core/attendance';
import { SECOND } from '@university-staff/core/calendar';
import { createBatcher } from '../../platform/batcher';
import type { Context } from '../../platform/context';
import { URGENT_CONNECTIONS } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';
import { recordCheckIns, type CheckIn, type Verdict } from './checkInStatement';
import type { Pace } from './pace';

/** Check-ins that arrive together share a statement and a commit, and none is answered before it. */
export function createCheckIn({ db, clock }: Context, pace: Pace) {
  const judge = createBatcher<CheckIn, Verdict>({
    run(checkIns) {
      pace.noteBatch(checkIns.length);
      return recordCheckIns(db.urgentSql, checkIns, clock.now());
    },
    // One student's guesses go in turn, so that each is counted before the next is judged.
    keyOf: ({ studentId }) => studentId,
    maxRunning: URGENT_CONNECTIONS,
    maxSize: 200,
    maxWaiting: 2000,
    maxWait: 5 * SECOND,
  });
  return async (checkIn: CheckIn): Promise<CheckInReply> => {
    const verdict = await judge(checkIn);
    if (verdict.refusal) throw new Refusal(verdict.refusal);
    return { blockId: verdict.blockId, status: verdict.status, duplicate: verdict.duplicate };
  };
}
