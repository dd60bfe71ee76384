import type { MarkStatus } from '@university-staff/core/attendance';
import { toInstant } from '@university-staff/core/calendar';
import { selectionAsync } from 'expo-haptics';
import { serverNow } from '@/platform/clock';
import { i18n } from '@/platform/i18n';
import { ignoreFailure } from '@/platform/storage';
import { toast } from '@/platform/toast';
import { newUuid } from '@/platform/uuid';
import { markQueue, waitingMarks } from './markQueue';
import type { QueuedMark, Register, WaitingMark } from './register';

type Change = Omit<QueuedMark, 'blockId' | 'markedAt'>;

let lastMarkedAt = 0;

/**
 * The server's time, but after every change made on this phone and after the mark being replaced.
 * The offset is an estimate that can step back, and a tap must still beat whatever the teacher saw.
 */
function nextMarkedAt(blockId: string, replaced: string | undefined) {
  const earlier = [waitingMarks(blockId).at(-1)?.payload.markedAt, replaced];
  lastMarkedAt = Math.max(
    serverNow(),
    lastMarkedAt + 1,
    ...earlier.map((at) => (at ? Date.parse(at) + 1 : 0)),
  );
  return toInstant(lastMarkedAt);
}

/** Gives the changes once they are on disk, or none if they could not be kept. */
async function queueChanges(blockId: string, changes: Change[], replaced?: string): Promise<WaitingMark[]> {
  const markedAt = nextMarkedAt(blockId, replaced);
  const entries = changes.map((change) => ({ id: newUuid(), payload: { ...change, blockId, markedAt } }));
  selectionAsync().catch(ignoreFailure);
  try {
    await markQueue.add(entries);
    return entries;
  } catch {
    toast(i18n.t('attendance.notSaved'));
    return [];
  }
}

/** Choosing the status that a student has clears it, except that it confirms an automatic absence. */
export function toggleMark({ block, marks }: Register, studentId: string, chosen: MarkStatus) {
  const mark = marks.get(studentId);
  const status = mark?.status === chosen && !mark.automatic ? null : chosen;
  return queueChanges(block.id, [{ studentId, status }], mark?.markedAt);
}

/** Replaces no mark, so a check-in or a co-teacher's mark that this phone has not seen stands. */
export const markIfUnmarked = (blockId: string, changes: Pick<Change, 'studentId' | 'status'>[]) =>
  queueChanges(
    blockId,
    changes.map((change) => ({ ...change, ifUnmarked: true })),
  );

export const undoChanges = (blockId: string, done: readonly WaitingMark[]) =>
  queueChanges(
    blockId,
    done.map(({ id, payload: { studentId, markedAt } }) => ({
      studentId,
      status: null,
      undoes: { id, markedAt },
    })),
  );

/** What a double block's second half can take from its first. An absence would beat a later check-in. */
export const marksToCopy = (previous: Register, { marks }: Register) =>
  previous.rows.flatMap(({ studentId, mark }) =>
    mark && mark.status !== 'absent' && marks.get(studentId) === null
      ? { studentId, status: mark.status }
      : [],
  );
