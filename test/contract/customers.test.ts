import {PAGE_SIZE} from '@stampwell/domain';
import {describeContract, expectRefusal} from './backends';

describeContract(({openShop, advanceClock}) => {
  let shop;
  let customers;
  let customer;
  beforeEach(async () => {
    shop = await openShop();
    customers = shop.owner.customers;
    customer = await customers.createCustomer({
      body: {name: 'Inés Ferrer', mobile: '612 34 56 78', birthday: '--03-01'},
    });
  });

  test('a new customer has an empty card', () => {
    expect(customer).toMatchObject({
      mobile: '+34612345678',
      email: null,
      balance: 0,
      visits: 0,
      totalSpend: '0.00',
      history: [],
    });
  });

  test('a duplicate mobile names the existing customer', async () => {
    const call = customers.createCustomer({
      body: {name: 'Other', mobile: '+34612345678'},
    });

    await expectRefusal(call, 409, 'duplicate', {customerId: customer.id});
  });

  test.each(['ines', '5678', '612 345 678'])(
    'the search %j finds one of two customers',
    async q => {
      await shop.addCustomer();

      expect(await customers.listCustomers({query: {q}})).toMatchObject({
        items: [{id: customer.id}],
        total: 2,
      });
    },
  );

  test('an edit changes only the given fields', async () => {
    const edited = await customers.updateCustomer({
      params: {id: customer.id},
      body: {name: 'Inés Soler'},
    });

    expect(edited).toEqual({...customer, name: 'Inés Soler'});
  });

  test('a deleted customer is gone, with their waiting bill', async () => {
    await shop.recordBill(customer, '250');

    await customers.deleteCustomer({params: {id: customer.id}});

    await expectRefusal(shop.getCustomer(customer), 404, 'not_found');
    expect((await shop.owner.requests.listRequests({query: {}})).total).toBe(0);
  });

  test('a visit counts once a day', async () => {
    await shop.recordBill(customer, '1');
    await shop.recordBill(customer, '2');
    advanceClock({days: 1});
    await shop.recordBill(customer, '3');

    expect(await shop.getCustomer(customer)).toMatchObject({
      visits: 2,
      totalSpend: '6.00',
      lastVisitAt: '2027-03-11T12:00:00.000+01:00',
    });
  });

  test('the history continues from the detail’s cursor', async () => {
    for (let amount = 1; amount <= PAGE_SIZE + 1; amount++) {
      await shop.recordBill(customer, amount);
    }
    const {historyCursor} = await shop.getCustomer(customer);

    const page = await customers.listHistory({
      params: {id: customer.id},
      query: {cursor: historyCursor},
    });

    expect(page).toMatchObject({items: [{amount: '1.00'}], nextCursor: null});
  });

  test('the summary compares today with last week', async () => {
    await shop.recordBill(customer, '4');
    advanceClock({weeks: 1, minutes: 1});
    await shop.recordBill(customer, '45.80');
    await shop.recordBill(await shop.addCustomer(), '250');

    const summary = await shop.owner.reports.getTodaySummary();

    expect(summary).toMatchObject({
      newCustomers: 1,
      purchases: 1,
      moneySpent: '45.80',
      returningCustomers: 1,
      lastWeek: {newCustomers: 1, moneySpent: '4.00', returningCustomers: 0},
      totalCustomers: 2,
    });
    expect(summary.lastSevenDays.map(day => day.purchases)).toEqual([
      0, 0, 0, 0, 0, 0, 1,
    ]);
  });
});
