import { resourceRoutes } from '@university-staff/core/admin';
import type { DataProvider } from 'react-admin';
import { z } from 'zod';
import { call } from './api';

const routesOf = (resource: string) => resourceRoutes(resource, { input: z.any(), stored: z.any() });
const unsupported = () => Promise.reject(new Error('The back office has no references or bulk actions'));

export const dataProvider: DataProvider = {
  // The server answers a whole list, already in order.
  async getList(resource, { pagination: { page, perPage } = { page: 1, perPage: 25 } }) {
    const records = await call(routesOf(resource).list);
    return { data: records.slice((page - 1) * perPage, page * perPage), total: records.length };
  },
  getOne: async (resource, { id }) => ({ data: await call(routesOf(resource).read, { id }) }),
  create: async (resource, { data }) => ({ data: await call(routesOf(resource).create, { body: data }) }),
  update: async (resource, { id, data }) => ({
    data: await call(routesOf(resource).update, { id, body: data }),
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
