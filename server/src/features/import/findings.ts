import { MAX_LISTED_PROBLEMS, type ImportProblem } from '@university-staff/core/import';

/** Where in the files something is. */
export interface Place {
  file: string;
  row?: number;
}

/** Problems or notes about the files. All are counted, but a file that is wrong throughout fills no memory. */
export class Findings {
  count = 0;
  private readonly listed: ImportProblem[] = [];

  add({ file, row }: Place, column: string | null, message: string) {
    this.count += 1;
    if (this.count <= MAX_LISTED_PROBLEMS) this.listed.push({ file, row: row ?? null, column, message });
  }

  list() {
    return this.listed.toSorted((a, b) => a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0));
  }
}

const QUOTED_LENGTH = 60;

/** A cell's text as a message shows it. */
export const quoted = (text: string) =>
  JSON.stringify(text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text);
