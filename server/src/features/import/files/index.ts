import { ImportKind } from '@university-staff/core/import';
import type { Findings } from '../findings';
import { fold } from './cells';
import { decodeCsv, readCsv } from './csv';
import type { Input } from './layouts';
import { TableReader } from './table';

export interface ImportFile {
  name: string;
  bytes: Buffer;
}

const kindNamed = (name: string) => ImportKind.options.find((kind) => fold(kind) === fold(name));

export async function readFiles(
  files: readonly ImportFile[],
  problems: Findings,
  onStep: (step: string) => void,
) {
  const tables = Object.fromEntries(
    ImportKind.options.map((kind) => [kind, new TableReader(kind, problems)]),
  ) as Record<ImportKind, TableReader>;
  for (const { name, bytes } of files) {
    onStep(`Reading ${name}`);
    const kind = kindNamed(name.replace(/\.(csv|tsv|txt)$/i, ''));
    if (kind) await readCsv(name, decodeCsv(bytes), kind, tables[kind]);
    else problems.add({ file: name }, null, `Unknown file. The names are ${ImportKind.options.join(', ')}`);
  }
  // Each reader gives its rows the shape of its kind's columns.
  return Object.fromEntries(ImportKind.options.map((kind) => [kind, tables[kind].rows])) as unknown as Input;
}
