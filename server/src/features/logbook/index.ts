import { toInstant } from '@university-staff/core/calendar';
import { logbookRoutes } from '@university-staff/core/logbook';
import type { Feature } from '../../platform/context';
import { handle } from '../../platform/http/endpoint';
import { createOutbox } from '../../platform/outbox';
import { courseOf } from '../courses';
import { entriesOfSections, readEntry } from './entries';
import { saveEntry } from './save';

export const logbook: Feature = (context) => {
  const { db, clock, portal } = context;

  const outbox = createOutbox(context, 'logbook_entries', async (id) => {
    const { syncState, syncError, firstSyncedAt, ...entry } = await readEntry(db.sql, id);
    const sentAt = toInstant(clock.now());
    const verdict = await portal.saveEntry(entry);
    if ('reason' in verdict) return { columns: { sync_state: 'failed', sync_error: verdict.reason } };
    return {
      columns: { sync_state: 'synced', portal_ref: verdict.ref, first_synced_at: firstSyncedAt ?? sentAt },
    };
  });

  return {
    endpoints: [
      handle(logbookRoutes.save, async ({ body, staff }) => {
        const entry = await db.transaction((sql) => saveEntry(sql, body, staff.id, clock.now()));
        void outbox.tryNow(entry.id);
        return entry;
      }),
      handle(logbookRoutes.list, async ({ query, staff }) => {
        const { sectionIds } = await courseOf(db.sql, query.sectionId, staff.id);
        return entriesOfSections(db.sql, sectionIds);
      }),
    ],
    jobs: [outbox],
  };
};
