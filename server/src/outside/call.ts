import { SECOND } from '@university-staff/core/calendar';

/** For the whole exchange. It leaves `POST /alerts` time to answer inside the app's 15 seconds. */
export const OUTSIDE_TIMEOUT = 7 * SECOND;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One JSON exchange with an outside service. `reply` is undefined when the answer is not JSON. */
export async function callOutside(method: string, url: string, token?: string, body?: object) {
  const response = await fetch(url, {
    method,
    headers: {
      accept: 'application/json',
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
    // Followed, a redirect to a sign-in page would answer 200 and pass for a confirmation.
    redirect: 'manual',
    signal: AbortSignal.timeout(OUTSIDE_TIMEOUT),
  });
  return { status: response.status, reply: parseJson(await response.text()) };
}
