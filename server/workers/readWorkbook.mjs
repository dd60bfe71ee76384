// Reads one XLSX file on a thread of its own, so that a workbook which is slow or huge when unpacked can neither
// stall the server nor exhaust its memory. It is plain JavaScript because Node loads it as it is, unbundled.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';

const { bytes, maxUnpackedBytes, maxCells, rowsPerMessage } = workerData;
// No deflated byte unpacks to more than this.
const GREATEST_RATIO = 1032;

/** Nothing is unpacked here. */
function listParts() {
  const parts = [];
  unzipSync(bytes, { filter: (part) => void parts.push(part) });
  return parts;
}

/** The reader holds each part to the size that it declares, unless that is 0. */
const unpackedSize = (parts) =>
  parts.reduce((total, { size, originalSize }) => total + (originalSize || size * GREATEST_RATIO), 0);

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
async function* rowsOf(sheet, onError) {
  let next = 0;
  try {
    for await (const { index, values } of streamXlsxRows(bytes, { sheet })) {
      const width = values.findLastIndex((cell) => cell !== null && cell !== '') + 1;
      if (width === 0) continue;
      for (; next < index; next++) yield [];
      yield values.slice(0, width);
      next++;
    }
  } catch (error) {
    onError(error);
  }
}

async function* messages() {
  const parts = listParts();
  if (unpackedSize(parts) > maxUnpackedBytes) return yield { type: 'tooLarge' };
  let chartTabs = parts.filter(({ name }) => /chartsheets\/[^/]+\.xml$/.test(name)).length;
  // The reader takes a tab that holds only a chart for a lost sheet. Any more than those are truly lost.
  const skipChartTab = (error) => {
    if (!error.message.includes('missing worksheet file') || chartTabs-- === 0) throw error;
  };
  let cellCount = 0;
  for (const sheet of await sheetNames()) {
    let batch = { type: 'rows', sheet, start: 0, rows: [] };
    for await (const cells of rowsOf(sheet, skipChartTab)) {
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
