import {
  ImportProblems,
  ImportRemovals,
  type ImportProblem,
  type ImportReport,
} from '@university-staff/core/import';
import { Refusal } from '../../platform/errors';

const describeFinding = ({ file, row, column, message }: ImportProblem) =>
  `${[file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ')}: ${message}`;

const listOf = (title: string, items: string[]) =>
  items.length > 0 ? [title, ...items.map((item) => `  ${item}`)] : [];

const removalsIn = ({ removals }: ImportRemovals) => removals.map(({ message }) => message);

function describeReport(report: ImportReport) {
  const changes = Object.entries(report.changes)
    .filter(([, { added, changed, removed }]) => added + changed + removed > 0)
    .map(([kind, n]) => `${kind.padEnd(12)} ${n.added} added, ${n.changed} changed, ${n.removed} removed`);
  return [
    ...listOf(report.dryRun ? 'A dry run; nothing was saved. The import would give:' : 'Imported:', changes),
    ...(changes.length === 0 ? ['The files match what is stored; nothing changes.'] : []),
    ...listOf(report.dryRun ? 'Removals that need --allow-removals:' : 'Removals:', removalsIn(report)),
    ...listOf('Notes:', report.notes.map(describeFinding)),
  ];
}

function describeRefusal({ reason, message, details }: Refusal) {
  if (reason === 'confirm_removals') {
    const title = 'Nothing was imported. If these removals are meant, add --allow-removals:';
    return listOf(title, removalsIn(ImportRemovals.parse(details)));
  }
  if (reason !== 'import_invalid') return [message];
  const { problems, problemCount } = ImportProblems.parse(details);
  const unlisted = problemCount > problems.length ? [`and ${problemCount - problems.length} more`] : [];
  return listOf(`${message}:`, [...problems.map(describeFinding), ...unlisted]);
}

/** Runs an import, and tells how it ended as a terminal shows it. */
export async function describeOutcome(run: () => Promise<ImportReport>) {
  try {
    return { status: 0, text: describeReport(await run()).join('\n') };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.reason === 'confirm_removals' ? 2 : 1, text: describeRefusal(error).join('\n') };
  }
}
