import { authRoutes, type Tokens } from '@university-staff/core/auth';
import { SECOND } from '@university-staff/core/calendar';
import { create, isAxiosError, isCancel, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { recordServerTime } from '../clock';
import { connectionReporter } from '../connection/store';
import { currentSessionId, currentTokens, endSession, keepTokens } from '../session/store';
import { ApiError, reasonOf } from './error';
import { failureOf, serverTimeOf } from './reply';
import { serverUrl } from './serverUrl';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The session that the request belongs to; public routes have none. */
    sessionId?: string | null;
    sentAt?: number;
    reportAnswered?: (isAnswered: boolean) => void;
    isRetry?: boolean;
  }
}

export const client = create({ baseURL: serverUrl, timeout: 15 * SECOND, validateStatus: null });

const bearer = ({ token }: Tokens) => `Bearer ${token}`;

/** Stops a request, or its reply, from passing from one person's session into the next. */
function assertSession(sessionId: string | null | undefined) {
  if (sessionId === undefined) return;
  if (sessionId === null || sessionId !== currentSessionId()) throw new ApiError('session_expired');
}

const exchange = async ({ refreshToken }: Tokens) =>
  (await client.post<Tokens>(authRoutes.refresh.path, { refreshToken })).data;

async function renewTokens(tokens: Tokens) {
  const sessionId = currentSessionId();
  try {
    const renewed = await exchange(tokens);
    assertSession(sessionId);
    keepTokens(renewed);
  } catch (error) {
    if (reasonOf(error) === 'session_expired' && sessionId === currentSessionId()) endSession('expired');
    throw error;
  }
}

let renewal: { tokens: Tokens; done: Promise<void> } | null = null;

/** Requests that were refused together share one refresh, and a late one uses its result. */
async function renewAfter(refused: InternalAxiosRequestConfig) {
  const tokens = currentTokens();
  if (!tokens || refused.headers.Authorization !== bearer(tokens)) return;
  if (renewal?.tokens !== tokens) {
    const done = renewTokens(tokens).finally(() => {
      if (renewal?.tokens === tokens) renewal = null;
    });
    renewal = { tokens, done };
  }
  await renewal.done;
}

client.interceptors.request.use((config) => {
  assertSession(config.sessionId);
  const tokens = config.sessionId ? currentTokens() : null;
  if (tokens) config.headers.Authorization = bearer(tokens);
  config.sentAt = Date.now();
  config.reportAnswered = connectionReporter();
  return config;
});

async function onReply(response: AxiosResponse) {
  const { config } = response;
  const serverTime = serverTimeOf(response);
  if (serverTime && config.sentAt) recordServerTime(serverTime, config.sentAt, Date.now());
  const failure = failureOf(response);
  config.reportAnswered?.(failure?.reason !== 'unreachable');
  assertSession(config.sessionId);
  if (!failure) return response;
  if (failure.reason !== 'unauthenticated' || !config.sessionId || config.isRetry) throw failure;
  await renewAfter(config);
  return client.request({ ...config, isRetry: true });
}

function onNoReply(error: unknown): never {
  if (error instanceof ApiError || isCancel(error)) throw error;
  if (isAxiosError(error)) error.config?.reportAnswered?.(false);
  throw new ApiError('unreachable');
}

client.interceptors.response.use(onReply, onNoReply);

/** Ends, on the server, a session that this device has already forgotten. */
export async function revoke(tokens: Tokens) {
  const logOut = (using: Tokens) =>
    client.post(authRoutes.logout.path, undefined, { headers: { Authorization: bearer(using) } });
  try {
    await logOut(tokens);
  } catch (error) {
    if (reasonOf(error) !== 'unauthenticated') throw error;
    await logOut(await exchange(tokens));
  }
}
