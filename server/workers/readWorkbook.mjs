// Reads one XLSX file on a thread of its own, so that a workbook which is slow or huge when unpacked can neither
// stall the server nor exhaust its memory. It is plain JavaScript because Node loads it as it is, unbundled.
// It sends `messages` one at a time, each when the server has answered the one before.
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

const { bytes, maxUnpackedBytes, maxRows, rowsPerMessage } = workerData;
const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const FILLED_ROW_END = '</c></row>';
const ERROR_TYPE = ' t="e"';

// The reader halves its chunks whenever one takes over 7 ms, and copies every row after each, so a long sheet
// would take quadratic time. This thread has nothing else to run: with its clock stopped, the chunks keep doubling.
const startedAt = Date.now();
Date.now = () => startedAt;

/** Unpacks without keeping anything, since a zip's own account of its sizes can be false. */
async function survey() {
  let [hasErrorCells, tail] = [false, ''];
  let [claimed, unpacked, rows] = [0, 0, 0];
  for await (const entry of Readable.from([file]).pipe(Parse({ forceStream: true }))) {
    claimed += entry.vars.uncompressedSize;
    if (claimed > maxUnpackedBytes) return { isTooLarge: true };
    for await (const chunk of entry) {
      unpacked += chunk.length;
      const xml = chunk.latin1Slice();
      hasErrorCells ||= (tail + xml).includes(ERROR_TYPE);
      tail = xml.slice(-ERROR_TYPE.length);
      rows += xml.split(FILLED_ROW_END).length - 1;
      if (unpacked > maxUnpackedBytes || rows > maxRows) return { isTooLarge: true };
    }
  }
  return { hasErrorCells };
}

/** The reader gives a failed formula as an empty cell, which would clear a stored value. As text, it is reported. */
function withErrorsAsText() {
  const parts = unzipSync(file);
  for (const name of Object.keys(parts).filter((part) => part.includes('worksheets/'))) {
    const xml = Buffer.from(parts[name]).toString('latin1');
    parts[name] = Buffer.from(xml.replace(/(<(?:\w+:)?c(?: [^<>]*?)?) t="e"/g, '$1 t="str"'), 'latin1');
  }
  return Buffer.from(zipSync(parts, { level: 1 }));
}

async function* messages() {
  const { isTooLarge, hasErrorCells } = await survey();
  if (isTooLarge) return yield { type: 'tooLarge' };
  const sheets = (await readWorkbook(hasErrorCells ? withErrorsAsText() : file)).filter(
    ({ data }) => data.length > 0,
  );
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
