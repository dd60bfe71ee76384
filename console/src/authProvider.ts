import { adminRoutes } from '@university-staff/core/admin';
import type { AuthProvider } from 'react-admin';
import { call } from './api';

const REGISTRAR_ONLY = ['holidays', 'import'];

export const authProvider: AuthProvider = {
  async login({ username, password }) {
    const { token, role } = await call(adminRoutes.login, { body: { username, password } });
    for (const [key, value] of Object.entries({ token, role, username })) sessionStorage.setItem(key, value);
  },
  logout: async () => sessionStorage.clear(),
  async checkAuth() {
    if (!sessionStorage.getItem('token')) throw { message: false };
  },
  async checkError(error) {
    if (error?.status === 401) throw error;
  },
  getIdentity: async () => ({ id: 'me', fullName: sessionStorage.getItem('username') ?? '' }),
  canAccess: async ({ resource }) =>
    !REGISTRAR_ONLY.includes(resource) || sessionStorage.getItem('role') === 'registrar',
};
