import { SECOND } from '@university-staff/core/calendar';
import { importFiles, readPaths, describeOutcome, type ImportOptions } from '../features/import';
import { realClock } from '../platform/clock';
import { withProductionDatabase } from './database';

/** Prints a step to standard error once a second at most, so that a short import says nothing. */
function createProgress() {
  let lastShown = Date.now();
  return (step: string) => {
    if (Date.now() - lastShown < SECOND) return;
    lastShown = Date.now();
    console.error(`${step}...`);
  };
}

/** Runs the import command, and gives its exit status. */
export async function importFromDisk(paths: readonly string[], options: ImportOptions) {
  const { status, text } = await describeOutcome(async () => {
    const files = await readPaths(paths);
    return withProductionDatabase(({ db, timeZone }) =>
      importFiles({ db, timeZone, clock: realClock }, files, { ...options, onStep: createProgress() }),
    );
  });
  (status === 0 ? console.log : console.error)(text);
  return status;
}
