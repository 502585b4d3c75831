import {json, Router} from 'express';
import type {Context} from '../context';
import {sendRefusal, setApiHeaders} from '../http/apiRouter';
import {createAppleRouter} from './apple/webService';
import {createGoogleRouter} from './google/routes';
import {APPLE_SERVICE_PATH, WALLET_PATH} from './paths';
import {getWalletContext} from './wallets';

/** The calls that iPhones and Google make. A wallet that is off has none. */
export function createWalletRouter(requestContext: Context): Router {
  const context = getWalletContext(requestContext);
  const {apple, google} = context.wallets;
  const router = Router();

  router.use(
    WALLET_PATH,
    setApiHeaders,
    json({limit: '64kb', type: () => true}),
  );
  if (apple) router.use(APPLE_SERVICE_PATH, createAppleRouter(context, apple));
  if (google) router.use(createGoogleRouter(context));
  router.use(WALLET_PATH, sendRefusal(context));
  return router;
}
