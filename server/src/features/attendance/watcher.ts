import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@university-staff/core/calendar';
import type { Context } from '../../platform/context';
import { columnsOf } from '../../platform/database/columns';
import { Refusal } from '../../platform/errors';
import { BLOCK_COLUMNS, revisionOf, type StoredBlock } from './blocks';
import type { Pace } from './pace';

const LONGEST_WAIT = 10 * SECOND;
const MAX_WAITS = 10_000;

const CHANGED_BLOCKS = {
  name: 'changed_blocks',
  timeout: SECOND,
  text: `SELECT changed.* FROM unnest($1::text[], $2::integer[]) AS seen (block_id, seen_revision),
         LATERAL (SELECT ${BLOCK_COLUMNS} FROM blocks WHERE id = block_id AND revision <> seen_revision LIMIT 1) AS changed`,
};

interface Wait {
  block: StoredBlock;
  revision: string;
  end(block?: StoredBlock): void;
}

/**
 * Wakes waiting rosters. One statement looks at all watched blocks many times a second, so a wait holds no
 * connection. Unlike a notification, a look cannot be lost to a crash after a commit or a database restart.
 */
export function createWatcher({ db, clock, stopping }: Context, pace: Pace) {
  const waits = new Set<Wait>();
  let isLooking = false;

  async function look() {
    const asked = [...waits];
    const seen = columnsOf(
      asked.map(({ block }) => block),
      ['id', 'revision'],
    );
    // While the database is down the waits go on, and the next look finds whatever they missed.
    const rows = await db.sql<StoredBlock>(CHANGED_BLOCKS, seen).catch(() => []);
    const changed = new Map(rows.map((block) => [block.id, block]));
    const now = clock.now();
    for (const wait of asked) {
      const block = changed.get(wait.block.id) ?? wait.block;
      if (revisionOf(block, now) !== wait.revision) wait.end(block);
    }
  }

  async function lookWhileWatched() {
    isLooking = true;
    while (waits.size > 0) {
      await sleep(pace.nextPause());
      if (waits.size > 0) await look();
    }
    isLooking = false;
  }

  stopping.addEventListener('abort', () => waits.forEach((wait) => wait.end()));

  /** The block once its revision differs, or undefined if the wait ends first. */
  return (block: StoredBlock, revision: string, caller: NodeJS.EventEmitter) =>
    new Promise<StoredBlock | undefined>((resolve) => {
      if (stopping.aborted) return resolve(undefined);
      if (waits.size >= MAX_WAITS) throw new Refusal('unavailable');
      const wait: Wait = {
        block,
        revision,
        end(changed) {
          clearTimeout(timer);
          waits.delete(wait);
          resolve(changed);
        },
      };
      const timer = setTimeout(wait.end, LONGEST_WAIT);
      caller.once('close', () => wait.end());
      waits.add(wait);
      if (!isLooking) void lookWhileWatched();
    });
}
