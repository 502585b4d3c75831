import type {Endpoint, ParsedRequest, ResponseBody} from '@stampwell/domain';
import type {Request, RequestHandler, Response} from 'express';
import type {Context} from '../context';
import {type ActionKey, runAction} from '../features/actions/actionKeys';
import type {Actor} from '../features/auth/actor';

export type ApiCall<E extends Endpoint> = ParsedRequest<E> & {
  actor: E['access'] extends 'public' ? undefined : Actor;
  sessionId: E['access'] extends 'public' ? undefined : string;
  actionKey: ActionKey | undefined;
  request: Request;
  /** Only for handlers that stream their own response. */
  response: Response;
};

type Handler<E extends Endpoint> = (
  context: Context,
  call: ApiCall<E>,
) => Promise<ResponseBody<E>>;

export interface Route {
  endpoint: Endpoint;
  /** Replaces the JSON parser. It runs after authorization. */
  bodyParser?: RequestHandler;
  handle(context: Context, call: object): Promise<unknown>;
}

/** Implements an endpoint. The router has authorized the caller and parsed the input. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E>,
  bodyParser?: RequestHandler,
): Route {
  return {endpoint, handle, bodyParser};
}

/** Implements an idempotent endpoint: the handler's writes and its result commit together. */
export function defineAction<E extends Endpoint & {idempotent: true}>(
  endpoint: E,
  handle: Handler<E>,
): Route {
  return defineRoute(endpoint, (context, call) =>
    runAction(context, call.actionKey, tx => handle(tx, call)),
  );
}
