import { z } from 'zod';
import { route } from '../contract';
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
