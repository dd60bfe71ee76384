import { quoted, type Wording, type Wordings } from '.';

const FORMAT_AS_TEXT: Wording = {
  en: 'Format the column as text and enter the values again',
  es: 'Dale formato de texto a la columna y vuelve a ingresar los valores',
};

const ofCell =
  ({ en, es }: Wording) =>
  (cell: string) => ({ en: `${quoted(cell)} ${en}`, es: `${quoted(cell)} ${es}` });

const ofDate = ({ en, es }: Wording) =>
  ofCell({
    en: `${en}. Write it as 2027-03-31 or 31-03-2027`,
    es: `${es}. Escribe la fecha como 31-03-2027 o 2027-03-31`,
  });

/** What can be said of one cell by itself. */
export const aboutCells = {
  empty: { en: 'The cell is empty', es: 'La celda está vacía' },
  tooLong: (cell: string, limit: number) => ({
    en: `${quoted(cell)} is longer than ${limit} characters`,
    es: `${quoted(cell)} tiene más de ${limit} caracteres`,
  }),
  controlCharacter: ofCell({ en: 'holds a control character', es: 'contiene un carácter de control' }),
  failedFormula: ofCell({
    en: 'is the result of a formula that failed',
    es: 'es el resultado de una fórmula con error',
  }),
  garbled: ofCell({
    en: 'has garbled accents. Export the file again as CSV UTF-8',
    es: 'tiene los acentos dañados. Vuelve a exportar el archivo como CSV UTF-8',
  }),
  turnedIntoDate: {
    en: `The spreadsheet turned this into a date. ${FORMAT_AS_TEXT.en}`,
    es: `La planilla convirtió esto en una fecha. ${FORMAT_AS_TEXT.es}`,
  },
  roundedId: (cell: string) => ({
    en: `The spreadsheet turned this id into the rounded number ${quoted(cell)}. ${FORMAT_AS_TEXT.en}`,
    es: `La planilla convirtió este id en el número redondeado ${quoted(cell)}. ${FORMAT_AS_TEXT.es}`,
  }),
  lostZeros: (id: string, padded: string) => ({
    en: `${id} looks like ${padded} without its leading zeros, which spreadsheets drop. ${FORMAT_AS_TEXT.en}`,
    es: `${id} parece ser ${padded} sin sus ceros iniciales, que las planillas borran. ${FORMAT_AS_TEXT.es}`,
  }),
  notAnAddress: ofCell({ en: 'is not an http or https address', es: 'no es una dirección http o https' }),
  notAFlag: ofCell({ en: 'is not true or false', es: 'no es sí ni no' }),
  notARole: ofCell({ en: 'is not academic or official', es: 'no es académico ni funcionario' }),
  notABlock: ofCell({ en: 'is not a block number from 1 to 9', es: 'no es un número de bloque del 1 al 9' }),
  notATime: ofCell({ en: 'is not a time such as 08:15', es: 'no es una hora como 08:15' }),
  notAWeekday: ofCell({
    en: 'is not a weekday from Monday to Saturday, or a date',
    es: 'no es un día de lunes a sábado ni una fecha',
  }),
  sunday: (day: string) => ({
    en: `${day} is a Sunday, and classes run from Monday to Saturday`,
    es: `${day} es domingo, y las clases son de lunes a sábado`,
  }),
  notADate: ofDate({ en: 'is not a date', es: 'no es una fecha' }),
  notInCalendar: ofDate({ en: 'is not a day of the calendar', es: 'no existe en el calendario' }),
  monthFirst: ofDate({ en: 'has the month before the day', es: 'tiene el mes antes del día' }),
  shortYear: ofDate({
    en: 'has a two-digit year, so its order is unclear',
    es: 'tiene un año de dos dígitos, así que su orden no es claro',
  }),
  dayNumber: ofDate({
    en: "is a spreadsheet's day number, whose column is not formatted as dates",
    es: 'es el número de día de una planilla, cuya columna no tiene formato de fecha',
  }),
  outOfRange: ofCell({ en: 'is not a date from 1900 to 2999', es: 'no es una fecha entre 1900 y 2999' }),
  readDayFirst: (cell: string, day: string) => ({
    en: `Dates are read day first, so ${quoted(cell)} is ${day}`,
    es: `Las fechas se leen como día, mes y año, así que ${quoted(cell)} es ${day}`,
  }),
} satisfies Wordings;
