import { z } from 'zod';
import { Id, Instant, route } from '../contract';

export const NewsItem = z
  .object({
    id: Id,
    kind: z.enum(['news', 'attendance_alert']),
    title: z.string(),
    body: z.string(),
    sourcePortal: z.string(),
    validated: z.boolean(),
    blockId: Id.nullable(),
    publishedAt: Instant,
    block: z
      .object({
        courseName: z.string(),
        date: z.string(),
        start: z.string(),
        end: z.string(),
        room: z.string(),
      })
      .optional()
      .describe("An attendance alert's block, so that the app can word it in the reader's language"),
  })
  .meta({ id: 'NewsItem' });
export type NewsItem = z.infer<typeof NewsItem>;

export const newsRoutes = {
  feed: route({
    method: 'get',
    path: '/news',
    access: 'staff',
    summary: "Validated news and the caller's attendance alerts, newest first",
    query: z.object({
      before: Instant.optional(),
      limit: z.coerce.number<number>().int().min(1).max(1000).default(200),
    }),
    reply: z.array(NewsItem),
  }),
};
