import type { RequestListener } from 'node:http';
import type { Request } from 'express';
import type { Logger } from 'pino';

function levelOf(status: number) {
  if (status >= 500) return 'warn';
  // A campus checking in is thousands of successes a second.
  return status >= 400 ? 'info' : 'debug';
}

/** Logs the route's pattern and never the address, headers or body, which hold tokens, codes and tickets. */
export const logRequests =
  (log: Logger): RequestListener =>
  (request, response) => {
    const started = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      const level = levelOf(status);
      if (!log.isLevelEnabled(level)) return;
      const { method, route, ip } = request as Request;
      const ms = Math.round(performance.now() - started);
      log[level]({ method, route: route?.path, status, ms, ip }, 'Request');
    });
  };
