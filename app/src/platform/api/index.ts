import type { Route, RouteInput, RouteReply } from '@university-staff/core/contract';
import { currentSessionId } from '../session/store';
import { client } from './client';

export { revoke } from './client';
export { ApiError, finalRefusalOf, reasonOf, type FailureReason } from './error';
export { serverUrl } from './serverUrl';

export type Reply<R extends Route> = R extends { media: string } ? Uint8Array : RouteReply<R>;

interface CallOptions {
  signal?: AbortSignal;
}

/** A route that takes nothing needs no input. */
export type InputArguments<R extends Route> = keyof RouteInput<R> extends never
  ? [input?: RouteInput<R>, options?: CallOptions]
  : [input: RouteInput<R>, options?: CallOptions];

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Calls a route of the contract. Rejects with an `ApiError`, unless its signal aborted it. */
export async function call<R extends Route>(
  route: R,
  ...[input, options]: InputArguments<R>
): Promise<Reply<R>> {
  const { params, query, body } = (input ?? {}) as AnyInput;
  const { status, data } = await client.request({
    signal: options?.signal,
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
    params: query,
    data: body,
    responseType: route.media ? 'arraybuffer' : undefined,
    sessionId: route.access === 'public' ? undefined : currentSessionId(),
  });
  if (route.media) return new Uint8Array(data) as Reply<R>;
  return status === 204 ? (undefined as Reply<R>) : data;
}
