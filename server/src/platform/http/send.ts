import type { ServerResponse } from 'node:http';

/** A reply that is JSON already, such as one that the database wrote. */
export class JsonText {
  constructor(readonly text: string) {}
}

/** Uses nothing that Express's application adds to a response, so that it serves busy routes too. */
export function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(body instanceof JsonText ? body.text : JSON.stringify(body));
}
