import {
  formatBalance,
  formatCount,
  formatDay,
  type Gift,
} from '@stampwell/domain';
import {formatBrandTime} from '../dateFormats';
import type {ActiveCard} from '../features/cards/cardDescription';
import type {TicketDescription} from '../features/events/ticketDescription';

/** A labelled text, which Apple calls a field and Google a text module. */
export interface PassText {
  key: string;
  label: string;
  value: string;
}

export const VOIDED_CARD_TEXT = 'No longer valid';

export function describePassBalance({brand, balance}: ActiveCard): PassText {
  return brand.programType === 'stamps'
    ? {
        key: 'balance',
        label: 'Stamps',
        value: `${balance} of ${brand.stampsForGift}`,
      }
    : {key: 'balance', label: 'Points', value: formatCount(balance)};
}

function describeGift({title, expiresOn}: Gift): string {
  return expiresOn
    ? `${title} (until ${formatDay(expiresOn, 'd MMM yyyy')})`
    : title;
}

/** The texts behind the card's front. Empty ones are left out. */
export function listCardDetails({brand, gifts}: ActiveCard): PassText[] {
  const rewards = brand.rewards.map(
    ({title, cost}) => `${title}: ${formatBalance(cost, 'points')}`,
  );
  return [
    {
      key: 'giftList',
      label: 'Gifts to collect',
      value: gifts.map(describeGift).join('\n'),
    },
    {key: 'rewards', label: 'Rewards', value: rewards.join('\n')},
    {key: 'terms', label: 'Terms', value: brand.terms},
    {key: 'contact', label: 'Contact', value: brand.contact},
  ].filter(detail => detail.value);
}

export function describeTicketStatus({
  brand,
  ticket,
  invalidReason,
}: TicketDescription): PassText {
  const validStatus = ticket.arrivedAt
    ? `Checked in at ${formatBrandTime(ticket.arrivedAt, 'HH:mm', brand)}`
    : 'Registered';
  return {key: 'status', label: 'Status', value: invalidReason ?? validStatus};
}
