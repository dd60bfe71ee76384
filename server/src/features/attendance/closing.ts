import { automaticAbsence, isOnRoster } from '@university-staff/core/attendance';
import { toInstant } from '@university-staff/core/calendar';
import type { Sql } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';
import { NO_CODE, requireAllowed, reviseBlock, type OwnBlock, type StoredBlock } from './blocks';
import { readRegister, toDetail, type Register } from './detail';
import { automaticChange, writeMarks, type StoredMark } from './markStore';

/** The marks that change along with the block's state. */
type Consequence = (block: StoredBlock, register: Register, at: string) => StoredMark[];

const transition =
  (action: 'close' | 'reopen', state: 'closed' | 'open', consequence: Consequence) =>
  async (sql: Sql, block: OwnBlock, authorId: string, now: number) => {
    requireAllowed(action, block, now);
    const register = await readRegister(sql, block);
    if (block.state === state) return toDetail(block, register, now);

    const at = toInstant(now);
    const marks = consequence(block, register, at);
    const revised = await reviseBlock(sql, block, { state, ...NO_CODE }, now);
    await writeMarks(sql, revised, { authorId, marks, log: marks.map((mark) => automaticChange(mark, at)) });
    for (const mark of marks) register.marks.set(mark.studentId, mark);
    return toDetail(revised, register, now);
  };

/** Closes a locked block: the unmarked become absent. */
export const closeBlock = transition('close', 'closed', (block, { students, marks }, at) =>
  [...students.values()]
    .filter((student) => !marks.get(student.studentId)?.status && isOnRoster(block, student, false))
    .map(({ studentId }) => ({
      studentId,
      sharedDevice: false,
      ...automaticAbsence(marks.get(studentId), at),
    })),
);

/** Reopens a locked block: its automatic absences go. */
export const reopenBlock = transition('reopen', 'open', (_block, { marks }) =>
  [...marks.values()]
    .filter((mark) => mark.automatic)
    .map((mark) => ({ ...mark, status: null, automatic: false })),
);

/** Cancels a locked block and ends its code. Repeating it changes nothing. */
export async function cancelBlock(sql: Sql, block: StoredBlock, now: number) {
  if (block.state === 'closed') throw new Refusal('already_closed');
  if (block.state === 'holiday') throw new Refusal('holiday');
  if (block.state !== 'cancelled') await reviseBlock(sql, block, { state: 'cancelled', ...NO_CODE }, now);
}
