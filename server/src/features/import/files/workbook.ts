import { on } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@university-staff/core/calendar';
import { paths } from '../../../paths';
import { Refusal } from '../../../platform/errors';
import { ROWS_PER_BATCH } from '../batches';
import { MEGABYTE, tooLarge } from '../limits';
import { aboutFiles } from '../wording/files';
import type { RawCell } from './header';

// A million rows that LibreOffice saved come to 230.
const MAX_UNPACKED_MEGABYTES = 300;
// Empty cells before a filled one count, though they take no room in the file.
const MAX_CELLS = 20_000_000;
// Enough for a million different texts, which the reader holds at once.
const HEAP_MEGABYTES = 768;
const PATIENCE = 3 * MINUTE;

type Message =
  /** `start` is the index of the first of these rows in its sheet. */
  { type: 'rows'; sheet: string; start: number; rows: RawCell[][] } | { type: 'unreadable' };

const tooLargeWhenOpened = () => tooLarge(aboutFiles.tooLargeUnpacked(MAX_UNPACKED_MEGABYTES, MAX_CELLS));

/** Gives the rows of each sheet that has any, in order, or says that the workbook is unreadable. */
export async function* readWorkbook(bytes: Buffer): AsyncGenerator<Message> {
  const worker = new Worker(paths.workbookReader, {
    workerData: {
      bytes,
      maxUnpackedBytes: MAX_UNPACKED_MEGABYTES * MEGABYTE,
      maxCells: MAX_CELLS,
      rowsPerMessage: ROWS_PER_BATCH,
    },
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });
  // The loop below hears of a failure. One that comes after it must not end the process.
  worker.on('error', () => undefined);
  try {
    const until = { close: ['exit'], signal: AbortSignal.timeout(PATIENCE) };
    for await (const [message] of on(worker, 'message', until)) {
      if (message.type === 'end') return;
      if (message.type === 'tooLarge') throw tooLargeWhenOpened();
      yield message;
      await nextTurn();
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') throw tooLargeWhenOpened();
  } finally {
    await worker.terminate();
  }
  yield { type: 'unreadable' };
}
