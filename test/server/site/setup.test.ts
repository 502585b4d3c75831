import {getBrand} from '../../../server/src/features/brands/queries';
import {setUpServer} from '../../support/setUpServer';
import {createShop, generateEmail} from '../../support/shop';
import {signInToSite} from '../../support/siteClient';

const server = setUpServer({environment: {SIGNUP_ALLOW: '*'}});

function getBrandOfPage({path}) {
  return getBrand(server.context, path.split('/')[2]);
}

describe('the first set-up', () => {
  async function openFirstSetup(headers?) {
    return (await signInToSite(server, generateEmail(), headers)).startPage;
  }

  test('a name is enough, and the browser’s language suggests the region', async () => {
    const formPage = await openFirstSetup({
      'Accept-Language': 'ja,ja-JP;q=0.9',
    });

    const page = await formPage.submit({name: 'Kissaten'});

    expect(await getBrandOfPage(page)).toMatchObject({
      name: 'Kissaten',
      programType: 'stamps',
      country: 'JP',
      currency: 'JPY',
      timeZone: 'Asia/Tokyo',
      bigBillThreshold: '20000',
    });
  });

  test.each([
    ['en-US', 'America/New_York'],
    ['es-ES', 'Europe/Madrid'],
  ])(
    '%s, whose country has several zones, suggests %s',
    async (language, timeZone) => {
      const formPage = await openFirstSetup({'Accept-Language': language});

      const page = await formPage.submit({name: 'Corner Café'});

      expect(await getBrandOfPage(page)).toMatchObject({timeZone});
    },
  );

  test('values are read as people type them', async () => {
    const page = await (
      await openFirstSetup()
    ).submit({
      name: '  Café   Ñu ',
      cardColor: '#a1b2c3',
      programType: 'points',
      pointsPerCurrency: '1,5',
      'rewards.0.title': '',
      'rewards.0.cost': '',
      'rewards.3.title': 'Brunch',
      'rewards.3.cost': '1,200',
      bigBillThreshold: '99,50',
      giftLifetimeDays: ' 90 ',
      terms: 'First line\r\nSecond line',
    });

    expect(await getBrandOfPage(page)).toMatchObject({
      name: 'Café Ñu',
      cardColor: '#A1B2C3',
      pointsPerCurrency: '1.5',
      rewards: [{title: 'Brunch', cost: 1200}],
      bigBillThreshold: '99.50',
      giftLifetimeDays: 90,
      terms: 'First line\nSecond line',
    });
  });

  test('a reward’s error stays beside it when blank rows are closed up', async () => {
    const page = await (
      await openFirstSetup()
    ).submit({
      name: 'Marigold',
      programType: 'points',
      'rewards.5.title': 'Brunch',
      'rewards.5.cost': '12.5',
    });

    expect(page.values).toMatchObject({
      name: 'Marigold',
      'rewards.1.title': 'Brunch',
      'rewards.1.cost': '12.5',
    });
    expect(page.getFieldError('rewards.1.cost')).toContain('whole number');
  });

  test('a threshold with a thousands dot is refused as ambiguous', async () => {
    const formPage = await openFirstSetup();

    const page = await formPage.submit({
      name: 'Kopi',
      currency: 'IDR',
      bigBillThreshold: '500.000',
    });

    expect(page.getFieldError('bigBillThreshold')).toContain('500000 or 500');
  });

  test('the hidden fields of the other program are not validated', async () => {
    const page = await (
      await openFirstSetup()
    ).submit({name: 'Marigold', pointsPerCurrency: 'x', 'rewards.0.cost': ''});

    expect(page.text).toContain('Your loyalty card is ready');
  });

  test('a double submit creates one brand', async () => {
    const formPage = await openFirstSetup();

    const [first, second] = await Promise.all([
      formPage.submit({name: 'Marigold'}),
      formPage.submit({name: 'Marigold'}),
    ]);

    expect((await getBrandOfPage(second)).id).toBe(
      (await getBrandOfPage(first)).id,
    );
  });
});

describe('a later change', () => {
  async function openSetup(shop) {
    const {startPage} = await signInToSite(server, shop.ownerEmail);
    return startPage.followLink('Set-up');
  }

  test('an untouched form changes nothing, also with an unlisted time zone', async () => {
    const shop = await createShop(server, {
      timeZone: 'US/Eastern',
      giftLifetimeDays: 30,
      terms: 'A & B\n<C>',
    });

    const page = await (await openSetup(shop)).submit();

    expect(page.text).toContain('Your set-up is saved');
    expect(await getBrandOfPage(page)).toEqual(shop.brand);
  });

  test('the form still saves once its currency and program type are disabled', async () => {
    const shop = await createShop(server);
    await shop.recordBill(await shop.addCustomer(), '10');
    const formPage = await openSetup(shop);
    expect(formPage.values).not.toHaveProperty('currency');
    expect(formPage.values).not.toHaveProperty('programType');

    const page = await formPage.submit({lapsedDays: '45'});

    expect(await getBrandOfPage(page)).toEqual({...shop.brand, lapsedDays: 45});
  });

  test.each([
    [{currency: 'GBP'}, 'because amounts have been recorded'],
    [{programType: 'stamps'}, 'because customers have started collecting'],
  ])(
    '%o is refused after the first entry, with the reason',
    async (change, reason) => {
      const shop = await createShop(server);
      const formPage = await openSetup(shop);
      await shop.recordBill(await shop.addCustomer(), '10');

      const page = await formPage.submit(change);

      expect(page.document.querySelector('[role=alert]').text).toContain(
        reason,
      );
      expect(await getBrandOfPage(page)).toEqual(shop.brand);
    },
  );

  test('a shorter stamp card costs a customer no stamps', async () => {
    const shop = await createShop(server, {programType: 'stamps'});
    const customer = await shop.addCustomer();
    await shop.addStamps(customer, 7);

    const page = await (await openSetup(shop)).submit({stampsForGift: '5'});

    expect(page.values.stampsForGift).toBe('5');
    expect((await shop.getCustomer(customer)).balance).toBe(7);
  });
});
