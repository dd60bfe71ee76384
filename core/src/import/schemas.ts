import { z } from 'zod';
import { Count, Id } from '../contract';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 1_000_000;
export const MAX_IMPORT_FILES = 50;
export const MAX_LISTED_PROBLEMS = 10_000;

/** Also the names of the files, or of a workbook's sheets. */
export const ImportKind = z.enum([
  'terms',
  'block_times',
  'staff',
  'students',
  'sections',
  'teaching',
  'schedule',
  'enrolments',
  'holidays',
]);
export type ImportKind = z.infer<typeof ImportKind>;

export const ChangeKind = z.enum([...ImportKind.options, 'blocks']);
export type ChangeKind = z.infer<typeof ChangeKind>;

export const ChangeCounts = z.object({ added: Count, changed: Count, removed: Count });
export type ChangeCounts = z.infer<typeof ChangeCounts>;

/** What an import says of a file, a row or a limit. */
export const ImportMessage = z.object({
  message: z.string().describe('In English'),
  translations: z.object({ es: z.string() }),
});
export type ImportMessage = z.infer<typeof ImportMessage>;

export const ImportProblem = z
  .object({
    file: z.string().describe('For a workbook, its name and the sheet, as in `term.xlsx:students`'),
    row: z.int().nullable().describe('The line that a spreadsheet shows; null for the whole file'),
    column: z.string().nullable(),
    ...ImportMessage.shape,
  })
  .meta({ id: 'ImportProblem' });
export type ImportProblem = z.infer<typeof ImportProblem>;

/** Something that an import takes from a section, and that needs `allowRemovals`. */
const Removal = z
  .object({
    sectionId: Id,
    kind: z.enum(['teachers', 'slots', 'students']),
    items: z.array(z.string()).describe('Ids of people, or slots as in `Monday 3`'),
    ...ImportMessage.shape,
  })
  .meta({ id: 'Removal' });

export const ImportReport = z
  .object({
    dryRun: z.boolean(),
    changes: z.record(ChangeKind, ChangeCounts),
    removals: z.array(Removal),
    notes: z.array(ImportProblem).describe('Rows that were accepted but may not do what was meant'),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof ImportReport>;

/** What a 422 `import_invalid` adds to the refusal. */
export const ImportProblems = z.object({ problems: z.array(ImportProblem), problemCount: Count });
export type ImportProblems = z.infer<typeof ImportProblems>;

/** What a 409 `confirm_removals` adds to the refusal. */
export const ImportRemovals = ImportReport.pick({ removals: true });
export type ImportRemovals = z.infer<typeof ImportRemovals>;
