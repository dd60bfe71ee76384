import { RefusalBody, type Route, type RouteReply } from '@university-staff/core/contract';
import { HttpError } from 'react-admin';

const SHOWN_REASONS = [
  'bad_credentials',
  'too_many_attempts',
  'already_exists',
  'not_found',
  'forbidden',
  'unauthenticated',
  'too_large',
  'invalid',
  'confirm_removals',
  'internal',
  'unavailable',
];

/** Calls a route. A failure's message is the key of its wording. */
export async function call<R extends Route>(
  route: R,
  { id = '', query = '', body }: { id?: string | number; query?: string; body?: object } = {},
): Promise<RouteReply<R>> {
  const isForm = body instanceof FormData;
  const response = await fetch(route.path.replace(':id', encodeURIComponent(id)) + query, {
    method: route.method,
    headers: {
      authorization: `Bearer ${sessionStorage.getItem('token')}`,
      ...(!isForm && { 'content-type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  }).catch(() => {
    throw new HttpError('refusals.unreachable', 0);
  });
  if (response.status === 204) return undefined as RouteReply<R>;
  if (response.ok) return response.json();
  const refusal = RefusalBody.safeParse(await response.json().catch(() => null)).data;
  const reason =
    SHOWN_REASONS.find((shown) => shown === refusal?.reason) ?? (refusal ? 'invalid' : 'unreachable');
  throw new HttpError(`refusals.${reason}`, response.status, refusal);
}
