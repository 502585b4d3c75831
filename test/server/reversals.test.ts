import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();
let shop;
let customer;

async function openShop(setup?) {
  shop = await createShop(server, setup);
  customer = await shop.addCustomer();
}

function reverseEntry({transaction}, body = {}, client = shop.owner) {
  return client.post(`/transactions/${transaction.id}/reverse`, {
    reason: 'Mistake',
    ...body,
  });
}

describe('in a points brand', () => {
  beforeEach(() => openShop());

  test('a part refund leaves what the rest of the bill earns', async () => {
    const bill = await shop.recordBill(customer, 100);

    const {body} = await reverseEntry(bill, {amount: 10}).expect(201);

    expect(body.transaction).toMatchObject({
      type: 'adjust',
      pointsDelta: -10,
      reason: 'Mistake',
      actorName: shop.ownerEmail,
    });
    expect(await shop.getCustomer(customer)).toMatchObject({
      balance: 90,
      totalSpend: '90.00',
      visits: 1,
    });
  });

  test('several small refunds do not accumulate rounding', async () => {
    const bill = await shop.recordBill(customer, '10.00');

    for (let count = 0; count < 3; count++)
      await reverseEntry(bill, {amount: '0.40'}).expect(201);

    expect(await shop.getCustomer(customer)).toMatchObject({
      balance: 8,
      totalSpend: '8.80',
    });
  });

  test('a refund uses the bill’s own rate', async () => {
    const bill = await shop.recordBill(customer, 100);
    await shop.changeSetup({pointsPerCurrency: 5});

    expect((await reverseEntry(bill, {amount: 10})).body.customer.balance).toBe(
      90,
    );
  });

  test('concurrent refunds cannot exceed the bill', async () => {
    await shop.recordBill(customer, 100);
    const bill = await shop.recordBill(customer, 100);

    const responses = await Promise.all([
      reverseEntry(bill, {amount: 60}),
      reverseEntry(bill, {amount: 60}),
    ]);

    expect(responses.map(({body}) => body.message).sort()).toEqual([
      'Only €40.00 of this bill is left to refund.',
      undefined,
    ]);
  });

  test('reversing the day’s only bill restores every total', async () => {
    await shop.recordBill(customer, 20);
    const {balance, totalSpend, visits, lastVisitAt} =
      await shop.getCustomer(customer);
    server.clock.advance({days: 2});

    await reverseEntry(await shop.recordBill(customer, 45)).expect(201);

    expect(await shop.getCustomer(customer)).toMatchObject({
      balance,
      totalSpend,
      visits,
      lastVisitAt,
    });
  });

  test('an entry is reversed once', async () => {
    const bill = await shop.recordBill(customer, 20);
    await reverseEntry(bill);

    expect((await reverseEntry(bill)).body.error).toBe('already_reversed');
  });

  describe('after a reward was bought', () => {
    let bill;
    let redemption;

    beforeEach(async () => {
      bill = await shop.recordBill(customer, 120);
      redemption = await shop.staff.create(
        `/rewards/${shop.brand.rewards[0].id}/redeem`,
        {customerId: customer.id},
      );
    });

    test('the bill cannot be reversed, and the message says what to do', async () => {
      const {body} = await reverseEntry(bill).expect(409);

      expect(body.message).toMatch(/used 100 points.*reverse the hand-over/);
    });

    test('reversing the hand-over returns its points', async () => {
      await reverseEntry(redemption).expect(201);

      const {history, gifts} = await shop.getCustomer(customer);
      expect(history.map(entry => entry.balanceAfter)).toEqual([120, 20, 120]);
      expect(gifts).toEqual([]);
    });
  });
});

