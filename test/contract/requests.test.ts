import {describeContract, expectRefusal} from './backends';

describeContract(({openShop}) => {
  let shop;
  let bill;
  beforeEach(async () => {
    shop = await openShop();
    bill = await shop.recordBill(await shop.addCustomer(), '250');
  });

  const decideBill = body =>
    shop.owner.requests.decideRequest({
      params: {id: bill.transaction.id},
      body,
    });

  test('a big bill waits, and earns nothing yet', async () => {
    expect(bill.customer.balance).toBe(0);
    expect(await shop.owner.requests.listRequests({query: {}})).toMatchObject({
      items: [
        {
          status: 'pending',
          amount: '250.00',
          customerName: 'Ana Ruiz',
          actorName: 'Sam',
        },
      ],
      total: 1,
    });
  });

  test('an approved bill earns its points', async () => {
    await decideBill({decision: 'approve'});

    expect(await shop.getCustomer(bill.customer)).toMatchObject({
      balance: 250,
      totalSpend: '250.00',
    });
  });

  test('a declined bill keeps its reason and earns nothing', async () => {
    await decideBill({decision: 'decline', reason: 'No receipt'});

    expect(await shop.getCustomer(bill.customer)).toMatchObject({
      balance: 0,
      history: [
        {
          status: 'declined',
          declineReason: 'No receipt',
          decidedByName: shop.ownerEmail,
        },
      ],
    });
  });

  test('the first decision wins', async () => {
    await decideBill({decision: 'approve'});

    await expectRefusal(
      decideBill({decision: 'decline'}),
      409,
      'already_decided',
    );
  });
});
