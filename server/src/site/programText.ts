import {
  type Brand,
  formatBalance,
  formatMoney,
  formatQuantity,
} from '@stampwell/domain';

/** "1 point for every €1". A fractional rate is scaled to whole points: 0.01 is 1 for every 100. */
function describeRate(brand: Brand): string {
  const [whole = '', fraction = ''] = brand.pointsPerCurrency.split('.');
  const points = formatBalance(Number(whole + fraction), 'points');
  return `${points} for every ${formatMoney(String(10 ** fraction.length), brand)}`;
}

/** The programme in the words that a customer reads on the poster, the join page and the card. */
export function describeOffer(brand: Brand): string {
  if (brand.programType === 'stamps') {
    return `Collect ${formatBalance(brand.stampsForGift, 'stamps')} and get your gift: ${brand.giftTitle}`;
  }
  const earning = `Earn ${describeRate(brand)} you spend.`;
  const [reward] = brand.rewards;
  return reward
    ? `${earning} Rewards start at ${formatBalance(reward.cost, 'points')}: ${reward.title}`
    : earning;
}

export function describeGiftLifetime({giftLifetimeDays}: Brand): string {
  return giftLifetimeDays === null
    ? 'Gifts do not expire.'
    : `Gifts last ${formatQuantity(giftLifetimeDays, 'day')}.`;
}
