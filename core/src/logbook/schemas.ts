import { z } from 'zod';
import { Day, Id, Instant, requiredText, route, text, Time, Uuid } from '../contract';
import { BlockNo } from '../university';

export const LOGBOOK_LIMITS = { topic: 200, activities: 2000, note: 2000 } as const;

export const LogbookInput = z.object({
  id: Uuid.describe('Made by the app, so that resending is harmless'),
  blockId: Id,
  topic: requiredText(LOGBOOK_LIMITS.topic),
  activities: text(LOGBOOK_LIMITS.activities).default(''),
  note: text(LOGBOOK_LIMITS.note).nullish(),
  editedAt: Instant.optional().describe(
    'A save is ignored once a later one has arrived. Default, and at most: now.',
  ),
});
export type LogbookInput = z.infer<typeof LogbookInput>;

export const LogbookEntry = z
  .object({
    id: Id,
    blockId: Id,
    authorId: Id,
    authorName: z.string(),
    topic: z.string(),
    activities: z.string(),
    note: z.string().nullable(),
    syncState: z.enum(['pending', 'synced', 'failed']),
    portalRef: z.string().nullable(),
    syncError: z.string().nullable().describe("The portal's reason for rejecting a `failed` entry"),
    firstSyncedAt: Instant.nullable(),
    updatedAt: Instant,
    block: z.object({
      id: Id,
      sectionIds: z.array(Id),
      date: Day,
      blockNo: BlockNo,
      start: Time,
      end: Time,
      room: z.string(),
    }),
  })
  .meta({ id: 'LogbookEntry' });
export type LogbookEntry = z.infer<typeof LogbookEntry>;

export const logbookRoutes = {
  save: route({
    method: 'post',
    path: '/logbook',
    access: 'academic',
    summary: 'Create or edit an entry, and queue it for the portal',
    body: LogbookInput,
    reply: LogbookEntry,
    refusals: ['not_found', 'edit_window_closed'],
  }),
  list: route({
    method: 'get',
    path: '/logbook',
    access: 'academic',
    summary: "A course's entries, latest block first",
    query: z.object({ sectionId: Id }),
    reply: z.array(LogbookEntry),
    refusals: ['not_found'],
  }),
};
