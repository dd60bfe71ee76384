import { text } from 'node:stream/consumers';
import { afterAll, beforeEach } from 'vitest';
import { listen } from '../platform/http/listen';
import { startTestServer } from './server';

/**
 * A test server whose portal and push service are one fake on loopback, and whose clock stands still between
 * moves. `outside.answer(call)` gives `[status, body, headers]`, and is `usualAnswer` as each test starts.
 */
export async function startWithOutside(usualAnswer) {
  const outside = { calls: [], answer: usualAnswer };
  beforeEach(() => void Object.assign(outside, { calls: [], answer: usualAnswer }));

  const { server: fake, port } = await listen(0, '127.0.0.1');
  afterAll(() => void fake.close());
  fake.on('request', async (request, response) => {
    const body = JSON.parse((await text(request)) || 'null');
    const call = { method: request.method, path: request.url, body };
    outside.calls.push(call);
    const [status, reply = {}, headers] = await outside.answer(call);
    response.writeHead(status, headers).end(JSON.stringify(reply));
  });

  const url = `http://127.0.0.1:${port}`;
  const server = await startTestServer({ portalUrl: `${url}/portal`, pushUrl: `${url}/push` });
  stopClock(server);

  /** Holds the next call open. Await `arrived`, and then `release` it with an answer. */
  function holdNextCall() {
    const previous = outside.answer;
    let release;
    const answer = new Promise((resolve) => (release = resolve));
    const arrived = new Promise((resolve) => {
      outside.answer = (call) => {
        outside.answer = previous;
        resolve(call);
        return answer;
      };
    });
    return { arrived, release };
  }
  return { server, outside, holdNextCall };
}

/** From now on only `moveTo` moves the clock, so that a test can stand on either side of a limit. */
export function stopClock({ clock }) {
  let now = clock.now();
  Object.assign(clock, { now: () => now, set: (instant) => (now = instant) });
}
