import { DAY, MINUTE, toInstant, weekdayOf } from '@university-staff/core/calendar';
import { Day, Time } from '@university-staff/core/contract';
import { aboutCells } from '../wording/cells';
import { Fault, fold, oneOf, type CellReader } from './cells';

const month = oneOf(aboutCells.notADate, [
  [1, 'enero ene january jan'],
  [2, 'febrero feb february'],
  [3, 'marzo mar march'],
  [4, 'abril abr april apr'],
  [5, 'mayo may'],
  [6, 'junio jun june'],
  [7, 'julio jul july'],
  [8, 'agosto ago august aug'],
  [9, 'septiembre setiembre sep sept september'],
  [10, 'octubre oct october'],
  [11, 'noviembre nov november'],
  [12, 'diciembre dic december dec'],
]);

const SPELLINGS = [
  /^(?<y>\d{4})[-/.](?<m>\d{1,2})[-/.](?<d>\d{1,2})$/,
  /^(?<y>\d{4})(?<m>\d\d)(?<d>\d\d)$/,
  /^(?<d>\d{1,2})[-/.](?<m>\d{1,2})[-/.](?<y>\d{4})$/,
  /^(?<d>\d{1,2})(?: de |[-/ ])(?<m>[a-z]+)\.?(?: del? |[-/ ])(?<y>\d{4})$/i,
  /^(?<m>[a-z]+)\.? (?<d>\d{1,2}),? (?<y>\d{4})$/i,
];
// Databases export a date with a time of day. One with an offset is an instant, which may be another day.
const TIME_OF_DAY = /(?:[T ]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?|T00:00:00(?:\.0+)?Z)$/i;

const twoDigits = (value: unknown) => String(value).padStart(2, '0');
const isDay = (value: string) => Day.safeParse(value).success;

function whyNotADate(cell: string) {
  if (/^\d{1,2}[-/.]\w+[-/.]\d\d$/.test(cell)) return aboutCells.shortYear;
  if (/^\d{5}([.,]\d+)?$/.test(cell)) return aboutCells.dayNumber;
  return aboutCells.notADate;
}

/** ISO, day first as in Chile, or with the month's name. */
export const date: CellReader<string> = (cell) => {
  if (cell instanceof Date) {
    const day = cell.toISOString().slice(0, 10);
    return isDay(day) ? day : new Fault(aboutCells.outOfRange(day));
  }
  const bare = cell.replace(TIME_OF_DAY, '');
  const parts = SPELLINGS.find((spelling) => spelling.test(bare))?.exec(bare)?.groups;
  if (!parts) return new Fault(whyNotADate(bare)(cell));
  const { y, m = '', d } = parts;
  const day = `${y}-${twoDigits(/\d/.test(m) ? m : month(m))}-${twoDigits(d)}`;
  if (isDay(day)) return day;
  const isMonthFirst = isDay(`${y}-${twoDigits(d)}-${twoDigits(m)}`);
  return new Fault(isMonthFirst ? aboutCells.monthFirst(cell) : aboutCells.notInCalendar(cell));
};

/** What a date written in digits shows about the order of day and month in its file. */
export function dateOrderOf(cell: string) {
  const [, day, month] = /^(\d{1,2})[-/.](\d{1,2})[-/.]\d{4}/.exec(cell)?.map(Number) ?? [];
  if (day === undefined || day === month) return null;
  return day > 12 ? 'day first' : 'either';
}

const CLOCK_TIME = /^(?<h>\d{1,2})[:.h](?<m>\d\d)(?::00)? ?(?:(?<half>[ap])\.? ?m\.?|h(?:rs)?\.?)?$/i;

export const time: CellReader<string> = (cell) => {
  // A workbook keeps a time as a fraction of a day, which can fall just short of the minute.
  if (cell instanceof Date)
    return toInstant((Math.round(cell.getTime() / MINUTE) * MINUTE) % DAY).slice(11, 16);
  const { h, m, half } = CLOCK_TIME.exec(cell)?.groups ?? {};
  const hours = half && Number(h) <= 12 ? (Number(h) % 12) + (fold(half) === 'p' ? 12 : 0) : h;
  const value = `${twoDigits(hours)}:${m}`;
  return Time.safeParse(value).success ? value : new Fault(aboutCells.notATime(cell));
};

const SUNDAY = 7;

const weekday = oneOf(aboutCells.notAWeekday, [
  ['1', 'monday mon lunes lun lu'],
  ['2', 'tuesday tue tues martes mar ma'],
  ['3', 'wednesday wed miercoles mie mi'],
  ['4', 'thursday thu thur thurs jueves jue ju'],
  ['5', 'friday fri viernes vie vi'],
  ['6', 'saturday sat sabado sab sa'],
]);

/** A weekday as '1' to '6', or the date of a make-up class. */
export const scheduleDay: CellReader<string> = (cell) => {
  if (typeof cell === 'string' && !/\d.*\d/.test(cell)) return weekday(cell);
  const day = date(cell);
  if (day instanceof Fault || weekdayOf(day) !== SUNDAY) return day;
  return new Fault(aboutCells.sunday(day));
};

export const isWeekly = (slot: { day: string }) => slot.day.length === 1;
