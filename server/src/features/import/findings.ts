import { MAX_LISTED_PROBLEMS, type ImportProblem } from '@university-staff/core/import';
import { toMessage, type Wording } from './wording';

/** Where in the files something is. */
export interface Place {
  file: string;
  row?: number;
}

/** Problems or notes about the files. All are counted, but a file that is wrong throughout fills no memory. */
export class Findings {
  count = 0;
  private readonly listed: ImportProblem[] = [];

  add({ file, row }: Place, column: string | null, wording: Wording) {
    this.count += 1;
    if (this.count > MAX_LISTED_PROBLEMS) return;
    this.listed.push({ file, row: row ?? null, column, ...toMessage(wording) });
  }

  list() {
    return this.listed.toSorted((a, b) => a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0));
  }
}
