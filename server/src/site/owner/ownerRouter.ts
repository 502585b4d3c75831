import {Router} from 'express';
import type {Context} from '../../context';
import {BRANDS_PATH, CARD_PREVIEW_PATH, NEW_BRAND_PATH} from '../paths';
import {requireMembership, requireOwner, requireSignIn} from './access';
import {createBrandListRouter} from './brands/routes';
import {createGuestRouter} from './events/guestRoutes';
import {createEventRouter} from './events/routes';
import {createExportRouter} from './imports/exportRoutes';
import {createImportRouter} from './imports/routes';
import {createManagerRouter} from './managers/routes';
import {createOverviewRouter} from './overview/routes';
import {createPosterRouter} from './poster/routes';
import {createNewBrandRouter} from './setup/newBrandRoutes';
import {createSetupRouter, sendCardPreview} from './setup/routes';
import {createSignInRouter} from './signIn/routes';

/** The pages under /brands/:brandId. Their handlers read the member with `getActor`. */
function createBrandRouter(context: Context): Router {
  const router = Router();
  router.use('/setup', requireOwner, createSetupRouter(context));
  router.use('/managers', requireOwner, createManagerRouter(context));
  router.use('/events', createEventRouter(context), createGuestRouter(context));
  router.use('/import', createImportRouter(context));
  router.use('/export', createExportRouter(context));
  router.use('/poster', createPosterRouter());
  router.use(createOverviewRouter(context));
  return router;
}

export function createOwnerRouter(context: Context): Router {
  const router = Router();
  router.use(createSignInRouter(context));
  router.use(
    BRANDS_PATH,
    requireSignIn(context),
    createBrandListRouter(context),
  );
  router.use(NEW_BRAND_PATH, createNewBrandRouter(context));
  router.post(CARD_PREVIEW_PATH, sendCardPreview);
  router.use(
    `${BRANDS_PATH}/:brandId`,
    requireMembership(context),
    createBrandRouter(context),
  );
  return router;
}
