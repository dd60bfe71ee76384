import { once } from 'node:events';
import type { Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import { features, guardsFor } from './features';
import type { Context } from './platform/context';
import { createApp } from './platform/http/app';

const SWEEP_INTERVAL = 5000;
const STOP_GRACE = 8000;

export interface Service {
  /** Runs all work that is due, and resolves when it is done. */
  runDueWork(): Promise<void>;
  /** Starts answering on a server, once `ready`. `extras` come after the contract's routes. */
  attach(server: Server, options?: { extras?: RequestHandler[]; ready?: Promise<unknown> }): void;
  /** Finishes the requests and work under way, then closes the server and the database. */
  stop(): Promise<void>;
  context: Context;
}

/** Puts the features together into what `serve`, `demo` and the tests all run. */
export function createService(parts: Omit<Context, 'stopping'>): Service {
  const stopper = new AbortController();
  const context = { ...parts, stopping: stopper.signal };
  const built = features.map((feature) => feature(context));
  const endpoints = built.flatMap((feature) => feature.endpoints);
  const jobs = built.flatMap((feature) => feature.jobs ?? []);
  const runDueWork = async () => void (await Promise.all(jobs.map((job) => job.run())));
  let attached: { server: Server; sweep: NodeJS.Timeout } | undefined;

  return {
    context,
    runDueWork,
    attach(server, { extras = [], ready } = {}) {
      const app = createApp(context, { endpoints, guards: guardsFor(context), extras });
      let isReady = !ready;
      const whenReady = ready?.then(
        () => (isReady = true),
        () => false,
      );
      server.on('request', async (request, response) => {
        if (isReady || (await whenReady)) app(request, response);
        else response.destroy();
      });
      attached = { server, sweep: setInterval(() => isReady && runDueWork(), SWEEP_INTERVAL) };
    },
    async stop() {
      stopper.abort();
      clearInterval(attached?.sweep);
      const work = Promise.all(jobs.map((job) => job.settled()));
      await Promise.all([attached && drain(attached.server), Promise.race([work, graceOver()])]);
      await context.db.close();
    },
  };
}

const graceOver = () => sleep(STOP_GRACE, undefined, { ref: false });

async function drain(server: Server) {
  // Kept-alive connections fall idle one by one as their last requests finish.
  const closer = setInterval(() => server.closeIdleConnections(), 20);
  await Promise.race([once(server.close(), 'close'), graceOver()]);
  clearInterval(closer);
  server.closeAllConnections();
}
