import { DAY, type UtcOffset } from '@university-staff/core/calendar';
import { universityRoutes } from '@university-staff/core/university';
import type { Feature } from '../../platform/context';
import { dayOf } from '../../platform/database/parsers';
import { handle } from '../../platform/http/endpoint';
import { offsetsAround } from '../../platform/zone';

export const university: Feature = ({ db, clock, settings }) => {
  // Scanning a zone's changes takes milliseconds, and the route is public, so it is done once a day.
  let scanned: { day: number; offsets: UtcOffset[] } | undefined;
  function utcOffsets() {
    const day = Math.floor(clock.now() / DAY);
    if (scanned?.day !== day) scanned = { day, offsets: offsetsAround(settings.timeZone, day * DAY) };
    return scanned.offsets;
  }

  return {
    endpoints: [
      handle(universityRoutes.health, async () => {
        await db.sql('SELECT 1');
        return { status: 'ok' as const };
      }),
      handle(universityRoutes.university, async () => ({
        name: settings.universityName,
        demo: settings.mode === 'demo',
        timeZone: settings.timeZone,
        utcOffsets: utcOffsets(),
        minimumAttendance: settings.minimumAttendance,
        blockTimes: await db.prisma.blockTime.findMany({ orderBy: { blockNo: 'asc' } }),
      })),
      handle(universityRoutes.holidays, async ({ query: { from, to } }) => {
        const holidays = await db.prisma.holiday.findMany({
          where: { date: { gte: from ? new Date(from) : undefined, lte: to ? new Date(to) : undefined } },
          orderBy: { date: 'asc' },
        });
        return holidays.map(({ date, localName }) => ({ date: dayOf(date), localName }));
      }),
    ],
  };
};
