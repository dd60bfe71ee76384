import { setTimeout as sleep } from 'node:timers/promises';
import { alertRoutes, type StudentAlert } from '@university-staff/core/alerts';
import { DAY, toInstant } from '@university-staff/core/calendar';
import { OUTSIDE_TIMEOUT } from '../../outside/call';
import type { PushMessage } from '../../outside/push';
import type { Feature } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { handle } from '../../platform/http/endpoint';
import { AT_ONCE, createOutbox } from '../../platform/outbox';
import { recordAlert } from './record';

const RETRY_PERIOD = DAY;
const POLL_INTERVAL = 100;

export const alerts: Feature = (context) => {
  const { db, clock, log, push } = context;

  const outbox = createOutbox(context, 'student_alerts', async (id) => {
    const [message] = await db.sql<PushMessage>(
      `SELECT id AS "alertId", category, title, body, unreached_student_ids AS "studentIds"
       FROM student_alerts WHERE id = $1 AND sent_at >= $2`,
      [id, toInstant(clock.now() - RETRY_PERIOD)],
    );
    if (!message) return {};
    const unreached = await push.deliver(message);
    const retry = unreached.length > 0;
    if (retry) log.warn({ id, unreached: unreached.length }, 'An alert did not reach every student');
    return { columns: { unreached_student_ids: unreached }, retry };
  });

  async function find(id: string) {
    const [alert] = await db.sql<StudentAlert & { isUntried: boolean | null }>(
      `SELECT id, sender_id AS "senderId", section_ids AS "sectionIds", category, title, body,
         block_id AS "blockId", sent_at AS "sentAt", recipients, cardinality(unreached_student_ids) AS failed,
         recipients - cardinality(unreached_student_ids) AS delivered,
         untold_section_ids AS "untoldSectionIds", due_at = $2 AS "isUntried"
       FROM student_alerts WHERE id = $1`,
      [id, AT_ONCE],
    );
    return alert;
  }

  /** The first try may be another process's, so its end is read off the row. */
  async function afterFirstTry(id: string, senderId: string) {
    const deadline = Date.now() + OUTSIDE_TIMEOUT;
    for (let wait = 0; ; wait = POLL_INTERVAL) {
      const found = await find(id);
      if (found?.senderId !== senderId) throw new Refusal('forbidden');
      const { isUntried, ...alert } = found;
      if (!isUntried || Date.now() > deadline) return alert;
      await Promise.all([outbox.tryNow(id), sleep(wait)]);
    }
  }

  return {
    endpoints: [
      handle(alertRoutes.send, async ({ body, staff }) => {
        if (!(await find(body.id))) await recordAlert(context, body, staff.id);
        return afterFirstTry(body.id, staff.id);
      }),
    ],
    jobs: [outbox],
  };
};
