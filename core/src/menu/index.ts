import { z } from 'zod';
import { resourceRoutes } from '../admin';
import { addDays, weekdayOf } from '../calendar';
import { Count, Day, Id, requiredText, route } from '../contract';

export const Dish = z.object({ name: requiredText(200), price: Count.max(1_000_000).describe('In CLP') });
export type Dish = z.infer<typeof Dish>;

export const MenuDay = z.object({ date: Day, dishes: z.array(Dish).max(50) });
export type MenuDay = z.infer<typeof MenuDay>;

/** Monday to Friday of the week that starts on this Monday. */
export const menuDates = (weekStart: string) => [0, 1, 2, 3, 4].map((days) => addDays(weekStart, days));

const fields = { siteName: requiredText(100), weekStart: Day, days: z.array(MenuDay).max(5) };

export const MenuInput = z.object(fields).superRefine(({ weekStart, days }, context) => {
  const refuse = (message: string, ...path: (string | number)[]) =>
    context.addIssue({ code: 'custom', message, path });
  if (!Day.safeParse(weekStart).success) return;
  if (weekdayOf(weekStart) !== 1) return refuse('Must be a Monday', 'weekStart');
  const unused = new Set(menuDates(weekStart));
  days.forEach(({ date }, index) => {
    if (!unused.delete(date)) refuse('Must be Monday to Friday of that week, once', 'days', index, 'date');
  });
});
export type MenuInput = z.infer<typeof MenuInput>;

const MenuWeek = z.object({ id: Id, ...fields }).meta({ id: 'MenuWeek' });
export type MenuWeek = z.infer<typeof MenuWeek>;

export const menuRoutes = {
  sites: route({
    method: 'get',
    path: '/menus/sites',
    access: 'staff',
    summary: 'The names of the sites that have published a menu',
    reply: z.array(z.string()),
  }),
  week: route({
    method: 'get',
    path: '/menus',
    access: 'staff',
    summary: "A site's menu for the week that contains a date (default: today)",
    query: z.object({ site: fields.siteName, week: Day.optional() }),
    reply: MenuWeek,
    refusals: ['not_published'],
  }),
};

export const menuResource = resourceRoutes('menus', { input: MenuInput, stored: MenuWeek });
