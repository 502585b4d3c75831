import {createServer} from 'node:http';
import express, {
  type ErrorRequestHandler,
  type RequestHandler,
  Router,
} from 'express';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import * as z from 'zod';
import {SAVE_PATH_SUFFIXES} from '../../server/src/wallet/paths';
import type {Credentials} from './credentials';
import {FaultInjector} from './faults';
import {createAuthRouter} from './googleAuth';
import {GoogleIssuer, GoogleRejection} from './googleIssuer';
import {applyHolderEvent, readSaveLink} from './googleSaving';
import {fetchLocalUrl, listenOnLoopback} from './loopback';

const API_PATH = '/walletobjects/v1';
const SAVE_PATH = '/gp/v/save';

function injectFaults(faults: FaultInjector): RequestHandler {
  return async (_request, response, next) => {
    const fault = await faults.takeFault();
    if (typeof fault === 'number')
      throw new GoogleRejection(fault, 'injectedFault');
    if (fault) response.destroy();
    if (fault !== 'drop_request') next();
  };
}

function limitRate(requestsPerSecond: number): RequestHandler {
  const limiter = new RateLimiterMemory({
    points: requestsPerSecond,
    duration: 1,
  });
  return (_request, _response, next) =>
    limiter.consume('issuer').then(
      () => next(),
      () => next(new GoogleRejection(429, 'rateLimitExceeded')),
    );
}

function createResourceRouter(issuer: GoogleIssuer): Router {
  const router = Router({caseSensitive: true});
  for (const kind of ['loyalty', 'eventTicket'] as const) {
    for (const type of ['Class', 'Object'] as const) {
      const write = issuer[`write${type}`].bind(issuer);
      router.post(`/${kind}${type}`, async ({body}, response) => {
        response.json(await write(kind, 'POST', body.id, body));
      });
      router.put(`/${kind}${type}/:id`, async ({params, body}, response) => {
        response.json(await write(kind, 'PUT', params.id, body));
      });
      router.patch(`/${kind}${type}/:id`, async ({params, body}, response) => {
        response.json(await write(kind, 'PATCH', params.id, body));
      });
    }
    router.get(`/${kind}Object/:id`, ({params}, response) => {
      response.json(issuer.getObject(params.id));
    });
  }
  router.post('/loyaltyObject/:id/addMessage', ({params, body}, response) => {
    response.json({resource: issuer.addMessage(params.id, body.message)});
  });
  return router;
}

const sendRejection: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  const rejection =
    error instanceof z.ZodError
      ? new GoogleRejection(400, 'invalidResource', error.message)
      : error;
  if (!(rejection instanceof GoogleRejection)) return next(error);

  const {status, reason, message} = rejection;
  response.status(status).json({
    error: {
      code: status,
      message,
      errors: [{domain: 'walletobjects', reason, message}],
    },
  });
};

/** A stand-in for Google's token endpoint, Wallet API and save page, on loopback. */
export async function startGoogleServer(
  {googleKey}: Credentials,
  requestsPerSecond: number,
) {
  const issuer = new GoogleIssuer();
  const faults = new FaultInjector();
  const accessTokens = new Set<string>();
  /** The method and path of each API request. */
  const requestLog: string[] = [];

  const app = express();
  app.use(createAuthRouter(googleKey, accessTokens, API_PATH));
  app.use(API_PATH, express.json(), ({method, path}, _response, next) => {
    requestLog.push(`${method} ${path}`);
    next();
  });
  app.use(
    API_PATH,
    limitRate(requestsPerSecond),
    injectFaults(faults),
    createResourceRouter(issuer),
  );
  app.get(`${SAVE_PATH}/:jwt`, async ({params}, response) => {
    await applyHolderEvent(
      issuer,
      await readSaveLink(params.jwt, googleKey),
      'save',
    );
    response
      .type('text')
      .send('Saved to the stand-in for Google Wallet. The dev page shows it.');
  });
  app.use(sendRejection);

  const {host, stop} = await listenOnLoopback(createServer(app));
  const saveUrl = `http://${host}${SAVE_PATH}`;
  return {
    apiUrl: `http://${host}`,
    tokenUrl: `http://${host}/token`,
    saveUrl,
    issuer,
    faults,
    accessTokens,
    requestLog,
    stop,
    /** Taps "Add to Google Wallet" on the card's or ticket's page, and returns the object's id. */
    async savePass(pageUrl: string): Promise<string> {
      const {status, headers} = await fetchLocalUrl(
        pageUrl + SAVE_PATH_SUFFIXES.google,
        {redirect: 'manual'},
      );
      const link = headers.get('Location');
      if (!link?.startsWith(saveUrl))
        throw new Error(
          `Expected a redirect to the save page, got status=${status}`,
        );

      const objectId = await readSaveLink(
        link.slice(saveUrl.length + 1),
        googleKey,
      );
      await applyHolderEvent(issuer, objectId, 'save');
      return objectId;
    },
    removePass: (objectId: string) => applyHolderEvent(issuer, objectId, 'del'),
  };
}
