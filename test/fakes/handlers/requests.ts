import {Refusal} from '@stampwell/domain';
import {applyEntry, exchangeStamps} from '../ledger';
import {formatNow, getById, getPage} from '../shopState';

export function declineBill(shop, bill, declineReason = null) {
  return Object.assign(bill, {
    status: 'declined',
    declineReason,
    decidedAt: formatNow(shop),
  });
}

export const requestHandlers = {
  listRequests({shop, query}) {
    const bills = shop.transactions.filter(({status}) => status === 'pending');
    return {...getPage(bills, query.cursor), total: bills.length};
  },

  decideRequest({shop, user, params, body}) {
    const bill = getById(shop.transactions, params.id);
    if (bill.status !== 'pending') throw new Refusal('already_decided');

    bill.decidedByName = user.name;
    if (body.decision === 'decline')
      return declineBill(shop, bill, body.reason);

    const customer = getById(shop.customers, bill.customerId);
    applyEntry(customer, bill);
    exchangeStamps(shop, user, customer);
    return Object.assign(bill, {
      status: 'approved',
      decidedAt: formatNow(shop),
    });
  },
};
