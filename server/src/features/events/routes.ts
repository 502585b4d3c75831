import {eventEndpoints} from '@stampwell/domain';
import {runQueued} from '../../db/runQueued';
import {defineAction, defineRoute} from '../../http/route';
import {runAction} from '../actions/actionKeys';
import {checkInTicket, undoCheckIn} from './checkIn';
import {findTodaysEvents} from './eventQueries';
import {listEvents} from './events';
import {listTickets} from './tickets';

export const eventRoutes = [
  defineRoute(
    eventEndpoints.checkInTicket,
    (context, {actor: {brand}, body, actionKey}) =>
      runQueued(`check-ins:${brand.id}`, () =>
        runAction(context, actionKey, tx =>
          checkInTicket(tx, brand, body.code),
        ),
      ),
  ),
  defineAction(eventEndpoints.undoCheckIn, (context, {actor, params}) =>
    undoCheckIn(context, actor.brand, params.id),
  ),
  defineRoute(eventEndpoints.listEvents, (context, {actor, query}) =>
    listEvents(context, actor.brand, query),
  ),
  defineRoute(eventEndpoints.listTodaysEvents, async (context, {actor}) => ({
    items: await findTodaysEvents(context, actor.brand),
    nextCursor: null,
  })),
  defineRoute(eventEndpoints.listTickets, (context, {actor, params, query}) =>
    listTickets(context, actor.brand, params.id, query),
  ),
];
