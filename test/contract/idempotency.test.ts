import {describeContract, expectRefusal} from './backends';

const KEY = 'till-1/bill 1';

describeContract(({connect, openShop}) => {
  let shop;
  let customer;
  beforeEach(async () => {
    shop = await openShop();
    customer = await shop.addCustomer();
  });

  const settleKey = () => shop.staff.system.settleAction({params: {key: KEY}});

  test('the health check before an action needs no session', async () => {
    expect(await connect().system.checkHealth()).toEqual({status: 'ok'});
  });

  test('a repeated key returns the first result and counts once', async () => {
    const firstResult = await shop.recordBill(customer, '10', KEY);

    expect(await shop.recordBill(customer, '10', KEY)).toEqual(firstResult);
    expect((await shop.getCustomer(customer)).balance).toBe(10);
  });

  test('a key cannot be reused for another body', async () => {
    await shop.recordBill(customer, '10', KEY);

    await expectRefusal(
      shop.recordBill(customer, '11', KEY),
      409,
      'key_reused',
    );
  });

  test('settling a used key returns its result', async () => {
    const result = await shop.recordBill(customer, '10', KEY);

    expect(await settleKey()).toEqual({saved: true, result});
  });

  test('settling an unused key closes it', async () => {
    expect(await settleKey()).toEqual({saved: false});
    await expectRefusal(
      shop.recordBill(customer, '10', KEY),
      409,
      'key_closed',
    );
  });
});
