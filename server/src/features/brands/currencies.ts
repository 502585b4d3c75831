import {Refusal} from '@stampwell/domain';
import {code as findCurrency} from 'currency-codes';
import {memoize} from 'es-toolkit';

const SUPPORTED_DECIMALS = [0, 2, 3];

/** The ISO 4217 minor unit. Intl reports local conventions instead, which vary between releases. */
export function getCurrencyDecimals(currency: string): number {
  const decimals = findCurrency(currency)?.digits;
  if (decimals === undefined || !SUPPORTED_DECIMALS.includes(decimals)) {
    throw Refusal.forField('currency', 'Choose a currency, such as EUR.');
  }
  return decimals;
}

export const getCurrencySymbol = memoize((currency: string): string => {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return (
    format.formatToParts(0).find(part => part.type === 'currency')?.value ??
    currency
  );
});
