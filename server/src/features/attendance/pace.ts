import { SECOND } from '@university-staff/core/calendar';

const PAUSE = { shortest: 50, longest: SECOND };
/** Check-ins to a batch, between which the pause grows from shortest to longest. Batches fill as check-ins queue. */
const BATCH = { calm: 8, crowded: 16 };
/** One large batch after a slow commit is no crowd. */
const FEWEST_BATCHES = 10;

export type Pace = ReturnType<typeof createPace>;

/** How often live rosters move. While check-ins queue, they move in larger steps and leave the process to them. */
export function createPace() {
  let checkIns = 0;
  let batches = 0;
  return {
    noteBatch(size: number) {
      checkIns += size;
      batches += 1;
    },
    nextPause() {
      const meanSize = checkIns / Math.max(batches, FEWEST_BATCHES);
      checkIns = batches = 0;
      const strain = Math.min(1, Math.max(0, (meanSize - BATCH.calm) / (BATCH.crowded - BATCH.calm)));
      return PAUSE.shortest + strain * (PAUSE.longest - PAUSE.shortest);
    },
  };
}
