import {describeContract, expectRefusal} from './backends';

describeContract(({openShop, advanceClock}) => {
  let shop;
  beforeEach(async () => {
    shop = await openShop({lapsedDays: 7});
    await shop.recordBill(
      await shop.addCustomer({birthday: '1990-03-01'}),
      '5',
    );
  });

  const sendUpdate = (text, segment = 'all') =>
    shop.owner.updates.sendUpdate({body: {text, segment}});

  test.each([
    ['all', 3],
    ['lapsed', 2],
    ['birthday_month', 1],
  ])('the segment %s has %i recipients', async (segment, recipientCount) => {
    advanceClock({days: 8});
    await shop.addCustomer({birthday: '--04-03'});
    await shop.recordBill(await shop.addCustomer(), '5');

    expect(await shop.owner.updates.previewUpdate({query: {segment}})).toEqual({
      recipientCount,
      remainingToday: 3,
    });
  });

  test('sent updates are listed newest first', async () => {
    await sendUpdate('First');
    advanceClock({minutes: 1});
    await sendUpdate('Second');

    expect(
      (await shop.owner.updates.listUpdates({query: {}})).items,
    ).toMatchObject([
      {text: 'Second', recipientCount: 1},
      {text: 'First', recipientCount: 1},
    ]);
  });

  test('an empty segment is refused', async () => {
    await expectRefusal(
      sendUpdate('Come back', 'lapsed'),
      409,
      'no_recipients',
    );
  });

  test('the fourth update of a day is refused', async () => {
    for (const text of ['One', 'Two', 'Three']) await sendUpdate(text);

    await expectRefusal(sendUpdate('Four'), 429, 'update_limit');
  });
});
