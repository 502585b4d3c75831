import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import {isValidPhoneNumber as isValidMobileNumber} from 'libphonenumber-js/mobile';
import {Refusal} from '../refusal';

/** For numbers outside the known mobile ranges, which may be landlines or newly allocated. */
const MIN_NATIONAL_DIGITS = 7;

/** Whether an E.164 number is in one of its country's mobile ranges. */
export function isInMobileRange(number: string): boolean {
  return isValidMobileNumber(number);
}

/** The parsed number, followed by the mobiles that are commonly written that way. */
function listReadings({
  number,
  countryCallingCode: code,
}: PhoneNumber): string[] {
  const readings = new Set([
    number,
    // Without its plus, 4915123450001 also parses as a long German national number.
    number.replace(`+${code}${code}`, `+${code}`),
    // Argentine mobiles are given without their 9, and Mexican ones with an obsolete 1.
    number.replace('+54', '+549'),
    number.replace('+521', '+52'),
  ]);
  return [...readings];
}

/** Converts a typed phone number to E.164, reading national numbers in `country`. */
export function normalizeMobile(
  text: string,
  country: string,
): string | undefined {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  if (!phoneNumber) return undefined;

  const mobile = listReadings(phoneNumber).find(isInMobileRange);
  if (mobile) return mobile;
  return phoneNumber.isValid() &&
    phoneNumber.nationalNumber.length >= MIN_NATIONAL_DIGITS
    ? phoneNumber.number
    : undefined;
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
