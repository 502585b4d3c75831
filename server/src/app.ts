import express, {type Express, type RequestHandler} from 'express';
import type {Context} from './context';
import {createApiRouter} from './http/apiRouter';
import {apiRoutes} from './http/apiRoutes';
import {createSiteRouter} from './site/siteRouter';
import {createWalletRouter} from './wallet/walletRouter';

/** `middleware` runs before the product's own routes. */
export function createApp(
  context: Context,
  middleware: RequestHandler[],
): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxy);
  app.disable('x-powered-by');
  // Dynamic responses are never cached, so hashing them would be wasted work.
  app.disable('etag');

  for (const handler of middleware) app.use(handler);
  app.use('/api', createApiRouter(context, apiRoutes));
  app.use(createWalletRouter(context));
  app.use(createSiteRouter(context));
  return app;
}
