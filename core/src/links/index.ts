import { z } from 'zod';
import { resourceRoutes } from '../admin';
import { Id, IdParams, requiredText, route } from '../contract';

export const LinkInput = z.object({
  group: requiredText(100),
  title: requiredText(200),
  url: requiredText(2000)
    .regex(/^https?:\/\/\S+$/i, { error: 'Must start with http:// or https://', abort: true })
    .check(z.url()),
  authenticated: z.boolean().default(false).describe('Opens signed in, through a one-time URL'),
});
export type LinkInput = z.infer<typeof LinkInput>;

export const LinkItem = z.object({ id: Id, ...LinkInput.shape }).meta({ id: 'LinkItem' });
export type LinkItem = z.infer<typeof LinkItem>;

export const linkRoutes = {
  list: route({
    method: 'get',
    path: '/links',
    access: 'staff',
    summary: 'Links, by group and title',
    reply: z.array(LinkItem),
  }),
  ticket: route({
    method: 'post',
    path: '/links/:id/ticket',
    access: 'staff',
    summary: 'A URL that signs the caller in once, within 60 seconds. A plain link gets no ticket.',
    params: IdParams,
    reply: z.object({ url: z.string() }),
  }),
};

export const linkResource = resourceRoutes('links', { input: LinkInput, stored: LinkItem });

// A missing or repeated parameter counts as empty, so that it is refused in CAS's XML and not in JSON.
const CasParameter = z.string().catch('');

export const casRoutes = ['/cas/serviceValidate', '/cas/p3/serviceValidate'].map((path) =>
  route({
    method: 'get',
    path,
    access: 'public',
    summary: "Spend a one-time URL's ticket, and answer in CAS's XML",
    query: z.object({ service: CasParameter, ticket: CasParameter }),
    media: 'application/xml; charset=utf-8',
  }),
);
