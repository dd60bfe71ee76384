import { adminRoutes } from '@university-staff/core/admin';
import type { Feature } from '../../platform/context';
import { handle } from '../../platform/http/endpoint';
import { signInAdmin } from './accounts';

export { adminGuards, saveAdmin } from './accounts';

export const admin: Feature = (context) => ({
  endpoints: [handle(adminRoutes.login, ({ body, request }) => signInAdmin(context, body, request.ip))],
});
