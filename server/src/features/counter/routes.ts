import {counterEndpoints} from '@stampwell/domain';
import {defineAction, defineRoute} from '../../http/route';
import {createCardHandoff} from '../cards/handoffs';
import {lookUpCard} from './cardLookup';
import {addStamps, recordBill} from './earning';
import {listRecentEntries} from './recentEntries';
import {redeemGift, redeemReward} from './redemption';

export const counterRoutes = [
  // Bills and stamps save their own idempotency key, in the statement that posts them.
  defineRoute(
    counterEndpoints.recordBill,
    (context, {actor, body, actionKey}) =>
      recordBill(context, actor, body, actionKey),
  ),
  defineRoute(counterEndpoints.addStamps, (context, {actor, body, actionKey}) =>
    addStamps(context, actor, body, actionKey),
  ),
  defineRoute(counterEndpoints.lookUpCard, (context, {actor, params}) =>
    lookUpCard(context, actor.brand, params.numberOrMobile),
  ),
  defineRoute(counterEndpoints.listRecentEntries, (context, {actor}) =>
    listRecentEntries(context, actor),
  ),
  defineAction(counterEndpoints.redeemGift, (context, {actor, params}) =>
    redeemGift(context, actor, params.id),
  ),
  defineAction(
    counterEndpoints.redeemReward,
    (context, {actor, params, body}) =>
      redeemReward(context, actor, params.id, body.customerId),
  ),
  defineRoute(counterEndpoints.createCardHandoff, (context, {actor, params}) =>
    createCardHandoff(context, actor, params.id),
  ),
];
