import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SetupError } from '../errors';

/** Takes a port. Attach a service before the next `await`, or early requests go unanswered. */
export async function listen(port: number, host: string) {
  // Longer than a proxy's usual 60 s, so that it never reuses a connection that is being closed.
  const server = createServer({ keepAliveTimeout: 65_000 });
  try {
    await once(server.listen({ port, host, backlog: 4096 }), 'listening');
  } catch (error) {
    throw new SetupError(`Cannot listen on ${host}:${port}: ${(error as Error).message}`);
  }
  return { server, port: (server.address() as AddressInfo).port };
}
