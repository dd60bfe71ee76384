import { parse as parseQuery } from 'node:querystring';
import { promisify } from 'node:util';
import compression from 'compression';
import express, { type IRouter, type RequestHandler } from 'express';
import type { z } from 'zod';
import { Refusal } from '../errors';
import type { Content, Endpoint, Guards } from './endpoint';
import { sendJson } from './send';

const readJson = promisify(express.json({ limit: '1mb' }));
// A roster shrinks to a tenth, which matters on a hall's Wi-Fi.
const compress = compression({ level: 1, threshold: '4kb' });

export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Refusal('invalid', problems.join('; '));
}

function answer({ route, handler }: Endpoint, guards: Guards): RequestHandler {
  const guard = guards[route.access];
  return async (request, response) => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const caller = await guard(token);
    if (route.body) await readJson(request, response);
    const input = {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, parseQuery(request.url.replace(/^[^?]*\??/, ''))),
      body: route.body && parseInput(route.body, request.body),
      request,
      response,
    };
    const reply = await handler(Object.assign(input, caller) as never);
    response.setHeader('Cache-Control', 'no-store');
    if (reply === undefined) return void response.writeHead(204).end();
    if (!route.media) return sendJson(response, 200, reply);
    const { content, fileName } = reply as Content;
    if (fileName) response.attachment(fileName);
    response.setHeader('Content-Type', route.media).send(content);
  };
}

export function mountEndpoints(router: IRouter, endpoints: readonly Endpoint[], guards: Guards) {
  for (const endpoint of endpoints) {
    const { method, path, access } = endpoint.route;
    router[method](path, access === 'student' ? [] : [compress], answer(endpoint, guards));
  }
}