describe('when a bill earned a gift', () => {
  let bill;

  beforeEach(async () => {
    await openShop({programType: 'stamps'});
    await shop.addStamps(customer, 7);
    bill = await shop.recordBill(customer, 4);
  });

  test('reversing it withdraws the gift', async () => {
    const {body} = await reverseEntry(bill).expect(201);

    expect(body.customer).toMatchObject({balance: 7, gifts: []});
    expect(
      (await shop.staff.post(`/gifts/${bill.earnedGifts[0].id}/redeem`)).status,
    ).toBe(409);
  });

  test('it cannot be reversed once the gift is handed over', async () => {
    await shop.staff.post(`/gifts/${bill.earnedGifts[0].id}/redeem`);

    expect((await reverseEntry(bill).expect(409)).body.message).toContain(
      'has been handed over',
    );
  });

  test('reversing the hand-over makes the gift available again', async () => {
    await shop.staff.post(`/gifts/${bill.earnedGifts[0].id}/redeem`);
    const [transaction] = (await shop.getCustomer(customer)).history;

    expect((await reverseEntry({transaction})).body.customer.gifts).toEqual(
      bill.earnedGifts,
    );
  });
});

describe('in a stamps brand', () => {
  beforeEach(() => openShop({programType: 'stamps'}));

  function createCorrection(action, body) {
    return shop.owner.create(`/customers/${customer.id}/${action}`, {
      reason: 'Goodwill',
      ...body,
    });
  }

  function redeemGift({earnedGifts: [gift]}) {
    return shop.staff.post(`/gifts/${gift.id}/redeem`).expect(200);
  }

  test('an available gift is withdrawn although a newer one was handed over', async () => {
    const firstStamps = await shop.addStamps(customer, 8);
    await redeemGift(await shop.addStamps(customer, 8));

    const {body} = await reverseEntry(firstStamps).expect(201);

    expect(body.customer).toMatchObject({balance: 0, gifts: []});
  });

  test('reversing an adjustment withdraws the gifts that it earned', async () => {
    await shop.addStamps(customer, 7);
    const adjustment = await createCorrection('adjustments', {delta: 50});

    const {body} = await reverseEntry(adjustment).expect(201);

    expect(body.customer).toMatchObject({balance: 7, gifts: []});
  });

  test('reversing a given gift withdraws it', async () => {
    const givenGift = await createCorrection('gifts', {title: 'Cake'});

    const {body} = await reverseEntry(givenGift).expect(201);

    expect(body.customer.gifts).toEqual([]);
  });

  test('a given gift cannot be reversed once it is handed over', async () => {
    const givenGift = await createCorrection('gifts', {title: 'Cake'});
    await redeemGift(givenGift);

    const {body} = await reverseEntry(givenGift).expect(409);

    expect(body.message).toContain('Cake has been handed over');
  });

  test('a card replacement cannot be reversed', async () => {
    const replacement = await createCorrection('replace-card', {});

    const {body} = await reverseEntry(replacement).expect(409);

    expect(body.error).toBe('not_reversible');
  });
});

describe('staff', () => {
  beforeEach(async () => {
    server.clock.set(new Date());
    await openShop();
  });

  test.each([
    [119, 1, 201],
    [120, 0, 403],
  ])(
    '%i s after their own bill have %i s left, and an undo gets %i',
    async (seconds, undoSecondsLeft, expectedStatus) => {
      const bill = await shop.recordBill(customer, 45);
      server.clock.advance({seconds});

      expect((await shop.staff.read('/counter/entries')).items).toMatchObject([
        {undoSecondsLeft},
      ]);
      expect((await reverseEntry(bill, {}, shop.staff)).status).toBe(
        expectedStatus,
      );
    },
  );

  test('cannot undo another login’s bill', async () => {
    const colleague = await shop.addStaff('Noor', '5678');

    expect(
      (await reverseEntry(await shop.recordBill(customer, 45), {}, colleague))
        .status,
    ).toBe(403);
  });

  test('cannot refund part of a bill', async () => {
    expect(
      (
        await reverseEntry(
          await shop.recordBill(customer, 45),
          {amount: 5},
          shop.staff,
        )
      ).status,
    ).toBe(403);
  });

  test('take a waiting bill off the managers’ list by undoing it', async () => {
    await reverseEntry(
      await shop.recordBill(customer, 450),
      {},
      shop.staff,
    ).expect(201);

    expect((await shop.owner.read('/requests')).total).toBe(0);
  });
});
