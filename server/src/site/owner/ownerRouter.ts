import {Router} from 'express';
import type {Context} from '../../context';
import {BRANDS_PATH} from '../paths';
import {requireMembership, requireSignIn} from './access';
import {createOverviewRouter} from './overview/routes';
import {createSignInRouter} from './signIn/routes';

/** The pages under /brands/:brandId. Their handlers read the member with `getActor`. */
function createBrandRouter(context: Context): Router {
  const router = Router();
  router.use(createOverviewRouter(context));
  return router;
}

export function createOwnerRouter(context: Context): Router {
  const router = Router();
  router.use(createSignInRouter(context));
  router.use(BRANDS_PATH, requireSignIn(context));
  router.use(
    `${BRANDS_PATH}/:brandId`,
    requireMembership(context),
    createBrandRouter(context),
  );
  return router;
}
