import { attendanceRoutes } from '@university-staff/core/attendance';
import { call } from '@/platform/api';
import { reloadBlock, updateBlock } from './blockCache';
import { markQueue } from './markQueue';

export type Mode = 'code' | 'manual';

/** In code mode, joins a code that is live or issues one. */
export const openBlock = (id: string, mode: Mode) =>
  updateBlock(id, () => call(attendanceRoutes.open, { params: { id }, body: { mode } }));

export async function regenerateCode(id: string) {
  await call(attendanceRoutes.newCode, { params: { id } });
  // The reply has no revision to place it by, and a co-teacher may have replaced it already.
  await reloadBlock(id);
}

export async function closeBlock(id: string) {
  await markQueue.send(id);
  await updateBlock(id, () => call(attendanceRoutes.close, { params: { id } }));
}

export const reopenBlock = (id: string) =>
  updateBlock(id, () => call(attendanceRoutes.reopen, { params: { id } }));
