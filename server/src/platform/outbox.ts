import { SECOND, toInstant } from '@university-staff/core/calendar';
import { retryDelay } from '@university-staff/core/logbook';
import type { Context } from './context';
import { createJob, type Job } from './jobs';

// An outbox is any table whose rows must reach an outside service. It has these columns:
//   due_at        when to try next, or NULL when nothing is left to do
//   failures      failed tries in a row
//   version       raised by each edit and each claim, so that the reply to an earlier one is dropped
//   leased_until  keeps other processes off a row during a try, and lapses if this one dies

/** The `due_at` of new work. Being long past, it is due whatever a process's clock says. */
export const AT_ONCE = toInstant(0);

const LEASE = 30 * SECOND;
const TRIES_TOGETHER = 20;
const IS_DUE = 'due_at <= $1 AND (leased_until IS NULL OR leased_until <= $1)';

interface Outcome {
  /** What the try learned, by column name. */
  columns?: Record<string, unknown>;
  retry?: boolean;
}

export interface Outbox extends Job {
  /** Tries one row if it is due, without waiting for any other. It never rejects. */
  tryNow(id: string): Promise<void>;
}

/** `send` makes one try, with no connection held. If it throws, the row is retried. */
export function createOutbox(
  context: Context,
  table: string,
  send: (id: string) => Promise<Outcome>,
): Outbox {
  const { db, clock, log, stopping } = context;
  const underWay = new Map<string, Promise<void>>();

  async function attempt(id: string) {
    const now = clock.now();
    const lease = toInstant(now + LEASE);
    const [claim] = await db.sql<{ version: number; failures: number }>(
      `UPDATE ${table} SET leased_until = $3, version = version + 1
       WHERE id = (SELECT id FROM ${table} WHERE id = $2 AND ${IS_DUE} FOR UPDATE SKIP LOCKED)
       RETURNING version, failures`,
      [toInstant(now), id, lease],
    );
    if (!claim) return;

    const { columns, retry } = await send(id).catch((error: unknown): Outcome => {
      log.warn({ cause: String(error), table, id }, 'An outside call failed, and will be retried');
      return { retry: true };
    });
    const failures = retry ? claim.failures + 1 : 0;
    const dueAt = retry ? toInstant(now + retryDelay(failures)) : null;
    const changes = { ...columns, failures, due_at: dueAt, leased_until: null };
    const assignments = Object.keys(changes).map((column, index) => `${column} = $${index + 3}`);
    const recorded = await db.sql(
      `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = $1 AND version = $2 RETURNING id`,
      [id, claim.version, ...Object.values(changes)],
    );
    if (recorded.length > 0) return;
    await db.sql(`UPDATE ${table} SET leased_until = NULL WHERE id = $1 AND leased_until = $2`, [id, lease]);
  }

  // One row's tries follow each other, so that an edit never overtakes the text that it replaces.
  function tryNow(id: string) {
    const finished: Promise<void> = Promise.resolve(underWay.get(id))
      .then(() => attempt(id))
      .catch((error: unknown) => log.error({ err: error, table, id }, 'Could not record an outside call'))
      .finally(() => underWay.get(id) === finished && underWay.delete(id));
    underWay.set(id, finished);
    return finished;
  }

  const job = createJob(table, log, async () => {
    await Promise.all(underWay.values());
    const due = await db.sql<{ id: string }>(`SELECT id FROM ${table} WHERE ${IS_DUE} ORDER BY due_at`, [
      toInstant(clock.now()),
    ]);
    const queue = due.values();
    async function work() {
      for (const { id } of queue) if (!stopping.aborted) await tryNow(id);
    }
    await Promise.all(Array.from({ length: TRIES_TOGETHER }, work));
  });

  return {
    tryNow,
    run: job.run,
    settled: async () => void (await Promise.all([job.settled(), ...underWay.values()])),
  };
}
