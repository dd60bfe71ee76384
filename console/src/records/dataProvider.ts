import { resourceRoutes } from '@university-staff/core/admin';
import { HttpError, type DataProvider } from 'react-admin';
import { z } from 'zod';
import { call } from '../platform/api';
import { refusedFields } from './validation';

const routesOf = (resource: string) => resourceRoutes(resource, { input: z.any(), stored: z.any() });
const unsupported = () => Promise.reject(new Error('The back office has no references or bulk actions'));

/** Every failure becomes an error of the form, which would otherwise count as saved and close without asking. */
const refuseSave = (resource: string) => (error: HttpError) => {
  const { reason, message } = error.body ?? {};
  const serverError = reason === 'already_exists' ? `duplicates.${resource}` : error.message;
  const fields = reason === 'invalid' ? refusedFields(message) : {};
  throw new HttpError(serverError, error.status, { errors: { ...fields, root: { serverError } } });
};

export const dataProvider: DataProvider = {
  async getList(resource, { filter, pagination: { page, perPage } = { page: 1, perPage: 25 } }) {
    // One record more than a page shows whether another follows.
    const query = {
      search: filter?.search ?? '',
      offset: `${(page - 1) * perPage}`,
      limit: `${perPage + 1}`,
    };
    const records = await call(routesOf(resource).list, { query });
    return {
      data: records.slice(0, perPage),
      pageInfo: { hasPreviousPage: page > 1, hasNextPage: records.length > perPage },
    };
  },
  getOne: async (resource, { id }) => ({ data: await call(routesOf(resource).read, { id }) }),
  create: async (resource, { data }) => ({
    data: await call(routesOf(resource).create, { body: data }).catch(refuseSave(resource)),
  }),
  update: async (resource, { id, data }) => ({
    data: await call(routesOf(resource).update, { id, body: data }).catch(refuseSave(resource)),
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
