import { ImportKind, MAX_IMPORT_FILES, MAX_IMPORT_ROWS } from '@university-staff/core/import';
import { quoted, type Wording, type Wordings } from '.';

const NAMES = ImportKind.options.join(', ');

const pastLimit = ({ en, es }: Wording) => ({
  en: `An import takes at most ${en}. Split it, with each section's list in one part`,
  es: `Una importación admite hasta ${es}. Divídela, con la lista de cada sección en una sola parte`,
});

/** What can be said of a file, its header or the shape of its rows. */
export const aboutFiles = {
  unknownFormat: {
    en: 'Unknown kind of file. Save it as .csv or .xlsx',
    es: 'Tipo de archivo desconocido. Guárdalo como .csv o .xlsx',
  },
  unknownFile: {
    en: `Unknown file. The names are ${NAMES}`,
    es: `Archivo desconocido. Los nombres válidos son ${NAMES}`,
  },
  unknownSheet: {
    en: `Unknown sheet. The names are ${NAMES}`,
    es: `Hoja desconocida. Los nombres válidos son ${NAMES}`,
  },
  emptyWorkbook: { en: 'The workbook is empty', es: 'El libro está vacío' },
  unreadableWorkbook: {
    en: 'The workbook is damaged, has a password, or is not XLSX',
    es: 'El libro está dañado, tiene contraseña o no es XLSX',
  },
  noHeader: (kind: ImportKind, columns: string[]) => ({
    en: `There is no header with the columns ${columns.join(', ')}. Is it a list of ${kind}?`,
    es: `No hay un encabezado con las columnas ${columns.join(', ')}. ¿Es una lista de ${kind}?`,
  }),
  missingColumn: (name: string) => ({ en: `The column ${name} is missing`, es: `Falta la columna ${name}` }),
  repeatedColumn: (name: string) => ({
    en: `Two columns are named ${name}`,
    es: `Hay dos columnas llamadas ${name}`,
  }),
  ignoredColumns: (titles: string[]) => ({
    en: `Columns that are ignored: ${quoted(titles.join(', '))}`,
    es: `Columnas que se ignoran: ${quoted(titles.join(', '))}`,
  }),
  endlessRow: {
    en: 'A quote opens in this row and does not close at the end of its cell, or the row is far too long',
    es: 'En esta fila se abren comillas que no cierran al final de su celda, o la fila es demasiado larga',
  },
  tooManyCells: {
    en: 'The row has more cells than the header. Put quotes around a cell that holds the separator',
    es: 'La fila tiene más celdas que el encabezado. Pon entre comillas la celda que contiene el separador',
  },
  repeatedKey: (key: string, column: string, row?: number, otherFile?: string) => ({
    en: `${quoted(key)} is already in row ${row}${otherFile ? ` of ${otherFile}` : ''}, with another ${column}`,
    es: `${quoted(key)} ya está en la fila ${row}${otherFile ? ` de ${otherFile}` : ''}, con otro valor en ${column}`,
  }),
  tooManyBytes: (megabytes: number) => pastLimit({ en: `${megabytes} MB`, es: `${megabytes} MB` }),
  tooManyFiles: pastLimit({ en: `${MAX_IMPORT_FILES} files`, es: `${MAX_IMPORT_FILES} archivos` }),
  tooManyRows: pastLimit({
    en: `${MAX_IMPORT_ROWS.toLocaleString('en')} rows`,
    es: `${MAX_IMPORT_ROWS.toLocaleString('es')} filas`,
  }),
  tooLargeUnpacked: (megabytes: number, cells: number) =>
    pastLimit({
      en: `${megabytes} MB or ${cells.toLocaleString('en')} cells in an unpacked workbook`,
      es: `${megabytes} MB o ${cells.toLocaleString('es')} celdas en un libro descomprimido`,
    }),
} satisfies Wordings;
