import type { resourceRoutes } from '@university-staff/core/admin';
import type { z } from 'zod';
import { Prisma } from '../../generated/prisma/client';
import { Refusal } from '../../platform/errors';
import { handle, type Endpoint } from '../../platform/http/endpoint';
import { readPage, type Range } from './listing';

interface ById {
  where: { id: string };
}

/** The part of a Prisma model that a resource uses. Anything of this shape can stand in for one. */
interface Model<Row, Data> {
  findUnique(query: ById): PromiseLike<Row | null>;
  create(query: { data: Data }): PromiseLike<Row>;
  update(query: ById & { data: Data }): PromiseLike<Row>;
  delete(query: ById): PromiseLike<unknown>;
}

interface Resource<Input, Stored, Row, Data> {
  model: Model<NoInfer<Row>, NoInfer<Data>>;
  /** Rows in the order that the console shows, in which no two may tie. */
  list(range: Range): PromiseLike<Row[]>;
  /** The columns to write. It may refuse. */
  toData(input: Input): Data;
  toRecord(row: NoInfer<Row>): Stored;
}

function refuseKnownFailure(error: unknown): never {
  const code = error instanceof Prisma.PrismaClientKnownRequestError ? error.code : undefined;
  if (code === 'P2002') throw new Refusal('already_exists');
  throw code === 'P2025' ? new Refusal('not_found') : error;
}

const write = <Result>(change: PromiseLike<Result>) => change.then((row) => row, refuseKnownFailure);

/** Answers the five back-office routes of one kind of record. */
export function resourceEndpoints<Input, Stored extends object, Row, Data = never>(
  routes: ReturnType<typeof resourceRoutes<z.ZodType<Input>, z.ZodType<Stored>>>,
  { model, list, toData, toRecord }: Resource<NoInfer<Input>, NoInfer<Stored>, Row, Data>,
): Endpoint[] {
  return [
    handle(routes.list, ({ query }) =>
      readPage(query, async (range) => (await list(range)).map((row) => toRecord(row))),
    ),
    handle(routes.create, async ({ body }) => toRecord(await write(model.create({ data: toData(body) })))),
    handle(routes.read, async ({ params }) => {
      const row = await model.findUnique({ where: params });
      if (!row) throw new Refusal('not_found');
      return toRecord(row);
    }),
    handle(routes.update, async ({ params, body }) =>
      toRecord(await write(model.update({ where: params, data: toData(body) }))),
    ),
    handle(routes.remove, async ({ params }) => void (await write(model.delete({ where: params })))),
  ];
}
