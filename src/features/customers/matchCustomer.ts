import {
  type Customer,
  isNumberSearch,
  normalizeCode,
  normalizeMobile,
  parseDigits,
  splitSearchWords,
} from '@stampwell/domain';

/** The server's search, as far as the phone can repeat it on a cached customer. */
export function matchCustomer(
  {name, mobile, cardNumber}: Customer,
  searchText: string,
  country: string,
): boolean {
  if (isNumberSearch(searchText)) {
    return (
      cardNumber === normalizeCode(searchText) ||
      mobile.endsWith(parseDigits(searchText)) ||
      mobile === normalizeMobile(searchText, country)
    );
  }
  const searchName = splitSearchWords(name).join(' ');
  return splitSearchWords(searchText).every(word => searchName.includes(word));
}
