const INT8 = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;

/** By PostgreSQL type id. Both drivers use them, so rows look the same on both databases. */
export const parsers: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [DATE]: (text) => text,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
};

/** Prisma gives a `date` column as a Date at midnight UTC. */
export const dayOf = (column: Date) => column.toISOString().slice(0, 10);
