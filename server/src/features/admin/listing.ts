import type { ListQuery } from '@university-staff/core/admin';
import { searchFor } from '@university-staff/core/search';

/** A part of an ordered list, as Prisma names it. Without `take` it runs to the end. */
export interface Range {
  skip: number;
  take?: number;
}

/** Cuts a range from a list that was read whole. */
export const within =
  ({ skip, take = Infinity }: Range) =>
  <Item>(items: Item[]) =>
    items.slice(skip, skip + take);

const textsOf = (record: object) =>
  Object.entries(record).flatMap(([field, value]) =>
    field !== 'id' && typeof value === 'string' ? [value] : [],
  );

/** One page of a back-office list. A search reads every record, since the database does not ignore accents. */
export async function readPage<Stored extends object>(
  { search, offset, limit }: ListQuery,
  read: (range: Range) => PromiseLike<Stored[]>,
) {
  const page = { skip: offset, take: limit };
  if (!search) return read(page);
  const matches = searchFor(search);
  return within(page)((await read({ skip: 0 })).filter((record) => matches(...textsOf(record))));
}
