// Reads one XLSX file on a thread of its own, so that a workbook which is slow or huge when unpacked can neither
// stall the server nor exhaust its memory. It is plain JavaScript because Node loads it as it is, unbundled.
// It sends `messages` one at a time, each when the server has answered the one before.
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

const { bytes, maxUnpackedBytes, maxRows, rowsPerMessage } = workerData;
const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const FILLED_ROW_END = '</c></row>';

/** Unpacks without keeping anything, since a zip's own account of its sizes can be false. */
async function isTooLarge() {
  let [claimed, unpacked, rows] = [0, 0, 0];
  for await (const entry of Readable.from([file]).pipe(Parse({ forceStream: true }))) {
    claimed += entry.vars.uncompressedSize;
    if (claimed > maxUnpackedBytes) return true;
    for await (const chunk of entry) {
      unpacked += chunk.length;
      rows += chunk.latin1Slice().split(FILLED_ROW_END).length - 1;
      if (unpacked > maxUnpackedBytes || rows > maxRows) return true;
    }
  }
  return false;
}

async function* messages() {
  if (await isTooLarge()) return yield { type: 'tooLarge' };
  const sheets = (await readWorkbook(file)).filter(({ data }) => data.length > 0);
  const rowCount = sheets.reduce((sum, { data }) => sum + data.length - 1, 0);
  yield { type: 'opened', sheetCount: sheets.length, rowCount };
  for (const { sheet, data } of sheets) {
    for (let start = 0; start < data.length; start += rowsPerMessage) {
      // Every row comes padded to the sheet's widest.
      const rows = data
        .slice(start, start + rowsPerMessage)
        .map((cells) => cells.slice(0, cells.findLastIndex((cell) => cell !== null) + 1));
      yield { type: 'rows', sheet, start, rows };
    }
  }
}

// The unzip library never answers on a file that is cut off. Nothing is then left to wait for, and the thread exits.
for await (const message of messages()) {
  parentPort.postMessage(message);
  await once(parentPort, 'message');
}
parentPort.postMessage({ type: 'end' });
