import { authRoutes, type Staff } from '@university-staff/core/auth';
import { checkPassword, forgetOldAttempts } from '../../platform/attempts';
import type { Feature } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { handle } from '../../platform/http/endpoint';
import { createJob } from '../../platform/jobs';
import { createSessions } from './sessions';
import { STAFF_COLUMNS } from './staff';

export { staffGuards } from './sessions';
export { studentGuard, studentTokens } from './students';
export { STAFF_COLUMNS };

export const auth: Feature = (context) => {
  const { db, directory, log } = context;
  const sessions = createSessions(context);
  return {
    endpoints: [
      handle(authRoutes.login, async ({ body: { username, password }, request }) => {
        const attempt = { kind: 'staff', username, address: request.ip } as const;
        await checkPassword(context, attempt, () => directory.verify(username, password));
        const [staff] = await db.sql<Staff>(
          `SELECT ${STAFF_COLUMNS} FROM staff WHERE username = $1 AND active`,
          [username],
        );
        if (!staff) throw new Refusal('not_staff');
        return { ...(await sessions.start(staff.id)), staff };
      }),
      handle(authRoutes.refresh, ({ body }) => sessions.refresh(body.refreshToken)),
      handle(authRoutes.logout, ({ sessionId }) => sessions.end(sessionId)),
      handle(authRoutes.me, ({ staff }) => staff),
    ],
    jobs: [
      createJob('sign-in records', log, () =>
        Promise.all([sessions.forgetExpired(), forgetOldAttempts(context)]),
      ),
    ],
  };
};
