import {mapValues} from 'es-toolkit';
import {createShop} from '../../../support/shop';
import {previewFile} from '../../imports/support';

async function createRecords(server) {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();
  const otherCustomer = await shop.addCustomer();
  const event = await shop.addEvent();
  const ticket = await shop.addGuest(event);
  const {transaction: bill} = await shop.recordBill(customer, '150');
  const {earnedGifts} = await shop.owner.create(
    `/customers/${customer.id}/gifts`,
    {title: 'Cake', reason: 'Birthday'},
  );
  const today = bill.createdAt.slice(0, 10);

  return {
    shop,
    /** By the path segment before the parameter. */
    paramValues: {
      actions: 'key',
      cards: customer.cardNumber,
      customers: customer.id,
      events: event.id,
      gifts: earnedGifts[0].id,
      imports: (await previewFile(shop, ['Name,Mobile', 'Leo,611000000'])).id,
      requests: (await shop.recordBill(customer, '250')).transaction.id,
      rewards: shop.brand.rewards[0].id,
      staff: shop.staff.actor.id,
      tickets: ticket.id,
      transactions: bill.id,
    },
    fieldValues: {
      amount: '1',
      brandCode: shop.brand.code,
      brandId: shop.brand.id,
      code: '123456',
      count: 1,
      customerId: otherCustomer.id,
      day: today,
      decision: 'decline',
      delta: 1,
      duplicateId: otherCustomer.id,
      email: shop.ownerEmail,
      from: today,
      mobile: '612345678',
      name: 'Leo Park',
      pin: '5678',
      platform: 'ios',
      reason: 'Test',
      segment: 'all',
      text: 'Hello',
      title: 'Cake',
      to: today,
      token: 'device-token',
    },
  };
}

/**
 * Creates a brand with one of every record. Returns a function that sends, as its owner,
 * a request to `endpoint` that passes validation except for the given changes.
 */
export async function prepareRequest(server, endpoint) {
  const {shop, paramValues, fieldValues} = await createRecords(server);

  function fillFields(schema) {
    const fields = mapValues(
      schema?.shape ?? {},
      (_schema, name) => fieldValues[name],
    );
    // Throws if a new required field has no entry in fieldValues.
    schema?.parse(fields);
    return fields;
  }

  return ({param, query, body, rawBody}) => {
    const path = endpoint.path.replace(
      /(\w+)\/:\w+/,
      (_match, segment) => `${segment}/${param ?? paramValues[segment]}`,
    );
    const jsonBody = endpoint.body && {...fillFields(endpoint.body), ...body};
    return shop.owner
      .send(endpoint.method, path, rawBody ?? jsonBody)
      .query({...fillFields(endpoint.query), ...query});
  };
}
