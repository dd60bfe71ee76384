import type { z } from 'zod';
import type { RefusalReason } from './refusals';

/** Who may call a route. `academic` is the staff who teach; a `registrar` is also an `admin`. */
export type Access = 'public' | 'staff' | 'academic' | 'student' | 'admin' | 'registrar';

/** One route of the contract. The server's validation, the app's client and OpenAPI all read it. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In Express's form, such as `/blocks/:id`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The route takes multipart files in place of a JSON body. */
  upload?: true;
  /** The JSON reply. A route without one answers 204, as does a reply of `undefined`. */
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  media?: string;
  /** Beyond those that any route can give. */
  refusals?: readonly RefusalReason[];
}

export const route = <const R extends Route>(definition: R) => definition;

type InputPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

/** What a handler receives. */
export type ParsedInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> };

export type RouteReply<R extends Route> = R extends { reply: infer Reply } ? z.output<Reply> : void;

export const SERVER_TIME_HEADER = 'x-server-time';
