/** The test brand: 1 point per euro in Madrid, with a threshold of 200. */
export const DEFAULT_BRAND_SETUP = {
  name: 'Marigold Coffee',
  country: 'ES',
  currency: 'EUR',
  timeZone: 'Europe/Madrid',
  rewards: [
    {title: 'Flat white', cost: 100},
    {title: 'Brunch for one', cost: 400},
  ],
};
