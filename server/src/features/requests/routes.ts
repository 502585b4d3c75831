import {requestEndpoints} from '@stampwell/domain';
import {defineAction, defineRoute} from '../../http/route';
import {decideRequest, listRequests} from './service';

export const requestRoutes = [
  defineRoute(requestEndpoints.listRequests, (context, {actor, query}) =>
    listRequests(context, actor.brand, query.cursor),
  ),
  defineAction(
    requestEndpoints.decideRequest,
    (context, {actor, params, body}) =>
      decideRequest(context, actor, params.id, body),
  ),
];
