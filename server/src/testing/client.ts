import { expect } from 'vitest';

/** Calls a server over HTTP with one token. A body goes as JSON unless it is a string or a form. */
export function client(url, token) {
  async function call(method, path, body) {
    const headers = new Headers(token && { authorization: `Bearer ${token}` });
    const isForm = body instanceof FormData;
    if (body !== undefined && !isForm) headers.set('content-type', 'application/json');
    const payload = isForm || typeof body === 'string' ? body : JSON.stringify(body);
    const response = await fetch(url + path, { method, headers, body: payload });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const text = bytes.toString();
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  }
  return {
    token,
    get: (path) => call('GET', path),
    post: (path, body) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    delete: (path) => call('DELETE', path),
  };
}

/** The body of a reply that must have succeeded. */
export function ok(reply) {
  expect(reply.status, reply.text.slice(0, 500)).toBeLessThan(300);
  return reply.body;
}

/** A refusal as "409 holiday", to compare in one line. */
export const refusal = (reply) => `${reply.status} ${reply.body?.reason}`;
