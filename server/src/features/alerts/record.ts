import { ALERT_LIMITS, untoldSections, type AlertInput } from '@university-staff/core/alerts';
import { toInstant } from '@university-staff/core/calendar';
import type { Context } from '../../platform/context';
import type { Sql } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';
import { AT_ONCE } from '../../platform/outbox';
import { dayAt } from '../../platform/zone';
import { cancelBlock, lockBlock } from '../attendance';
import { enrolledToday } from '../courses';

/** A merged section is not enough: only its own teachers notify its students. */
async function requireTeaching(sql: Sql, sectionIds: string[], staffId: string) {
  const sections = await sql<{ teaches: boolean }>(
    `SELECT EXISTS (SELECT FROM teaching WHERE section_id = sections.id AND staff_id = $2) AS teaches
     FROM sections WHERE id = ANY ($1)`,
    [sectionIds, staffId],
  );
  if (sections.length < sectionIds.length) throw new Refusal('not_found');
  if (!sections.every(({ teaches }) => teaches))
    throw new Refusal('forbidden', 'Only the teachers of a section can notify it');
}

async function countAgainstLimit(sql: Sql, sectionIds: string[], day: string) {
  // Sorted, so that two senders lock the rows in the same order.
  const counts = await sql<{ sent: number }>(
    `INSERT INTO alert_counts SELECT unnest($1::text[]), $2, 1
     ON CONFLICT (section_id, day) DO UPDATE SET sent = alert_counts.sent + 1 RETURNING sent`,
    [sectionIds.toSorted(), day],
  );
  if (counts.some(({ sent }) => sent > ALERT_LIMITS.perSectionAndDay)) throw new Refusal('alert_limit');
}

async function sectionsToldOf(sql: Sql, blockId: string) {
  const told = await sql<{ id: string }>(
    'SELECT unnest(section_ids) AS id FROM student_alerts WHERE block_id = $1',
    [blockId],
  );
  return told.map(({ id }) => id);
}

/** Stores an alert as due for delivery, counts it and cancels its block: all or nothing, once for each id. */
export async function recordAlert(context: Context, alert: AlertInput, senderId: string) {
  const { db, clock, settings } = context;
  const { id, category, title, body } = alert;
  const sectionIds = [...new Set(alert.sectionIds)];
  const blockId = category === 'cancellation' ? alert.blockId : null;
  const now = clock.now();
  await requireTeaching(db.sql, sectionIds, senderId);
  const studentIds = await enrolledToday(context, sectionIds);

  await db.transaction(async (sql) => {
    const block = blockId ? await lockBlock(sql, blockId, senderId) : undefined;
    const untold = block
      ? untoldSections(block.sectionIds, [...sectionIds, ...(await sectionsToldOf(sql, block.id))])
      : [];
    const created = await sql(
      `INSERT INTO student_alerts (id, sender_id, section_ids, category, title, body, block_id,
         untold_section_ids, unreached_student_ids, recipients, sent_at, due_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, cardinality($9::text[]), $10, $11)
       ON CONFLICT DO NOTHING RETURNING id`,
      [id, senderId, sectionIds, category, title, body, blockId, untold, studentIds, toInstant(now), AT_ONCE],
    );
    if (created.length === 0) return;
    if (block) await cancelBlock(sql, block, now);
    await countAgainstLimit(sql, sectionIds, dayAt(settings.timeZone, now));
  });
}
