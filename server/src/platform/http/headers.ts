import { toInstant } from '@university-staff/core/calendar';
import { SERVER_TIME_HEADER } from '@university-staff/core/contract';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';

/** The headers that every reply carries. */
export function commonHeaders({ settings, clock }: Context): RequestHandler[] {
  const serverTime: RequestHandler = (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, toInstant(clock.now()));
    next();
  };
  const safety = helmet({
    contentSecurityPolicy: {
      // Staff photos live on the university's own hosts, and the demo runs on plain HTTP.
      directives: { imgSrc: ["'self'", 'data:', 'blob:', 'https:'], upgradeInsecureRequests: null },
    },
  });
  const allowList = cors({
    origin: settings.corsOrigins,
    exposedHeaders: [SERVER_TIME_HEADER, 'content-disposition'],
  });
  return settings.corsOrigins.length > 0 ? [serverTime, safety, allowList] : [serverTime, safety];
}
