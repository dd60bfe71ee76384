import { z } from 'zod';
import { Count, Id, Instant, requiredText, route, Uuid } from '../contract';

export const ALERT_LIMITS = { title: 60, body: 240, perSectionAndDay: 10 } as const;

export const AlertCategory = z.enum([
  'block_change',
  'cancellation',
  'grades_published',
  'material',
  'other',
]);
export type AlertCategory = z.infer<typeof AlertCategory>;

export const AlertInput = z
  .object({
    id: Uuid.describe('Made by the app, so that resending neither delivers nor counts twice'),
    category: AlertCategory,
    title: requiredText(ALERT_LIMITS.title),
    body: requiredText(ALERT_LIMITS.body),
    sectionIds: z.array(Id).min(1).max(100),
    blockId: Id.nullish().describe('The block that a cancellation cancels. Other categories ignore it.'),
  })
  .refine(({ category, blockId }) => category !== 'cancellation' || Boolean(blockId), {
    path: ['blockId'],
    error: 'A cancellation must name its block',
  });
export type AlertInput = z.infer<typeof AlertInput>;

export const StudentAlert = z
  .object({
    id: Id,
    senderId: Id,
    sectionIds: z.array(Id),
    category: AlertCategory,
    title: z.string(),
    body: z.string(),
    blockId: Id.nullable(),
    sentAt: Instant,
    recipients: Count,
    delivered: Count,
    failed: Count.describe('Not reached so far. They are tried again for a day.'),
    untoldSectionIds: z.array(Id).describe('Sections of the cancelled block that no cancellation has named'),
  })
  .meta({ id: 'StudentAlert' });
export type StudentAlert = z.infer<typeof StudentAlert>;

/** A cancellation holds for all of a block's sections, also those that it is not sent to. */
export const untoldSections = (blockSectionIds: readonly string[], toldSectionIds: readonly string[]) =>
  blockSectionIds.filter((id) => !toldSectionIds.includes(id));

export const alertRoutes = {
  send: route({
    method: 'post',
    path: '/alerts',
    access: 'academic',
    summary: "Notify sections' students. Answers after the first try at delivery.",
    body: AlertInput,
    reply: StudentAlert,
    refusals: ['not_found', 'already_closed', 'holiday', 'alert_limit'],
  }),
};
