import cookieParser from 'cookie-parser';
import {Router, urlencoded} from 'express';
import type {Context} from '../context';
import {createAssetRouter} from './assets/routes';
import {createCardRouter} from './customer/card/routes';
import {createTicketRouter} from './customer/ticket/routes';
import {rejectUnknownPath, sendErrorPage} from './errorHandlers';
import {rejectCrossSitePosts} from './forms/crossSite';
import {createOwnerRouter} from './owner/ownerRouter';
import {setSecurityHeaders} from './securityHeaders';

export function createSiteRouter(context: Context): Router {
  const router = Router();
  router.use(setSecurityHeaders(context.settings));
  router.use(createAssetRouter());
  router.use(rejectCrossSitePosts(context.settings));
  router.use(cookieParser(), urlencoded({limit: '100kb', parameterLimit: 500}));

  router.use(createCardRouter(context));
  router.use(createTicketRouter(context));
  router.use(createOwnerRouter(context));

  router.use(rejectUnknownPath);
  router.use(sendErrorPage(context));
  return router;
}
