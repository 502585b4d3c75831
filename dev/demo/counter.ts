import {formatAmount, type PostingResult} from '@stampwell/domain';
import {sum} from 'es-toolkit';
import {addStamps, recordBill} from '../../server/src/features/counter/earning';
import {
  redeemGift,
  redeemReward,
} from '../../server/src/features/counter/redemption';
import type {DemoShop} from './types';

export function recordMenuBill(
  shop: DemoShop,
  customerId: string,
): Promise<PostingResult> {
  const {context, faker, menuPrices, owner} = shop;
  const prices = faker.helpers.arrayElements(menuPrices, {min: 1, max: 3});
  const amount = formatAmount(sum(prices), owner.brand.currencyDecimals);
  return recordBill(context, shop.pickStaff(), {customerId, amount});
}

/** Records a bill or a stamp, and sometimes hands over a gift or the best affordable reward. */
export async function serveCustomer(
  shop: DemoShop,
  customerId: string,
): Promise<void> {
  const {context, faker, owner} = shop;
  const staff = shop.pickStaff();
  const isStampOnly =
    owner.brand.programType === 'stamps' && faker.datatype.boolean(0.3);
  const {customer} = isStampOnly
    ? await addStamps(context, staff, {customerId, count: 1})
    : await recordMenuBill(shop, customerId);

  const [gift] = customer.gifts;
  if (gift && faker.datatype.boolean(0.4)) {
    await redeemGift(context, staff, gift.id);
  }
  const reward = customer.rewards.at(-1);
  if (reward && faker.datatype.boolean(0.12)) {
    await redeemReward(context, staff, reward.id, customerId);
  }
}
