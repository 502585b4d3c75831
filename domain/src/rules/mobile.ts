import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import {Refusal} from '../refusal';

/** Converts a typed phone number to E.164, reading national numbers in `country`. */
export function normalizeMobile(
  text: string,
  country: string,
): string | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

/** As `normalizeMobile`, but throws a refusal for the `mobile` field. */
export function parseMobile(text: string, country: string): string {
  const mobile = normalizeMobile(text, country);
  if (!mobile) {
    throw Refusal.forField(
      'mobile',
      'That is not a valid mobile number. For another country, start with + and its code.',
    );
  }
  return mobile;
}

/** "+34612345678" is "+34 612 34 56 78". */
export function formatMobile(mobile: string): string {
  return parsePhoneNumberFromString(mobile)?.formatInternational() ?? mobile;
}
