import { z } from 'zod';
import { resourceRoutes } from '../admin';
import { Id, Instant, requiredText, route } from '../contract';

const NewsKind = z.enum(['news', 'attendance_alert']);

export const NewsItem = z
  .object({
    id: Id,
    kind: NewsKind,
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

type Position = Pick<NewsItem, 'publishedAt' | 'id'>;

export const isOlder = (a: Position, b: Position) =>
  a.publishedAt === b.publishedAt ? a.id < b.id : a.publishedAt < b.publishedAt;

export const newestFirst = (a: Position, b: Position) => (isOlder(a, b) ? 1 : -1);

export const newsRoutes = {
  feed: route({
    method: 'get',
    path: '/news',
    access: 'staff',
    summary: "Validated news and the caller's attendance alerts, newest first",
    query: z.object({
      kind: NewsKind.optional().describe('Default: both'),
      before: Instant.optional().describe("The previous page's last `publishedAt`"),
      beforeId: Id.optional().describe("That item's id, so that others of the same instant are not skipped"),
      limit: z.coerce.number<number>().int().min(1).max(1000).default(200),
    }),
    reply: z.array(NewsItem),
  }),
};

export const NewsInput = z.object({
  title: requiredText(200),
  body: requiredText(20_000),
  sourcePortal: requiredText(100),
  // It becomes a step of a URL's path, where "." and ".." would lead to another page of the portal.
  sourceRef: requiredText(200)
    .refine((ref) => ref !== '.' && ref !== '..', 'Not a reference')
    .describe('The reference that the portal is asked to confirm'),
  publishedAt: Instant.nullish().describe('Default: now. An item stays hidden until then.'),
});
export type NewsInput = z.infer<typeof NewsInput>;

export const NewsRecord = NewsItem.omit({ block: true })
  .extend({
    sourceRef: z.string(),
    confirmation: z
      .enum(['pending', 'confirmed', 'unconfirmed'])
      .describe('`pending` until the portal answers; `unconfirmed` if it does not know the reference'),
  })
  .meta({ id: 'NewsRecord' });
export type NewsRecord = z.infer<typeof NewsRecord>;

export const newsResource = resourceRoutes('news', { input: NewsInput, stored: NewsRecord });
