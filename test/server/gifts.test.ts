import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();

describe('a gift', () => {
  let shop;
  let customer;
  let redeemPath;

  beforeEach(async () => {
    server.clock.set('2027-01-08T09:00:00Z');
    shop = await createShop(server, {
      programType: 'stamps',
      giftLifetimeDays: 7,
    });
    customer = await shop.addCustomer();
    const {earnedGifts} = await shop.addStamps(customer, 8);
    redeemPath = `/gifts/${earnedGifts[0].id}/redeem`;
  });

  test('is handed over, and recorded in the history', async () => {
    const {body} = await shop.staff.post(redeemPath).expect(200);

    expect(body).toMatchObject({
      alreadyRedeemed: false,
      gift: {state: 'redeemed'},
      customer: {gifts: []},
    });
    expect((await shop.getCustomer(customer)).history[0]).toMatchObject({
      type: 'redeem',
      giftTitle: 'Free coffee',
    });
  });

  test('says who handed it over and when, on a second try', async () => {
    await shop.staff.post(redeemPath);
    server.clock.advance({minutes: 5});

    const {body} = await shop.owner.post(redeemPath).expect(200);

    expect(body).toMatchObject({
      alreadyRedeemed: true,
      gift: {
        redeemedByName: 'Sam',
        redeemedAt: '2027-01-08T10:00:00.000+01:00',
      },
    });
  });

  test('is handed over by only one of several tills', async () => {
    const responses = await Promise.all(
      Array.from({length: 6}, () => shop.staff.post(redeemPath).expect(200)),
    );

    expect(responses.filter(({body}) => !body.alreadyRedeemed)).toHaveLength(1);
  });

  test('lasts to the end of its last day', async () => {
    server.clock.set('2027-01-15T23:59:00+01:00');

    expect((await shop.getCustomer(customer)).gifts).toMatchObject([
      {expiresOn: '2027-01-15'},
    ]);
  });

  test('cannot be handed over after its last day', async () => {
    server.clock.set('2027-01-16T00:00:00+01:00');

    expect((await shop.staff.post(redeemPath).expect(409)).body.message).toBe(
      'This gift has expired.',
    );
    expect((await shop.getCustomer(customer)).gifts).toEqual([]);
  });
});

describe('a reward', () => {
  let shop;
  let customer;

  beforeEach(async () => {
    shop = await createShop(server);
    customer = (await shop.recordBill(await shop.addCustomer(), 150)).customer;
  });

  function redeemReward() {
    return shop.staff.post(`/rewards/${customer.rewards[0].id}/redeem`, {
      customerId: customer.id,
    });
  }

  test('is offered only when the customer can afford it', () => {
    expect(customer.rewards).toMatchObject([{title: 'Flat white', cost: 100}]);
  });

  test('spends its cost', async () => {
    const {body} = await redeemReward().expect(201);

    expect(body).toMatchObject({
      transaction: {type: 'redeem', pointsDelta: -100},
      customer: {balance: 50, rewards: [], gifts: []},
    });
  });

  test('cannot spend the same points at two tills', async () => {
    const responses = await Promise.all([redeemReward(), redeemReward()]);

    expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
    expect((await shop.getCustomer(customer)).balance).toBe(50);
  });

  test('is refused if its cost changed after the till showed it', async () => {
    await shop.changeSetup({rewards: [{title: 'Flat white', cost: 140}]});

    expect((await redeemReward()).body.message).toContain('has changed');
  });
});
