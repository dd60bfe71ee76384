import { SECOND } from '@university-staff/core/calendar';

const PAUSE = { shortest: 50, longest: SECOND };
/** Check-ins to a batch, between which the pause grows from shortest to longest. Batches fill as check-ins queue. */
const BATCH = { calm: 5, crowded: 12 };
/** A few large batches, such as after a slow commit, are no crowd. */
const FEWEST_BATCHES = 20;
/** How long a batch takes to count half as much. */
const HALF_LIFE = SECOND / 2;

export type Pace = ReturnType<typeof createPace>;

/** How often live rosters move. While check-ins queue, they move in larger steps and leave the process to them. */
export function createPace(now = () => performance.now()) {
  let checkIns = 0;
  let batches = 0;
  let fadedAt = now();
  function fade() {
    const share = 0.5 ** ((now() - fadedAt) / HALF_LIFE);
    fadedAt = now();
    checkIns *= share;
    batches *= share;
  }
  return {
    noteBatch(size: number) {
      fade();
      checkIns += size;
      batches += 1;
    },
    nextPause() {
      fade();
      const meanSize = checkIns / Math.max(batches, FEWEST_BATCHES);
      const strain = Math.min(1, Math.max(0, (meanSize - BATCH.calm) / (BATCH.crowded - BATCH.calm)));
      return PAUSE.shortest + strain * (PAUSE.longest - PAUSE.shortest);
    },
  };
}
