import { isStorable, MAX_ID_LENGTH } from '@university-staff/core/contract';
import type { Wording } from '../wording';
import { aboutCells } from '../wording/cells';

/** Why a cell cannot be read. It is returned, not thrown, since a wrong file has a million of them. */
export class Fault {
  constructor(readonly cause: Wording) {}
}

/** Text, or a workbook's date or time. */
export type Cell = string | Date;
export type CellReader<Value> = (cell: Cell) => Value | Fault;

/** Drops case, accents and punctuation, so that `Staff Number` is `staff_number` and `SÁBADO` is `sabado`. */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;
// UTF-8 that was once read as Windows-1252, or a letter that a conversion gave up on.
const GARBLED = /Ã[\u0080-¿‘“‰šœ]|\uFFFD/;

export const text =
  (maxLength = 200): CellReader<string> =>
  (cell) => {
    if (cell instanceof Date) return new Fault(aboutCells.turnedIntoDate);
    if (cell.length > maxLength) return new Fault(aboutCells.tooLong(cell, maxLength));
    if (!isStorable(cell) || /\p{Cc}/u.test(cell)) return new Fault(aboutCells.controlCharacter(cell));
    if (FORMULA_ERROR.test(cell)) return new Fault(aboutCells.failedFormula(cell));
    if (GARBLED.test(cell)) return new Fault(aboutCells.garbled(cell));
    return cell;
  };

const idText = text(MAX_ID_LENGTH);

export const id: CellReader<string> = (cell) =>
  typeof cell === 'string' && SCIENTIFIC.test(cell) ? new Fault(aboutCells.roundedId(cell)) : idText(cell);

export const username: CellReader<string> = (cell) => {
  // Checked first, since lower case would hide a failed formula or garbled accents.
  const given = idText(cell);
  return given instanceof Fault ? given : given.toLowerCase();
};

const urlText = text(2000);

export const webAddress: CellReader<string> = (cell) =>
  typeof cell === 'string' && !(/^https?:\/\//i.test(cell) && URL.canParse(cell))
    ? new Fault(aboutCells.notAnAddress(cell))
    : urlText(cell);

/** Reads one of a few words, each given with its folded spellings. */
export function oneOf<const Value>(
  otherwise: (cell: string) => Wording,
  words: [Value, spellings: string][],
): CellReader<Value> {
  const values = new Map(
    words.flatMap(([value, all]) => all.split(' ').map((word) => [word, value] as const)),
  );
  return (cell) => {
    const word = cell instanceof Date ? cell.toISOString() : cell;
    return values.get(fold(word)) ?? new Fault(otherwise(word));
  };
}

export const flag = oneOf(aboutCells.notAFlag, [
  [true, 'true verdadero yes si 1'],
  [false, 'false falso no 0'],
]);

export const role = oneOf(aboutCells.notARole, [
  ['academic', 'academic academico academica academicoa docente profesor profesora'],
  ['official', 'official funcionario funcionaria funcionarioa administrativo administrativa'],
]);

export const blockNumber: CellReader<number> = (cell) =>
  typeof cell === 'string' && /^0?[1-9]([.,]0+)?$/.test(cell)
    ? parseInt(cell, 10)
    : new Fault(aboutCells.notABlock(String(cell)));
