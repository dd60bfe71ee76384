import type { Block } from '@university-staff/core/attendance';
import type { TFunction } from 'i18next';

/** How many came to a block, or how many are expected. A class that is not held has no turnout. */
export function turnoutOf({ state, counts }: Block, t: TFunction) {
  if (state === 'holiday' || state === 'cancelled') return null;
  const wasTaken = state === 'open' || state === 'closed';
  return wasTaken ? t('courses.presentOf', counts) : t('common.students', { count: counts.roster });
}
