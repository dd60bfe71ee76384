import { z } from 'zod';
import { daysBetween } from '../calendar';
import { Day, IdParams, requiredText, route, text } from '../contract';
import {
  AttendanceCode,
  Block,
  BlockDetail,
  CheckInReply,
  HistoryEntry,
  LiveBlock,
  MarkChange,
  MAX_CHANGES_PER_REQUEST,
  SavedMarks,
} from './schemas';

export const MAX_BLOCK_RANGE_DAYS = 400;

const DayRange = z
  .object({ from: Day, to: Day })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < MAX_BLOCK_RANGE_DAYS, {
    path: ['to'],
    error: `The range must run forward and cover at most ${MAX_BLOCK_RANGE_DAYS} days`,
  });

const onBlock = { access: 'academic', params: IdParams } as const;
const noClass = ['holiday', 'cancelled'] as const;

export const attendanceRoutes = {
  myBlocks: route({
    method: 'get',
    path: '/me/blocks',
    access: 'academic',
    summary: "The blocks of the caller's courses between two days, inclusive, in time order",
    query: DayRange,
    reply: z.array(Block),
  }),
  block: route({
    ...onBlock,
    method: 'get',
    path: '/blocks/:id',
    summary: 'A block with its roster and live code',
    reply: BlockDetail,
  }),
  live: route({
    ...onBlock,
    method: 'get',
    path: '/blocks/:id/live',
    summary: "Answers as soon as the block's revision differs, or 204 after 10 s",
    query: z.object({ revision: text(100).optional() }),
    reply: LiveBlock.optional(),
  }),
  open: route({
    ...onBlock,
    method: 'post',
    path: '/blocks/:id/open',
    summary: 'Start taking attendance. Code mode keeps a live code, or issues one.',
    body: z.object({ mode: z.enum(['code', 'manual']) }),
    reply: BlockDetail,
    refusals: ['outside_window', 'already_closed', ...noClass],
  }),
  newCode: route({
    ...onBlock,
    method: 'post',
    path: '/blocks/:id/code',
    summary: 'Issue a new code, which ends the previous one',
    reply: AttendanceCode,
    refusals: ['outside_window', 'already_closed', ...noClass],
  }),
  saveMarks: route({
    ...onBlock,
    method: 'put',
    path: '/blocks/:id/marks',
    summary: 'Save manual changes. The reply gives what now stands for each accepted student.',
    body: z.object({ marks: z.array(MarkChange).max(MAX_CHANGES_PER_REQUEST) }),
    reply: SavedMarks,
    refusals: ['outside_window', ...noClass],
  }),
  close: route({
    ...onBlock,
    method: 'post',
    path: '/blocks/:id/close',
    summary: 'Close attendance; the unmarked become absent',
    reply: BlockDetail,
    refusals: ['not_open', ...noClass],
  }),
  reopen: route({
    ...onBlock,
    method: 'post',
    path: '/blocks/:id/reopen',
    summary: 'Reopen a closed block until its end; automatic absences go',
    reply: BlockDetail,
    refusals: ['not_open', 'outside_window', ...noClass],
  }),
  history: route({
    ...onBlock,
    method: 'get',
    path: '/blocks/:id/history',
    summary: 'Every change to a mark, oldest first',
    reply: z.array(HistoryEntry),
  }),
  checkIn: route({
    method: 'post',
    path: '/student/check-in',
    access: 'student',
    summary: "A student submits a code from the students' app",
    body: z.object({ code: requiredText(40), deviceId: text(200).nullish() }),
    reply: CheckInReply,
    refusals: ['unknown_code', 'code_expired', 'not_enrolled', 'too_many_attempts'],
  }),
};
