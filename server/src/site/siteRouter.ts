import cookieParser from 'cookie-parser';
import {Router, urlencoded} from 'express';
import type {Context} from '../context';
import {createAssetRouter} from './assets/routes';
import {createBrandImageRouter} from './brandImages';
import {createCardRouter} from './customer/card/routes';
import {createHandoffRouter} from './customer/handoff/routes';
import {createJoinRouter} from './customer/join/routes';
import {createRegistrationRouter} from './customer/registration/routes';
import {createTicketRouter} from './customer/ticket/routes';
import {createWalletSaveRouter} from './customer/wallet/routes';
import {rejectUnknownPath, sendErrorPage} from './errorHandlers';
import {rejectCrossSitePosts} from './forms/crossSite';
import {createLandingRouter} from './landing/routes';
import {createOwnerRouter} from './owner/ownerRouter';
import {setSecurityHeaders} from './securityHeaders';

export function createSiteRouter(context: Context): Router {
  const router = Router();
  router.use(setSecurityHeaders(context.settings));
  router.use(createAssetRouter());
  router.use(rejectCrossSitePosts(context.settings));
  router.use(cookieParser(), urlencoded({limit: '100kb', parameterLimit: 500}));

  router.use(createLandingRouter(context));
  router.use(createBrandImageRouter(context));
  router.use(createJoinRouter(context));
  router.use(createHandoffRouter(context));
  router.use(createRegistrationRouter(context));
  router.use(createCardRouter(context));
  router.use(createTicketRouter(context));
  router.use(createWalletSaveRouter(context));
  router.use(createOwnerRouter(context));

  router.use(rejectUnknownPath);
  router.use(sendErrorPage(context));
  return router;
}
