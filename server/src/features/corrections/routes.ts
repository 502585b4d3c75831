import {correctionEndpoints} from '@stampwell/domain';
import {defineAction} from '../../http/route';
import {replaceCard} from './cardReplacement';
import {adjustBalance, giveGift, recordMissedBill} from './manualEntries';
import {mergeCustomers} from './merge';
import {moveBill, reverseTransaction} from './reversal';

export const correctionRoutes = [
  defineAction(
    correctionEndpoints.reverseTransaction,
    (context, {actor, params, body}) =>
      reverseTransaction(context, actor, params.id, body),
  ),
  defineAction(correctionEndpoints.moveBill, (context, {actor, params, body}) =>
    moveBill(context, actor, params.id, body),
  ),
  defineAction(
    correctionEndpoints.adjustBalance,
    (context, {actor, params, body}) =>
      adjustBalance(context, actor, params.id, body),
  ),
  defineAction(
    correctionEndpoints.recordMissedBill,
    (context, {actor, params, body}) =>
      recordMissedBill(context, actor, params.id, body),
  ),
  defineAction(correctionEndpoints.giveGift, (context, {actor, params, body}) =>
    giveGift(context, actor, params.id, body),
  ),
  defineAction(
    correctionEndpoints.replaceCard,
    (context, {actor, params, body}) =>
      replaceCard(context, actor, params.id, body.reason),
  ),
  defineAction(
    correctionEndpoints.mergeCustomers,
    (context, {actor, params, body}) =>
      mergeCustomers(context, actor, params.id, body),
  ),
];
