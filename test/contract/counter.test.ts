import {describeContract, expectRefusal} from './backends';

describeContract(({openShop, advanceClock}) => {
  let shop;
  let customer;

  function undoEntry({transaction}) {
    return shop.staff.corrections.reverseTransaction({
      params: {id: transaction.id},
      body: {reason: 'Undone at the counter'},
    });
  }

  describe('points', () => {
    beforeEach(async () => {
      shop = await openShop();
      customer = await shop.addCustomer({mobile: '612 34 56 78'});
    });

    const lookUpCard = numberOrMobile =>
      shop.staff.counter.lookUpCard({params: {numberOrMobile}});
    const redeemFlatWhite = () =>
      shop.staff.counter.redeemReward({
        params: {id: shop.brand.rewards[0].id},
        body: {customerId: customer.id},
      });

    test('a card is found by its number or a whole mobile', async () => {
      expect((await lookUpCard(customer.cardNumber)).id).toBe(customer.id);
      expect((await lookUpCard('+34 612 345 678')).id).toBe(customer.id);
    });

    test('part of a mobile finds no card', async () => {
      await expectRefusal(lookUpCard('5678'), 404, 'not_found');
    });

    test('a bill of 45.80 earns 45 points', async () => {
      expect(await shop.recordBill(customer, '45.8')).toMatchObject({
        transaction: {
          status: 'posted',
          amount: '45.80',
          pointsDelta: 45,
          actorName: 'Sam',
        },
        customer: {balance: 45},
      });
    });

    test('an amount with too many decimals is refused', async () => {
      await expectRefusal(
        shop.recordBill(customer, '1.005'),
        400,
        'invalid_input',
        {
          fields: {amount: 'This amount can have at most 2 decimals.'},
        },
      );
    });

    test('another brand’s customer is not found', async () => {
      const otherShop = await openShop();

      await expectRefusal(
        otherShop.recordBill(customer, '5'),
        404,
        'not_found',
      );
    });

    test('there are no stamps', async () => {
      await expectRefusal(shop.addStamps(customer, 1), 409, 'wrong_program');
    });

    test('an affordable reward is offered, and costs its points', async () => {
      const bill = await shop.recordBill(customer, '120');

      expect(bill.customer.rewards).toMatchObject([{title: 'Flat white'}]);
      expect((await redeemFlatWhite()).customer).toMatchObject({
        balance: 20,
        rewards: [],
        gifts: [],
      });
    });

    test('a reward above the balance is refused', async () => {
      await expectRefusal(redeemFlatWhite(), 409, 'insufficient_balance');
    });

    test('recent entries count their undo time down', async () => {
      await shop.recordBill(customer, '5');
      advanceClock({seconds: 30});
      await shop.recordBill(customer, '6');

      expect(
        (await shop.staff.counter.listRecentEntries()).items,
      ).toMatchObject([
        {amount: '6.00', undoSecondsLeft: 120},
        {amount: '5.00', undoSecondsLeft: 90},
      ]);
    });

    test('undoing a bill restores the totals', async () => {
      await undoEntry(await shop.recordBill(customer, '45.80'));

      expect(await shop.getCustomer(customer)).toMatchObject({
        balance: 0,
        visits: 0,
        totalSpend: '0.00',
        history: [
          {adjustmentKind: 'reversal', pointsDelta: -45},
          {isReversed: true, refundedAmount: '45.80'},
        ],
      });
    });

    test('undoing a waiting bill declines it', async () => {
      const {transaction} = await undoEntry(
        await shop.recordBill(customer, '250'),
      );

      expect(transaction.status).toBe('declined');
    });

    test('staff cannot undo after two minutes', async () => {
      const bill = await shop.recordBill(customer, '5');
      advanceClock({minutes: 2});

      await expectRefusal(undoEntry(bill), 403, 'forbidden');
    });

    test('a link that opens the card lasts five minutes', async () => {
      const handoff = await shop.staff.counter.createCardHandoff({
        params: {id: customer.id},
      });

      expect(handoff.expiresInSeconds).toBe(300);
    });
  });

  describe('stamps', () => {
    let eighthStamp;
    beforeEach(async () => {
      shop = await openShop({programType: 'stamps', stampsForGift: 8});
      customer = await shop.addCustomer();
      await shop.addStamps(customer, 7);
      eighthStamp = await shop.addStamps(customer, 1);
    });

    const redeemGift = api =>
      api.counter.redeemGift({params: {id: eighthStamp.earnedGifts[0].id}});

    test('the eighth stamp earns a gift', () => {
      expect(eighthStamp.customer).toMatchObject({
        balance: 0,
        gifts: [{title: 'Free coffee', state: 'available'}],
      });
    });

    test('more than a card of stamps is refused', async () => {
      await expectRefusal(shop.addStamps(customer, 9), 400, 'invalid_input', {
        fields: {count: 'Add at most 8 stamps at a time.'},
      });
    });

    test('a redeemed gift leaves the card', async () => {
      expect(await redeemGift(shop.staff)).toMatchObject({
        alreadyRedeemed: false,
        customer: {gifts: []},
      });
    });

    test('a second redemption names the first', async () => {
      await redeemGift(shop.staff);

      expect(await redeemGift(shop.owner)).toMatchObject({
        alreadyRedeemed: true,
        gift: {redeemedByName: 'Sam'},
      });
    });

    test('undoing the eighth stamp withdraws the gift', async () => {
      expect((await undoEntry(eighthStamp)).customer).toMatchObject({
        balance: 7,
        gifts: [],
      });
      await expectRefusal(redeemGift(shop.staff), 409, 'gift_unavailable');
    });

    test('a stamp whose gift was redeemed cannot be undone', async () => {
      await redeemGift(shop.staff);

      await expectRefusal(undoEntry(eighthStamp), 409, 'already_used');
    });
  });
});
