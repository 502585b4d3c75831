import {staffEndpoints} from '@stampwell/domain';
import {defineRoute} from '../../http/route';
import {
  changeBrandCode,
  createLogin,
  listLogins,
  reopenSignIn,
  unlockLogin,
  updateLogin,
} from './service';

export const staffRoutes = [
  defineRoute(staffEndpoints.listLogins, (context, {actor, query}) =>
    listLogins(context, actor.brand, query.cursor),
  ),
  defineRoute(staffEndpoints.createLogin, (context, {actor, body}) =>
    createLogin(context, actor.brand, body),
  ),
  defineRoute(staffEndpoints.updateLogin, (context, {actor, params, body}) =>
    updateLogin(context, actor.brand, params.id, body),
  ),
  defineRoute(staffEndpoints.unlockLogin, (context, {actor, params}) =>
    unlockLogin(context, actor.brand, params.id),
  ),
  defineRoute(staffEndpoints.reopenSignIn, (context, {actor}) =>
    reopenSignIn(context, actor.brand),
  ),
  defineRoute(staffEndpoints.changeBrandCode, (context, {actor}) =>
    changeBrandCode(context, actor.brand),
  ),
];
