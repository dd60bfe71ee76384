import { adminRoutes } from '@university-staff/core/admin';
import type { AuthProvider } from 'react-admin';
import { call } from './api';

const REGISTRAR_ONLY = ['holidays', 'import'];

/** Only decides what is offered. The server has its own guard. */
export const mayUse = (page: string) =>
  !REGISTRAR_ONLY.includes(page) || sessionStorage.getItem('role') === 'registrar';

export const authProvider: AuthProvider = {
  async login({ username, password }) {
    const { token, role } = await call(adminRoutes.login, { body: { username, password } });
    for (const [key, value] of Object.entries({ token, role, username })) sessionStorage.setItem(key, value);
  },
  logout: async () => sessionStorage.clear(),
  async checkAuth() {
    if (!sessionStorage.getItem('token')) throw { message: false };
  },
  // `call` has already offered to renew an ended session, and signing out would drop an open form.
  async checkError() {},
  canAccess: async ({ resource }) => mayUse(resource),
};
