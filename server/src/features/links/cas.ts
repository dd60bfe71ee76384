import { randomBytes } from 'node:crypto';
import { SECOND, toInstant } from '@university-staff/core/calendar';
import type { Context } from '../../platform/context';

const TICKET_LIFETIME = 60 * SECOND;
// CAS clients need only accept 32 characters.
const TICKET_LENGTH = 32;
const TICKET_FORMAT = /^ST-[0-9a-f]+$/;

/** A URL as its server sees it: a browser normalises it and keeps the fragment to itself. */
const asService = (url: string) =>
  URL.canParse(url) ? Object.assign(new URL(url), { hash: '' }).href.replace(/\?$/, '') : undefined;

/** The link's URL with a new ticket. Its own query stays as it is, since the portal sends that back. */
export async function oneTimeUrl({ db, clock }: Context, linkUrl: string, sessionId: string) {
  const ticket = `ST-${randomBytes(16).toString('hex')}`.slice(0, TICKET_LENGTH);
  const expiresAt = new Date(clock.now() + TICKET_LIFETIME);
  await db.prisma.linkTicket.create({ data: { ticket, sessionId, service: linkUrl, expiresAt } });
  const url = new URL(linkUrl);
  url.search += `${url.search ? '&' : '?'}ticket=${ticket}`;
  return url.href;
}

const escapeXml = (text: string) =>
  text.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' ').replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const serviceResponse = (content: string) =>
  `<cas:serviceResponse xmlns:cas="http://www.yale.edu/tp/cas">\n  ${content}\n</cas:serviceResponse>\n`;

const failure = (code: string, message: string) =>
  serviceResponse(`<cas:authenticationFailure code="${code}">${message}</cas:authenticationFailure>`);

async function spend({ db }: Context, ticket: string) {
  if (!TICKET_FORMAT.test(ticket)) return undefined;
  const [spent] = await db.sql<{ service: string; expiresAt: string; username: string; name: string }>(
    `DELETE FROM link_tickets USING sessions JOIN staff ON staff.id = staff_id AND staff.active
     WHERE ticket = $1 AND sessions.id = session_id
     RETURNING service, link_tickets.expires_at AS "expiresAt", username, name`,
    [ticket],
  );
  return spent;
}

/** Answers CAS's service validation. Any attempt spends the ticket, even one that fails. */
export async function validateTicket(context: Context, service: string, ticket: string) {
  const spent = await spend(context, ticket);
  if (!service || !ticket) return failure('INVALID_REQUEST', 'Both service and ticket are required');
  if (!spent || spent.expiresAt <= toInstant(context.clock.now()))
    return failure('INVALID_TICKET', 'The ticket is unknown, spent or expired');
  if (asService(service) !== asService(spent.service))
    return failure('INVALID_SERVICE', 'The ticket is for another service');
  return serviceResponse(`<cas:authenticationSuccess>
    <cas:user>${escapeXml(spent.username)}</cas:user>
    <cas:attributes><cas:displayName>${escapeXml(spent.name)}</cas:displayName></cas:attributes>
  </cas:authenticationSuccess>`);
}

export async function forgetExpiredTickets({ db, clock }: Context) {
  await db.prisma.linkTicket.deleteMany({ where: { expiresAt: { lt: new Date(clock.now()) } } });
}
