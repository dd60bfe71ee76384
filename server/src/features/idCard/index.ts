import { timingSafeEqual } from 'node:crypto';
import type { IdKey, Staff } from '@university-staff/core/auth';
import { toInstant } from '@university-staff/core/calendar';
import { idCardRoutes, isCardValid, QR_PERIOD, qrKeyId, qrPayload } from '@university-staff/core/idCard';
import type { Feature } from '../../platform/context';
import { handle } from '../../platform/http/endpoint';
import { dayAt } from '../../platform/zone';
import { STAFF_COLUMNS } from '../auth';

/** One minute either way allows for a phone that has been offline, and for a slow scan. */
function isCurrent(qr: string, key: IdKey, now: number) {
  const shown = Buffer.from(qr);
  return [now - QR_PERIOD, now, now + QR_PERIOD]
    .map((instant) => Buffer.from(qrPayload(key, instant)))
    .some((expected) => expected.length === shown.length && timingSafeEqual(expected, shown));
}

export const idCard: Feature = ({ db, clock, settings }) => ({
  endpoints: [
    handle(idCardRoutes.verify, async ({ body: { qr } }) => {
      const id = qrKeyId(qr);
      if (!id) return { valid: false };
      const [holder] = await db.sql<Staff & { secret: string }>(
        `SELECT ${STAFF_COLUMNS}, id_key_secret AS secret FROM sessions JOIN staff ON staff.id = staff_id
         WHERE id_key_id = $1 AND staff.active AND expires_at > $2`,
        [id, toInstant(Date.now())],
      );
      if (!holder) return { valid: false };
      const { secret, ...staff } = holder;
      const now = clock.now();
      const valid = isCurrent(qr, { id, secret }, now) && isCardValid(staff, dayAt(settings.timeZone, now));
      return valid ? { valid, staff } : { valid };
    }),
  ],
});
