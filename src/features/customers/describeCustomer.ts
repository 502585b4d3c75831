import {
  type Customer,
  formatCode,
  formatMobile,
  type WalletProvider,
} from '@stampwell/domain';
import {joinDetails, preventWrapping} from '../../utils/text';

const WALLET_NAMES: Record<WalletProvider, string> = {
  apple: 'Apple Wallet',
  google: 'Google Wallet',
};

/** "+34 612 34 56 78 · card 48120 93351". A line can break between the numbers, but not inside one. */
export function describeNumbers({mobile, cardNumber}: Customer): string {
  const numbers = [formatMobile(mobile), `card ${formatCode(cardNumber)}`];
  return joinDetails(...numbers.map(preventWrapping));
}

export function describeWallets(wallets: WalletProvider[]): string {
  if (wallets.length === 0) return 'Not in a wallet yet';
  return `In ${wallets.map(wallet => WALLET_NAMES[wallet]).join(' and ')}`;
}

/** The first letters of a name's first and last words: "Ana de la Ruiz" is "AR". */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(' ')
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
