import {
  type Access,
  actionKeySchema,
  type Endpoint,
  hasAccess,
  parseInput,
  Refusal,
} from '@stampwell/domain';
import {
  type ErrorRequestHandler,
  json,
  type Request,
  type RequestHandler,
  Router,
} from 'express';
import type {Context} from '../context';
import {type ActionKey, replayAction} from '../features/actions/actionKeys';
import {
  authenticate,
  type AuthenticatedSession,
} from '../features/auth/sessions';
import {computeHash} from '../secrets';
import {translateError} from './errors';
import type {Route} from './route';

// Any content type is read as JSON: bearer tokens leave nothing for a cross-site post to use.
const parseJsonBody = json({limit: '16kb', type: () => true});

export const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};

function requireAccess(context: Context, access: Access): RequestHandler {
  return async (request, response, next) => {
    if (access !== 'public') {
      const token = /^Bearer +(\S+)$/i.exec(
        request.headers.authorization ?? '',
      )?.[1];
      const session = await authenticate(context, token);
      if (!hasAccess(session.actor.role, access))
        throw new Refusal('forbidden');
      response.locals.session = session;
    }
    next();
  };
}

function parseRequest(endpoint: Endpoint, request: Request) {
  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) throw new Refusal('not_found');
  return {
    params: params?.data,
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
  };
}

function readActionKey(
  request: Request,
  brandId: string,
  identifyingParts: unknown[],
): ActionKey | undefined {
  const header = request.headers['idempotency-key'];
  if (header === undefined) return undefined;
  return {
    brandId,
    key: parseInput(actionKeySchema, header),
    requestHash: computeHash(JSON.stringify(identifyingParts)),
  };
}

function serveRoute(
  context: Context,
  {endpoint, handle}: Route,
): RequestHandler {
  return async (request, response) => {
    const session: AuthenticatedSession | undefined = response.locals.session;
    const input = parseRequest(endpoint, request);
    const actionKey =
      endpoint.idempotent &&
      session &&
      readActionKey(request, session.actor.brand.id, [endpoint.path, input]);

    let result: unknown;
    try {
      result = await handle(context, {
        ...input,
        actor: session?.actor,
        sessionId: session?.id,
        actionKey,
        request,
        response,
      });
    } catch (error) {
      if (!actionKey) throw error;
      result = await replayAction(context, actionKey, error);
    }

    if (!response.headersSent)
      response.status(endpoint.status ?? 200).json(result ?? {});
  };
}

export function sendRefusal({logger}: Context): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const refusal = translateError(error, request, logger);
    // A broken connection tells the client that a streamed response is incomplete.
    if (response.headersSent) response.destroy();
    else response.status(refusal.status).json(refusal.toBody());
  };
}

export function createApiRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  router.use(setApiHeaders);
  for (const route of routes) {
    const {method, path, access} = route.endpoint;
    router[method](
      path,
      requireAccess(context, access),
      route.bodyParser ?? parseJsonBody,
      serveRoute(context, route),
    );
  }
  router.use(() => {
    throw new Refusal('not_found', 'There is no such API call.');
  });
  router.use(sendRefusal(context));
  return router;
}
