import { resourceRoutes } from '@university-staff/core/admin';
import { HttpError, type DataProvider } from 'react-admin';
import { z } from 'zod';
import { call } from './api';
import { refusedFields } from './validation';

const routesOf = (resource: string) => resourceRoutes(resource, { input: z.any(), stored: z.any() });
const unsupported = () => Promise.reject(new Error('The back office has no references or bulk actions'));

/** Raises `ended` when a save finds that the session is over. */
export const session = new EventTarget();

function refuseSave(error: HttpError): never {
  if (error.status === 401) {
    session.dispatchEvent(new Event('ended'));
    // With its 401, react-admin would sign out and drop the form.
    throw new HttpError(error.message, 0);
  }
  if (error.body?.reason !== 'invalid') throw error;
  throw new HttpError(error.message, error.status, { errors: refusedFields(error.body.message) });
}

const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

function matches(record: object, search: string) {
  const texts = Object.entries(record).filter(
    ([field, value]) => field !== 'id' && typeof value === 'string',
  );
  const text = fold(texts.map(([, value]) => value).join(' '));
  return fold(search)
    .split(/\s+/)
    .every((word) => text.includes(word));
}

export const dataProvider: DataProvider = {
  // The server answers a whole list, already in order.
  async getList(resource, { filter, pagination: { page, perPage } = { page: 1, perPage: 25 } }) {
    const records = (await call(routesOf(resource).list)).filter((record) =>
      matches(record, filter?.q ?? ''),
    );
    return { data: records.slice((page - 1) * perPage, page * perPage), total: records.length };
  },
  getOne: async (resource, { id }) => ({ data: await call(routesOf(resource).read, { id }) }),
  create: async (resource, { data }) => ({
    data: await call(routesOf(resource).create, { body: data }).catch(refuseSave),
  }),
  update: async (resource, { id, data }) => ({
    data: await call(routesOf(resource).update, { id, body: data }).catch(refuseSave),
  }),
  async delete(resource, { id, previousData }) {
    await call(routesOf(resource).remove, { id });
    return { data: previousData as NonNullable<typeof previousData> };
  },
  getMany: unsupported,
  getManyReference: unsupported,
  updateMany: unsupported,
  deleteMany: unsupported,
};
