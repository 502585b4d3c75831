import {randomUUID} from 'node:crypto';
import {MAX_UPDATES_PER_DAY, Refusal, shiftDay} from '@stampwell/domain';
import {formatNow, getDay, getPage} from '../shopState';
import {toCustomer} from './customers';

function previewUpdate(shop, segment) {
  const today = getDay(formatNow(shop));
  const firstRecentDay = shiftDay(today, -shop.brand.lapsedDays);
  const isRecipient = {
    all: () => true,
    lapsed: ({lastVisitAt}) => !lastVisitAt || lastVisitAt < firstRecentDay,
    birthday_month: ({birthday}) =>
      birthday?.slice(-5, -3) === today.slice(-5, -3),
  }[segment];
  const customers = shop.customers.map(customer => toCustomer(shop, customer));
  const todaysUpdates = shop.updates.filter(
    ({sentAt}) => getDay(sentAt) === today,
  );
  return {
    recipientCount: customers.filter(isRecipient).length,
    remainingToday: MAX_UPDATES_PER_DAY - todaysUpdates.length,
  };
}

export const updateHandlers = {
  listUpdates: ({shop, query}) =>
    getPage(shop.updates.toReversed(), query.cursor),

  previewUpdate: ({shop, query}) => previewUpdate(shop, query.segment),

  sendUpdate({shop, user, body}) {
    const {recipientCount, remainingToday} = previewUpdate(shop, body.segment);
    if (remainingToday === 0) throw new Refusal('update_limit');
    if (recipientCount === 0) throw new Refusal('no_recipients');

    const update = {
      ...body,
      id: randomUUID(),
      brandId: shop.brand.id,
      recipientCount,
      delivery: {
        handedToWallet: 0,
        webCardOnly: recipientCount,
        sending: 0,
        failed: 0,
      },
      sentAt: formatNow(shop),
      sentBy: user.id,
      sentByName: user.name,
    };
    shop.updates.push(update);
    return update;
  },
};
