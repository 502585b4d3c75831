import {type BrandInput, brandInputSchema} from '@stampwell/domain';
import {getAmountDefaults} from './amountDefaults';
import {
  COUNTRY_OPTIONS,
  findCountryCurrency,
  findMainTimeZone,
} from './regions';

export const DEFAULT_SETUP = brandInputSchema.parse({
  name: 'Your brand',
  programType: 'stamps',
  rewards: [{title: 'Free coffee', cost: 50}],
});

/** A first set-up for the first country in `languageTags`, such as "es-MX" from Accept-Language. */
export function suggestSetup(languageTags: string[]): BrandInput {
  const country =
    languageTags
      .flatMap(tag => tag.toUpperCase().split('-').slice(1))
      .find(subtag =>
        COUNTRY_OPTIONS.some(option => option.value === subtag),
      ) ?? DEFAULT_SETUP.country;
  const currency = findCountryCurrency(country) ?? DEFAULT_SETUP.currency;
  return {
    ...DEFAULT_SETUP,
    ...getAmountDefaults(currency),
    name: '',
    country,
    currency,
    timeZone: findMainTimeZone(country) ?? DEFAULT_SETUP.timeZone,
  };
}
