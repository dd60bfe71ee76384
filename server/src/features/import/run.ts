import type { ImportReport } from '@university-staff/core/import';
import type { Clock } from '../../platform/clock';
import type { Sql } from '../../platform/database/types';
import type { Input } from './files/layouts';
import type { Findings } from './findings';

/** One import, inside its transaction. */
export interface Run extends Pick<ImportReport, 'changes' | 'removals'> {
  sql: Sql;
  clock: Clock;
  timeZone: string;
  input: Input;
  problems: Findings;
  notes: Findings;
  onStep(step: string): void;
  /** What the saved records mean for the blocks. */
  stale: {
    courses: Set<string>;
    terms: Set<string>;
    holidays: Set<string>;
    /** Sections that had no schedule before this import. */
    firstSchedules: Set<string>;
  };
}
