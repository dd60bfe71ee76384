import { casRoutes, linkResource, linkRoutes, type LinkInput } from '@university-staff/core/links';
import type { Feature } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { handle } from '../../platform/http/endpoint';
import { inSpanishOrder } from '../../platform/spanishOrder';
import { createJob } from '../../platform/jobs';
import { within } from '../admin/listing';
import { resourceEndpoints } from '../admin/resource';
import { forgetExpiredTickets, oneTimeUrl, validateTicket } from './cas';

export const links: Feature = (context) => {
  const { db, log, settings } = context;
  const mayReceiveTickets = (url: string) => settings.linkOrigins.includes(new URL(url).origin);

  async function list() {
    const all = await db.prisma.link.findMany();
    return all.sort((a, b) => inSpanishOrder(a.group, b.group) || inSpanishOrder(a.title, b.title));
  }

  function checked(link: LinkInput) {
    if (!link.authenticated) return link;
    if (!mayReceiveTickets(link.url)) {
      const allowed = settings.linkOrigins.join(', ') || 'none is configured';
      throw new Refusal('invalid', `url: An authenticated link must point to a listed origin (${allowed})`);
    }
    if (new URL(link.url).searchParams.has('ticket'))
      throw new Refusal('invalid', 'url: An authenticated link cannot have a ticket parameter of its own');
    return link;
  }

  return {
    endpoints: [
      handle(linkRoutes.list, list),
      handle(linkRoutes.ticket, async ({ params, sessionId }) => {
        const link = await db.prisma.link.findUnique({ where: params });
        if (!link) throw new Refusal('not_found');
        if (!link.authenticated) return { url: link.url };
        // The list of origins may have shrunk since the link was saved.
        if (!mayReceiveTickets(link.url))
          throw new Refusal('forbidden', 'This site is no longer trusted for signing in');
        return { url: await oneTimeUrl(context, link.url, sessionId) };
      }),
      ...casRoutes.map((route) =>
        handle(route, async ({ query }) => ({
          content: await validateTicket(context, query.service, query.ticket),
        })),
      ),
      ...resourceEndpoints(linkResource, {
        model: db.prisma.link,
        list: (range) => list().then(within(range)),
        toData: checked,
        toRecord: (link) => link,
      }),
    ],
    jobs: [createJob('link tickets', log, () => forgetExpiredTickets(context))],
  };
};
