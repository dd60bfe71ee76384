import { RefusalBody, SERVER_TIME_HEADER } from '@university-staff/core/contract';
import type { AxiosResponse } from 'axios';
import { parseStored } from '../storage';
import { ApiError } from './error';

/** NaN when the reply is not our server's. */
export const serverTimeOf = ({ headers }: AxiosResponse) => Date.parse(String(headers[SERVER_TIME_HEADER]));

/** What went wrong with a reply, or null. A captive portal answers with HTML at any status. */
export function failureOf(response: AxiosResponse<unknown>) {
  const { status, data, config } = response;
  const wantsBytes = config.responseType === 'arraybuffer';
  const isOurs = !Number.isNaN(serverTimeOf(response));
  if (status < 300) {
    const isWhole = status === 204 || typeof data === 'object';
    return isOurs && isWhole ? null : new ApiError('unreachable');
  }
  const body = wantsBytes ? parseStored(new TextDecoder().decode(data as ArrayBuffer)) : data;
  const refusal = RefusalBody.safeParse(body).data;
  if (refusal) return new ApiError(refusal.reason, refusal.message);
  // A server that is newer than the app may give a reason that the app does not know.
  return new ApiError(isOurs ? 'internal' : 'unreachable');
}
