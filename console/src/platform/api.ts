import { RefusalBody, type Route, type RouteReply } from '@university-staff/core/contract';
import { HttpError } from 'react-admin';
import { en } from '../locales/en';

/** `renew` asks for the password again, and says whether it was given. The frame supplies it. */
export const session: { renew?(): Promise<boolean> } = {};

interface Input {
  id?: string | number;
  query?: Record<string, string>;
  body?: object;
}

function send({ method, path }: Route, { id = '', query, body }: Input) {
  const isForm = body instanceof FormData;
  return fetch(
    path.replace(':id', encodeURIComponent(id)) + (query ? `?${new URLSearchParams(query)}` : ''),
    {
      method,
      headers: {
        authorization: `Bearer ${sessionStorage.getItem('token')}`,
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    },
  ).catch(() => {
    throw new HttpError('refusals.unreachable', 0);
  });
}

/** Calls a route, and again once an ended session is renewed. A failure's message is the key of its wording. */
export async function call<R extends Route>(route: R, input: Input = {}): Promise<RouteReply<R>> {
  const response = await send(route, input);
  if (response.status === 204) return undefined as RouteReply<R>;
  const reply = await response.json().catch(() => undefined);
  if (response.ok && reply !== undefined) return reply;
  const refusal = RefusalBody.safeParse(reply).data;
  if (!refusal) throw new HttpError('refusals.unreachable', response.status);
  if (refusal.reason === 'unauthenticated' && (await session.renew?.())) return call(route, input);
  const reason = refusal.reason in en.refusals ? refusal.reason : 'invalid';
  throw new HttpError(`refusals.${reason}`, response.status, refusal);
}
