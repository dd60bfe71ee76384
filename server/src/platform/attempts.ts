import { MINUTE, toInstant } from '@university-staff/core/calendar';
import type { Context } from './context';
import { Refusal } from './errors';

export const MAX_FAILED_ATTEMPTS = 10;
const ATTEMPT_WINDOW = 10 * MINUTE;

interface Attempt {
  kind: 'staff' | 'admin';
  username: string;
  address: string | undefined;
}

/** Runs a password check, unless this username has failed too often from this address. */
export async function checkPassword(
  { db, clock }: Context,
  attempt: Attempt,
  isRight: () => Promise<boolean>,
) {
  const now = clock.now();
  const subject = `${attempt.address} ${attempt.username}`;
  // The attempt counts as failed until it succeeds, so that guesses sent together cannot pass the limit.
  const [counted] = await db.transaction(async (sql) => {
    await sql('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [subject]);
    return sql<{ id: number }>(
      `INSERT INTO failed_attempts (kind, subject, failed_at)
       SELECT $1, $2, $3
       WHERE (SELECT count(*) FROM failed_attempts
              WHERE kind = $1 AND subject = $2 AND failed_at > $4 AND failed_at <= $5) < $6
       RETURNING id`,
      [attempt.kind, subject, toInstant(now), ...attemptWindow(now), MAX_FAILED_ATTEMPTS],
    );
  });
  if (!counted) throw new Refusal('too_many_attempts');

  let isWrong = false;
  try {
    isWrong = !(await isRight());
  } finally {
    if (!isWrong) await db.prisma.failedAttempt.deleteMany({ where: { id: counted.id } });
  }
  if (isWrong) throw new Refusal('bad_credentials');
}

/** The span in which failures count. It reaches a little past now, since processes' clocks differ. */
export const attemptWindow = (now: number) => [toInstant(now - ATTEMPT_WINDOW), toInstant(now + MINUTE)];

export async function forgetOldAttempts({ db, clock }: Context) {
  await db.prisma.failedAttempt.deleteMany({
    where: { failedAt: { lt: new Date(clock.now() - ATTEMPT_WINDOW) } },
  });
}
