import {updateEndpoints} from '@stampwell/domain';
import {defineAction, defineRoute} from '../../http/route';
import {listUpdates, previewUpdate, sendUpdate} from './service';

export const updateRoutes = [
  defineRoute(updateEndpoints.listUpdates, (context, {actor, query}) =>
    listUpdates(context, actor.brand, query.cursor),
  ),
  defineRoute(updateEndpoints.previewUpdate, (context, {actor, query}) =>
    previewUpdate(context, actor.brand, query.segment),
  ),
  defineAction(updateEndpoints.sendUpdate, (context, {actor, body}) =>
    sendUpdate(context, actor, body),
  ),
];
