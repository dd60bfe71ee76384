import { mondayOf } from '@university-staff/core/calendar';
import { menuResource, menuRoutes, type MenuDay } from '@university-staff/core/menu';
import type { MenuWeek } from '../../generated/prisma/client';
import type { Feature } from '../../platform/context';
import { dayOf } from '../../platform/database/parsers';
import { Refusal } from '../../platform/errors';
import { handle } from '../../platform/http/endpoint';
import { inSpanishOrder } from '../../platform/spanishOrder';
import { dayAt } from '../../platform/zone';
import { resourceEndpoints } from '../admin/resource';

const toRecord = (week: MenuWeek) => ({
  ...week,
  weekStart: dayOf(week.weekStart),
  days: week.days as MenuDay[],
});

export const menu: Feature = ({ db: { prisma }, clock, settings }) => ({
  endpoints: [
    handle(menuRoutes.sites, async () => {
      const sites = await prisma.menuWeek.groupBy({ by: ['siteName'] });
      return sites.map(({ siteName }) => siteName).sort(inSpanishOrder);
    }),
    handle(menuRoutes.week, async ({ query: { site, week } }) => {
      const weekStart = new Date(mondayOf(week ?? dayAt(settings.timeZone, clock.now())));
      const published = await prisma.menuWeek.findUnique({
        where: { siteName_weekStart: { siteName: site, weekStart } },
      });
      if (!published) throw new Refusal('not_published');
      return toRecord(published);
    }),
    ...resourceEndpoints(menuResource, {
      model: prisma.menuWeek,
      list: (range) =>
        prisma.menuWeek.findMany({ ...range, orderBy: [{ weekStart: 'desc' }, { siteName: 'asc' }] }),
      toData: ({ siteName, weekStart, days }) => ({
        siteName,
        weekStart: new Date(weekStart),
        days: days.toSorted((a, b) => inSpanishOrder(a.date, b.date)),
      }),
      toRecord,
    }),
  ],
});
