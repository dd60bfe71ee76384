import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { MAX_IMPORT_BYTES } from '@university-staff/core/import';
import { SetupError } from '../../platform/errors';
import type { ImportFile } from './files';
import { tooManyBytes } from './limits';

// Not hidden files, nor the lock file that Excel keeps beside an open workbook. Older formats are taken so that
// the import can refuse them by name.
const TABLE_FILE = /^(?!\.|~\$).+\.(csv|tsv|txt|xlsx?|ods)$/i;

async function filesAt(path: string) {
  if (!(await stat(path)).isDirectory()) return [path];
  const names = (await readdir(path)).filter((name) => TABLE_FILE.test(name)).sort();
  if (names.length === 0) throw new SetupError(`There are no .csv or .xlsx files in ${path}`);
  return names.map((name) => join(path, name));
}

/** Reads the files named, and the tables directly inside the folders named. */
export async function readPaths(paths: readonly string[]) {
  const files: ImportFile[] = [];
  let size = 0;
  try {
    for (const path of (await Promise.all(paths.map(filesAt))).flat()) {
      size += (await stat(path)).size;
      if (size > MAX_IMPORT_BYTES) throw tooManyBytes();
      files.push({ name: basename(path), bytes: await readFile(path) });
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new SetupError(`Cannot read the files: ${message}`) : error;
  }
  return files;
}
