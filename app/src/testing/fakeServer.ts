import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { REFUSALS } from '@university-staff/core/contract';

export const refusal = (reason) => (response) => {
  const [status, message] = REFUSALS[reason];
  response.writeHead(status).end(JSON.stringify({ reason, message }));
};

export const portalPage = (status) => (response) => {
  response.removeHeader('x-server-time');
  response.writeHead(status, { 'content-type': 'text/html' }).end('<html>Log in to the Wi-Fi</html>');
};

export const lostReply = (response) => response.destroy();

export const silence = () => {};

/**
 * A server on loopback. `routes` maps "METHOD /path" to a function of `{ body, token }`, which gives a JSON
 * reply or one of the misbehaviours above. `network` misbehaves for every route.
 */
export async function startFakeServer() {
  let signIns = 0;
  const fake = {
    url: '',
    now: () => Date.now(),
    network: null,
    requests: [],
    sent: (route) => fake.requests.filter((request) => request.route === route),
    routes: {
      'GET /health': () => ({ status: 'ok' }),
      'POST /auth/login': ({ body: { username } }) => ({
        token: `${username}-token`,
        refreshToken: `${username}-refresh`,
        idKey: { id: `key-${++signIns}`, secret: 'secret' },
        staff: { id: username, name: username, role: 'academic' },
      }),
      'POST /auth/logout': () => undefined,
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };

  const server = createServer(async (request, response) => {
    const route = `${request.method} ${request.url.split('?')[0]}`;
    const sent = await text(request).catch(() => '');
    const token = request.headers.authorization?.replace('Bearer ', '');
    const seen = { route, url: request.url, token, body: sent && JSON.parse(sent) };
    fake.requests.push(seen);
    response.setHeader('x-server-time', new Date(fake.now()).toISOString());
    const reply = fake.network ?? (await (fake.routes[route] ?? (() => refusal('not_found')))(seen));
    if (typeof reply === 'function') reply(response);
    else response.writeHead(reply === undefined ? 204 : 200).end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  fake.url = `http://127.0.0.1:${server.address().port}`;
  return fake;
}
