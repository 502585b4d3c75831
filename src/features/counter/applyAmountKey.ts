import {AMOUNT_CEILING} from '@stampwell/domain';

export const DELETE_KEY = 'delete';

/** Returns the typed amount after `key`. A key that would make it invalid changes nothing. */
export function applyAmountKey(
  text: string,
  key: string,
  currencyDecimals: number,
): string {
  if (key === DELETE_KEY) return text.slice(0, -1) || '0';

  const nextText = (text + key).replace(/^0+(?=\d)/, '');
  const [whole, fraction = '', ...extraParts] = nextText.split('.');
  const isValid =
    extraParts.length === 0 &&
    fraction.length <= currencyDecimals &&
    Number(whole) < AMOUNT_CEILING;
  return isValid ? nextText : text;
}
