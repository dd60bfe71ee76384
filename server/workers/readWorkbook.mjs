// Reads one XLSX file on a thread of its own, so that a workbook which is slow or huge when unpacked can neither
// stall the server nor exhaust its memory. It is plain JavaScript because Node loads it as it is, unbundled.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';

const { bytes, maxUnpackedBytes, maxCells, rowsPerMessage } = workerData;
// No deflated byte unpacks to more than this.
const GREATEST_RATIO = 1032;

/** The reader holds each part to the size that it declares, unless that is 0. Nothing is unpacked here. */
function unpackedSize() {
  let total = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      total += originalSize || size * GREATEST_RATIO;
      return false;
    },
  });
  return total;
}

async function sheetNames() {
  const names = [];
  await readXlsx(bytes, {
    sheets({ name }) {
      names.push(name);
      return false;
    },
  });
  return names;
}

/** A sheet's rows up to its last filled one, each up to its last filled cell. */
async function* rowsOf(sheet) {
  let next = 0;
  for await (const { index, values } of streamXlsxRows(bytes, { sheet })) {
    const width = values.findLastIndex((cell) => cell !== null && cell !== '') + 1;
    if (width === 0) continue;
    for (; next < index; next++) yield [];
    yield values.slice(0, width);
    next++;
  }
}

async function* messages() {
  if (unpackedSize() > maxUnpackedBytes) return yield { type: 'tooLarge' };
  let cellCount = 0;
  for (const sheet of await sheetNames()) {
    let batch = { type: 'rows', sheet, start: 0, rows: [] };
    for await (const cells of rowsOf(sheet)) {
      cellCount += cells.length || 1;
      if (cellCount > maxCells) return yield { type: 'tooLarge' };
      if (batch.rows.push(cells) < rowsPerMessage) continue;
      yield batch;
      batch = { ...batch, start: batch.start + rowsPerMessage, rows: [] };
    }
    if (batch.rows.length > 0) yield batch;
  }
  yield { type: 'end' };
}

for await (const message of messages()) parentPort.postMessage(message);
