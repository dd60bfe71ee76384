import { REFUSALS } from '@university-staff/core/contract';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { isOutage } from '../database/outages';
import { Refusal } from '../errors';
import { sendJson } from './send';

function asRefusal(error: unknown) {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark a malformed request with a 4xx status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 404) return new Refusal('not_found');
  if (status < 500) return new Refusal('invalid', 'The address or the body of the request is malformed');
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}

export const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal('not_found');
};

export const sendRefusal =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = asRefusal(error);
    const [status] = REFUSALS[refusal.reason];
    if (status >= 500 && refusal !== error) {
      // The route's pattern, since a real address can hold a ticket.
      log.error({ err: error, method: request.method, route: request.route?.path }, 'A request failed');
    }
    if (status === 503) response.setHeader('Retry-After', '1');
    sendJson(response, status, { reason: refusal.reason, message: refusal.message, ...refusal.details });
  };
