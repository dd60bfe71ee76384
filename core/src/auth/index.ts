import { z } from 'zod';
import { Day, Id, requiredText, route } from '../contract';

export const Staff = z
  .object({
    id: Id,
    identityId: z.string().describe('The institutional username'),
    name: z.string(),
    staffNumber: z.string(),
    unit: z.string(),
    role: z.enum(['academic', 'official']),
    photoUrl: z.string().describe('Empty when there is no photo'),
    cardValidUntil: Day,
  })
  .meta({ id: 'Staff' });
export type Staff = z.infer<typeof Staff>;

export const Credentials = z.object({
  username: requiredText(200).toLowerCase(),
  password: z.string().max(1000),
});
export type Credentials = z.infer<typeof Credentials>;

export const Tokens = z.object({ token: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof Tokens>;

/** Signs the ID card's QR code on the phone. It dies with the session. */
export const IdKey = z.object({ id: Id, secret: z.string() });
export type IdKey = z.infer<typeof IdKey>;

export const Session = Tokens.extend({ staff: Staff, idKey: IdKey });
export type Session = z.infer<typeof Session>;

export const authRoutes = {
  login: route({
    method: 'post',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in with the institutional account',
    body: Credentials,
    reply: Session,
    refusals: ['bad_credentials', 'not_staff', 'too_many_attempts', 'directory_unavailable'],
  }),
  refresh: route({
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Get new tokens. A refresh token stays good until its successor is used.',
    body: z.object({ refreshToken: z.string().max(2000) }),
    reply: Tokens,
    refusals: ['session_expired'],
  }),
  logout: route({ method: 'post', path: '/auth/logout', access: 'staff', summary: 'End the session' }),
  me: route({ method: 'get', path: '/me', access: 'staff', summary: 'The signed-in person', reply: Staff }),
};
