import type { ServerResponse } from 'node:http';
import type { Staff } from '@university-staff/core/auth';
import type { Access, ParsedInput, Route, RouteReply } from '@university-staff/core/contract';
import type { Request, Response } from 'express';
import type { JsonText } from './send';

export interface StaffCaller {
  staff: Staff;
  sessionId: string;
}

export interface AdminCaller {
  admin: { username: string; role: 'content' | 'registrar' };
}

/** What a handler learns from the token, for each kind of access. */
interface Callers {
  public: object;
  staff: StaffCaller;
  academic: StaffCaller;
  student: { studentId: string };
  admin: AdminCaller;
  registrar: AdminCaller;
}

/** Each turns a bearer token into its caller, or throws a refusal. */
export type Guards = { [Kind in Access]: (token: string) => Callers[Kind] | Promise<Callers[Kind]> };

/** The reply of a route with a `media` type. With a file name it is a download. */
export interface Content {
  content: string | Buffer;
  fileName?: string;
}

export type Call<R extends Route> = ParsedInput<R> &
  Callers[R['access']] & { request: Request; response: Response };
type Reply<R extends Route> = R extends { media: string } ? Content : RouteReply<R>;

export interface Endpoint {
  route: Route;
  handler: (call: never) => unknown;
  isBusy?: boolean;
}

/** Pairs a route of the contract with the code that answers it. */
export const handle = <R extends Route>(
  route: R,
  handler: (call: Call<R>) => Reply<R> | Promise<Reply<R>>,
): Endpoint => ({ route, handler });

type BusyCall<R extends Route> = Omit<Call<R>, 'request' | 'response'> & { response: ServerResponse };

/**
 * As `handle`, for a JSON route that a whole campus calls at once. It is answered by Express's router
 * before its application, which halves a request's speed by swapping the prototypes of Node's objects.
 */
export const handleBusy = <R extends Route>(
  route: R,
  handler: (call: BusyCall<R>) => Promise<RouteReply<R> | JsonText>,
): Endpoint => ({ route, handler, isBusy: true });
