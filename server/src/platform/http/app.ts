import type { RequestListener } from 'node:http';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import type { Context } from '../context';
import type { Endpoint, Guards } from './endpoint';
import { commonHeaders } from './headers';
import { mountEndpoints } from './mount';
import { describeApi } from './openapi';
import { refuseUnknownRoute, sendRefusal } from './refusals';

interface Parts {
  endpoints: Endpoint[];
  guards: Guards;
  extras: RequestHandler[];
}

export function createApp(context: Context, { endpoints, guards, extras }: Parts): RequestListener {
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', context.settings.trustProxy);
  mountEndpoints(
    app,
    endpoints.filter(({ isBusy }) => !isBusy),
    guards,
  );
  let description: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    response.json((description ??= describeApi(endpoints.map(({ route }) => route))));
  });
  app.use(...extras, refuseUnknownRoute);

  const front = Router().use(commonHeaders(context));
  mountEndpoints(
    front,
    endpoints.filter(({ isBusy }) => isBusy),
    guards,
  );
  front.use(app, sendRefusal(context.log));
  // Only a failure after the reply has begun gets past `sendRefusal`.
  return (request, response) => front(request as Request, response as Response, () => response.destroy());
}
