import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {recordRequests} from '../support/network';

test.describe('a stamps brand', () => {
  test.use({
    brandSetup: {
      programType: 'stamps',
      stampsForGift: 8,
      giftTitle: 'Free coffee',
      rewards: [],
    },
  });

  async function openCustomer({phone, shop}, stampCount) {
    const customer = await shop.addCustomer({name: 'Leo Marsh'});
    await shop.addStamps(customer, stampCount);
    await phone.signInStaff(shop);
    await phone.scanCard(customer);
    return shop.getCustomer(customer);
  }

  test('Stamps to gift', async ({page, phone, shop}) => {
    const customer = await openCustomer({phone, shop}, 7);
    await expect(phone.getText('7 of 8 stamps')).toBeVisible();
    await checkScreen(page, 'customer-stamps');

    await phone.pressButton('Add 1 stamp');

    await expect(phone.getText('Free coffee earned!')).toBeVisible();
    await expect(phone.getText('0 of 8 stamps')).toBeVisible();
    expect(await shop.getCustomer(customer)).toMatchObject({
      balance: 0,
      gifts: [{state: 'available'}],
    });
    await checkScreen(page, 'result-gift-earned');
  });

  test('Redeem hold', async ({page, phone, shop}) => {
    const customer = await openCustomer({phone, shop}, 8);
    const redeemRequests = recordRequests(page, '/gifts/');
    // A paused clock makes each hold exact, however slow the machine is.
    await page.clock.install();
    await phone.getButton('Hand over Free coffee').hover();
    await page.clock.pauseAt(Date.now() + 60_000);
    phone.deviceCalls.length = 0;

    async function holdFor(durationMs) {
      await page.mouse.down();
      await page.clock.runFor(durationMs);
      await page.mouse.up();
      await page.clock.runFor(2000);
    }

    await holdFor(1000);
    await holdFor(1490);
    await expect(phone.getText('Hold to hand it over')).toBeVisible();
    expect(phone.deviceCalls).toEqual([]);
    expect(redeemRequests).toEqual([]);

    await holdFor(1500);
    await page.clock.resume();
    await expect(phone.getText('Handed over')).toBeVisible();
    await expect.poll(() => phone.deviceCalls).toContain('haptics:success');
    expect((await shop.getCustomer(customer)).gifts).toEqual([]);
  });

  test('several stamps are added at once, and the remainder carries over', async ({
    phone,
    shop,
  }) => {
    await openCustomer({phone, shop}, 7);

    await phone.pressButton('More stamps');
    await phone.pressButton('More stamps');
    await phone.pressButton('Add 3 stamps');

    await expect(phone.getText('2 of 8 stamps')).toBeVisible();
  });

  test('a gift is handed over from the result that earned it', async ({
    phone,
    shop,
  }) => {
    await openCustomer({phone, shop}, 7);
    await phone.pressButton('Add 1 stamp');

    await phone.holdGift('Free coffee');

    await expect(phone.getText('Handed over')).toBeVisible();
  });

  test('a gift that another till handed over names who did', async ({
    page,
    phone,
    shop,
  }) => {
    const {gifts} = await openCustomer({phone, shop}, 8);
    const otherTill = await shop.addStaff('Noor', '567890');
    await otherTill.post(`/gifts/${gifts[0].id}/redeem`).expect(200);

    await phone.holdGift('Free coffee');

    await expect(page.getByRole('alert')).toContainText(
      /Already handed over.*by Noor/,
    );
    await checkScreen(page, 'result-already-redeemed');
  });
});

test.describe('a points brand', () => {
  let customer;

  test.beforeEach(async ({phone, shop}) => {
    ({customer} = await shop.recordBill(await shop.addCustomer(), '145'));
    await phone.signInStaff(shop);
    await phone.scanCard(customer);
  });

  test('only affordable rewards are offered', async ({page, phone}) => {
    await expect(phone.getButton(/^Hand over/)).toHaveText([/Flat white/]);
    await checkScreen(page, 'customer-points');
  });

  test('a bill’s result offers the reward that it made affordable', async ({
    page,
    phone,
    shop,
  }) => {
    await shop.recordBill(customer, '199');

    await phone.recordBill('60');

    await expect(phone.getText('60 points added')).toBeVisible();
    await expect(phone.getButton(/^Hand over/)).toHaveText([/Brunch for one/]);
    await checkScreen(page, 'result-reward-unlocked');
  });

  test('holding a reward spends its points', async ({phone, shop}) => {
    await phone.holdGift('Flat white');

    await expect(phone.getText('Flat white · 100 points spent')).toBeVisible();
    expect((await shop.getCustomer(customer)).balance).toBe(45);
  });

  test('points that another till has spent are refused', async ({
    page,
    phone,
    shop,
  }) => {
    await shop.staff.create(`/rewards/${customer.rewards[0].id}/redeem`, {
      customerId: customer.id,
    });

    await page.setViewportSize({width: 320, height: 480});

    await phone.holdGift('Flat white');

    await expect(page.getByRole('alert')).toContainText('45 points');
    await expect(page.getByRole('alert')).toBeInViewport({ratio: 0.9});
    expect((await shop.getCustomer(customer)).balance).toBe(45);
  });
});
