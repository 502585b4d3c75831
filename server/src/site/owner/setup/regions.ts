import {brandInputSchema} from '@stampwell/domain';
import {getAllCountries, getCountryForTimezone} from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import {code as findCurrency} from 'currency-codes';
import {uniq} from 'es-toolkit';
import type {SelectOption} from '../../forms/SelectField';
import {getAmountDefaults} from './amountDefaults';

// The options carry data attributes, from which the set-up script fills in dependent fields.

const countryNames = new Intl.DisplayNames('en-GB', {type: 'region'});
const currencyNames = new Intl.DisplayNames('en-GB', {type: 'currency'});
const currencyByCountry = new Map<string, string>(
  Object.entries(countryToCurrency).filter(([, currency]) =>
    findCurrency(currency),
  ),
);

/** Intl lists these zones under their former names. */
const CURRENT_ZONE_NAMES: Record<string, string> = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

/** The most populous zone of each large country that has several. */
const MAIN_ZONE_PATTERN =
  /\/(Almaty|Berlin|Buenos_Aires|Guayaquil|Jakarta|Kinshasa|Kyiv|Lisbon|Madrid|Mexico_City|Moscow|New_York|Nicosia|Port_Moresby|Santiago|Sao_Paulo|Sydney|Tashkent|Toronto|Ulaanbaatar)$/;

function sortByLabel(options: SelectOption[]): SelectOption[] {
  return options.toSorted((a, b) => a.label.localeCompare(b.label, 'en'));
}

export const TIME_ZONE_OPTIONS = sortByLabel(
  uniq([...Intl.supportedValuesOf('timeZone'), 'UTC']).map(intlName => {
    const value = CURRENT_ZONE_NAMES[intlName] ?? intlName;
    return {
      value,
      label: value.replaceAll('_', ' '),
      'data-alias': value === intlName ? undefined : intlName,
      'data-country': getCountryForTimezone(value)?.id,
    };
  }),
);

/** The zone in which most of the country's people live. */
export function findMainTimeZone(country: string): string | undefined {
  const zones = TIME_ZONE_OPTIONS.filter(
    option => option['data-country'] === country,
  ).map(option => option.value);
  return zones.find(zone => MAIN_ZONE_PATTERN.test(zone)) ?? zones[0];
}

export function findCountryCurrency(country: string): string | undefined {
  return currencyByCountry.get(country);
}

export const COUNTRY_OPTIONS = sortByLabel(
  Object.keys(getAllCountries())
    .filter(
      country => brandInputSchema.shape.country.safeParse(country).success,
    )
    .map(country => ({
      value: country,
      label: countryNames.of(country) ?? country,
      'data-currency': findCountryCurrency(country),
      'data-time-zone': findMainTimeZone(country),
    })),
);

export const CURRENCY_OPTIONS = sortByLabel(
  uniq([...currencyByCountry.values()]).map(currency => {
    const {pointsPerCurrency, bigBillThreshold} = getAmountDefaults(currency);
    return {
      value: currency,
      label: `${currency} – ${currencyNames.of(currency)}`,
      'data-points-per-currency': pointsPerCurrency,
      'data-big-bill-threshold': bigBillThreshold,
    };
  }),
);

/** Adds `value` if it is not listed, because a select would otherwise post its first option. */
export function includeOption(
  options: SelectOption[],
  value: string | undefined,
): SelectOption[] {
  return !value || options.some(option => option.value === value)
    ? options
    : [{value, label: value}, ...options];
}
