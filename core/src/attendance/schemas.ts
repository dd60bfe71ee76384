import { z } from 'zod';
import { Count, Day, Id, Instant, Time, Uuid } from '../contract';
import { BlockNo } from '../university';

export const BlockState = z.enum(['scheduled', 'open', 'closed', 'incomplete', 'holiday', 'cancelled']);
export type BlockState = z.infer<typeof BlockState>;

export const MarkStatus = z.enum(['present', 'absent', 'justified']);
export type MarkStatus = z.infer<typeof MarkStatus>;

export const MarkSource = z.enum(['code', 'manual']);
export type MarkSource = z.infer<typeof MarkSource>;

export const Counts = z.object({ roster: Count, present: Count, absent: Count, justified: Count });
export type Counts = z.infer<typeof Counts>;

export const Block = z
  .object({
    id: Id,
    sectionId: Id,
    sectionIds: z.array(Id),
    date: Day,
    blockNo: BlockNo,
    start: Time,
    end: Time,
    startsAt: Instant,
    endsAt: Instant,
    room: z.string(),
    state: BlockState,
    counts: Counts,
  })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof Block>;

export const AttendanceCode = z
  .object({
    id: Id,
    blockId: Id,
    code: z.string().length(6),
    issuedAt: Instant,
    expiresAt: Instant,
    active: z.boolean(),
  })
  .meta({ id: 'AttendanceCode' });
export type AttendanceCode = z.infer<typeof AttendanceCode>;

export const Mark = z
  .object({
    status: MarkStatus,
    source: MarkSource,
    markedAt: Instant,
    automatic: z.boolean().describe('An absence written by closing the block'),
    sharedDevice: z.boolean().describe('Another student checked in to this block from the same device'),
  })
  .meta({ id: 'Mark' });
export type Mark = z.infer<typeof Mark>;

export const RosterRow = z.object({
  studentId: Id,
  name: z.string(),
  sectionIds: z.array(Id),
  mark: Mark.nullable(),
});
export type RosterRow = z.infer<typeof RosterRow>;

export const BlockDetail = Block.extend({
  revision: z.string(),
  code: AttendanceCode.nullable(),
  roster: z.array(RosterRow),
}).meta({ id: 'BlockDetail' });
export type BlockDetail = z.infer<typeof BlockDetail>;

export const LiveBlock = z.object({
  revision: z.string(),
  state: BlockState,
  code: AttendanceCode.nullable(),
  marks: z.array(Mark.extend({ studentId: Id })),
});
export type LiveBlock = z.infer<typeof LiveBlock>;

export const MAX_CHANGES_PER_REQUEST = 2000;

export const MarkChange = z.object({
  studentId: Id,
  status: MarkStatus.nullable().describe('null clears the mark'),
  id: Uuid.optional().describe('Makes resending harmless'),
  markedAt: Instant.optional(),
  ifUnmarked: z.boolean().optional().describe('Replace nothing but an automatic absence'),
  undoes: Uuid.optional().describe('Apply only while the change with this id still stands'),
});
export type MarkChange = z.infer<typeof MarkChange>;

export const SavedMarks = z.object({
  state: BlockState,
  revision: z.string(),
  marks: z.array(z.object({ studentId: Id, mark: Mark.nullable() })),
  rejected: z.array(z.object({ studentId: Id, reason: z.literal('not_enrolled') })),
});
export type SavedMarks = z.infer<typeof SavedMarks>;

export const HistoryEntry = z.object({
  studentId: Id,
  status: MarkStatus.nullable(),
  source: MarkSource,
  automatic: z.boolean(),
  authorId: Id.describe("A staff member's id, or for a code mark the student's own"),
  authorName: z.string().nullable().describe('null for a code mark'),
  markedAt: Instant,
});
export type HistoryEntry = z.infer<typeof HistoryEntry>;

export const CheckInReply = z.object({ blockId: Id, status: MarkStatus, duplicate: z.boolean() });
export type CheckInReply = z.infer<typeof CheckInReply>;
