import { z } from 'zod';
import { resourceRoutes } from '../admin';
import { Day, Id, requiredText, route } from '../contract';
import { ImportReport } from './schemas';

const Flag = z.stringbool().default(false);

export const importRoutes = {
  run: route({
    method: 'post',
    path: '/admin/import',
    access: 'registrar',
    summary: "Import a term's CSV files or workbook, all or nothing",
    upload: true,
    // Strict, since a misspelt dryRun would otherwise import for real.
    query: z.strictObject({ dryRun: Flag, allowRemovals: Flag }),
    reply: ImportReport,
    refusals: ['import_invalid', 'confirm_removals'],
  }),
};

export const HolidayInput = z.object({ date: Day, localName: requiredText(200) });
export type HolidayInput = z.infer<typeof HolidayInput>;

export const StoredHoliday = HolidayInput.extend({ id: Id });
export type StoredHoliday = z.infer<typeof StoredHoliday>;

export const holidayRoutes = resourceRoutes('holidays', {
  input: HolidayInput,
  stored: StoredHoliday,
  access: 'registrar',
});
