import { attendanceRoutes as routes, normaliseCode } from '@university-staff/core/attendance';
import type { Feature } from '../../platform/context';
import type { Sql } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';
import { handle, handleBusy, type StaffCaller } from '../../platform/http/endpoint';
import { findBlock, liveCodeOf, lockBlock, type OwnBlock } from './blocks';
import { createCheckIn } from './checkIn';
import { closeBlock, reopenBlock } from './closing';
import { readRegister, toDetail } from './detail';
import { readHistory } from './history';
import { blocksOfTeacher, tallyBlocks } from './listing';
import { readLive } from './live';
import { saveMarks } from './manualMarks';
import { issueCode, openBlock } from './opening';
import { createPace } from './pace';
import { createWatcher } from './watcher';

export { lockBlock, sectionsOfTeacher } from './blocks';
export { cancelBlock } from './closing';
export { blocksOfSections, incompleteBlocks, tallyBlocks, type TalliedBlock } from './listing';
export { addMarkedStudents, inNameOrder, type Students } from './students';

type BlockCall = StaffCaller & { params: { id: string } };

export const attendance: Feature = (context) => {
  const { db, clock } = context;
  const pace = createPace();
  const checkIn = createCheckIn(context, pace);
  const untilChanged = createWatcher(context, pace);

  const find = ({ params, staff }: BlockCall) => findBlock(db.sql, params.id, staff.id);
  const detail = async (block: OwnBlock) => toDetail(block, await readRegister(db.sql, block), clock.now());
  // The clock is read once the lock is held, so that changes are timed in the order in which they apply.
  const change = <Result>(
    { params, staff }: BlockCall,
    work: (sql: Sql, block: OwnBlock, now: number) => Promise<Result>,
  ) => db.transaction(async (sql) => work(sql, await lockBlock(sql, params.id, staff.id), clock.now()));

  return {
    endpoints: [
      handleBusy(routes.checkIn, ({ studentId, body }) =>
        checkIn({ studentId, code: normaliseCode(body.code), deviceId: body.deviceId || null }),
      ),
      handleBusy(routes.live, async (call) => {
        const { revision } = call.query;
        const found = await find(call);
        const block = revision ? await untilChanged(found, revision, call.response) : found;
        return block && readLive(db.sql, block, clock.now());
      }),
      handle(routes.myBlocks, async ({ staff, query }) => {
        const stored = await blocksOfTeacher(db.sql, staff.id, query.from, query.to);
        return (await tallyBlocks(db.sql, stored, [], clock.now())).blocks.map(({ block }) => block);
      }),
      handle(routes.block, async (call) => detail(await find(call))),
      handle(routes.history, async (call) => readHistory(db.sql, (await find(call)).id)),
      handle(routes.open, async (call) =>
        detail(await change(call, (sql, block, now) => openBlock(sql, block, call.body.mode, now))),
      ),
      handle(routes.newCode, (call) =>
        change(call, async (sql, block, now) => {
          const code = liveCodeOf(await issueCode(sql, block, now), now);
          if (!code) throw new Refusal('outside_window');
          return code;
        }),
      ),
      handle(routes.saveMarks, (call) =>
        change(call, (sql, block, now) =>
          saveMarks(sql, block, { sent: call.body.marks, authorId: call.staff.id }, now),
        ),
      ),
      handle(routes.close, (call) =>
        change(call, (sql, block, now) => closeBlock(sql, block, call.staff.id, now)),
      ),
      handle(routes.reopen, (call) =>
        change(call, (sql, block, now) => reopenBlock(sql, block, call.staff.id, now)),
      ),
    ],
  };
};
