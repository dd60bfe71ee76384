import { randomBytes } from 'node:crypto';
import type { Staff, Tokens } from '@university-staff/core/auth';
import { DAY, MINUTE, toInstant } from '@university-staff/core/calendar';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Guards, StaffCaller } from '../../platform/http/endpoint';
import { tokenKind } from '../../platform/tokens';
import { STAFF_COLUMNS } from './staff';

const ACCESS_LIFETIME = 60 * MINUTE;
const IDLE_LIFETIME = 30 * DAY;

const accessTokens = ({ settings }: Context) =>
  tokenKind(settings.tokenSecret, 'staff', z.object({ sid: z.string() }));

export function createSessions(context: Context) {
  const { db, settings } = context;
  const access = accessTokens(context);
  const refreshes = tokenKind(
    settings.tokenSecret,
    'refresh',
    z.object({ sid: z.string(), generation: z.int() }),
  );
  const tokensFor = (sid: string, generation: number): Tokens => ({
    token: access.sign({ sid }, ACCESS_LIFETIME),
    refreshToken: refreshes.sign({ sid, generation }, IDLE_LIFETIME),
  });

  return {
    async start(staffId: string) {
      const idKey = { id: randomBytes(12).toString('base64url'), secret: randomBytes(32).toString('hex') };
      const expiresAt = new Date(Date.now() + IDLE_LIFETIME);
      const session = await db.prisma.session.create({
        data: { staffId, idKeyId: idKey.id, idKeySecret: idKey.secret, expiresAt },
      });
      return { ...tokensFor(session.id, session.generation), idKey };
    },

    /** Using a token retires only those before it, so a reply that was lost costs nothing. */
    async refresh(refreshToken: string) {
      const claims = refreshes.verify(refreshToken);
      if (!claims) throw new Refusal('session_expired');
      const renewed = await db.sql(
        `UPDATE sessions SET generation = $2, expires_at = $3 FROM staff
         WHERE sessions.id = $1 AND generation <= $2 AND staff.id = staff_id AND staff.active
         RETURNING sessions.id`,
        [claims.sid, claims.generation, toInstant(Date.now() + IDLE_LIFETIME)],
      );
      if (renewed.length === 0) throw new Refusal('session_expired');
      return tokensFor(claims.sid, claims.generation + 1);
    },

    async end(id: string) {
      await db.prisma.session.deleteMany({ where: { id } });
    },

    async forgetExpired() {
      await db.prisma.session.deleteMany({ where: { expiresAt: { lt: new Date() } } });
    },
  };
}

const STAFF_OF_SESSION = {
  name: 'staff_of_session',
  text: `SELECT ${STAFF_COLUMNS} FROM sessions JOIN staff ON staff.id = staff_id
         WHERE sessions.id = $1 AND staff.active`,
};

/** The session is read on every call, so that signing out and deactivation take effect at once. */
export function staffGuards(context: Context): Pick<Guards, 'staff' | 'academic'> {
  const access = accessTokens(context);
  async function staff(token: string): Promise<StaffCaller> {
    const sessionId = access.verify(token)?.sid;
    const [member] = sessionId ? await context.db.sql<Staff>(STAFF_OF_SESSION, [sessionId]) : [];
    if (!sessionId || !member) throw new Refusal('unauthenticated');
    return { staff: member, sessionId };
  }
  async function academic(token: string) {
    const caller = await staff(token);
    if (caller.staff.role !== 'academic') throw new Refusal('forbidden');
    return caller;
  }
  return { staff, academic };
}
