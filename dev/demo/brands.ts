import {faker as britishFaker} from '@faker-js/faker/locale/en_GB';
import {faker as spanishFaker} from '@faker-js/faker/locale/es';
import type {DemoBrand} from './types';

export const OWNER_EMAIL = 'owner@example.com';

const marigoldCoffee: DemoBrand = {
  code: 'CAFE42',
  setup: {
    name: 'Marigold Coffee',
    cardColor: '#B4530A',
    country: 'ES',
    currency: 'EUR',
    timeZone: 'Europe/Madrid',
    programType: 'points',
    pointsPerCurrency: '1',
    bigBillThreshold: '200',
    rewards: [
      {title: 'Flat white', cost: 60},
      {title: 'Coffee and cake', cost: 120},
      {title: 'Brunch for one', cost: 300},
    ],
    terms: 'One point for every euro. Points have no cash value.',
    contact: 'Calle de Ejemplo 12, Madrid',
  },
  managerEmail: 'manager@example.com',
  logins: [
    {name: 'Sam', pin: '1234'},
    {name: 'Lucía', pin: '2580'},
    {name: 'Idris', pin: '4711'},
    {name: 'Noor', pin: '9021', leftDaysAgo: 24},
  ],
  faker: spanishFaker,
  mobilePrefix: '+3460055',
  customerCount: 280,
  featuredCustomers: [
    {name: 'Ana Ruiz', mobile: '+34600123456', visitCount: 18},
    {name: 'Marc Soler', mobile: '+34600123457', visitCount: 4},
    {name: 'Inés Ferrer', mobile: '+34600123458', visitCount: 0},
  ],
  menuPrices: [190, 240, 320, 320, 360, 420, 480, 750, 1150],
  updates: [
    {
      daysAgo: 58,
      segment: 'all',
      text: 'The new Ethiopian filter is on. Come and tell us what you taste ☕',
    },
    {
      daysAgo: 33,
      segment: 'birthday_month',
      text: 'Birthday this month? Your slice of carrot cake is on us 🎂',
    },
    {
      daysAgo: 16,
      segment: 'lapsed',
      text: 'It has been a while, and your table by the window misses you.',
    },
    {
      daysAgo: 3,
      segment: 'all',
      text: 'Brunch now runs until 15:00 at weekends.',
    },
  ],
  events: [
    {title: 'Latte art evening', daysAhead: -21, guestCount: 22},
    {title: 'Single-origin tasting', daysAhead: 0, guestCount: 26},
    {title: 'Home brewing class', daysAhead: 12, guestCount: 9},
  ],
};

const juniperBakery: DemoBrand = {
  code: 'BREAD8',
  setup: {
    name: 'Juniper Bakery',
    cardColor: '#1F5C4A',
    country: 'GB',
    currency: 'GBP',
    timeZone: 'Europe/London',
    programType: 'stamps',
    stampsForGift: 8,
    giftTitle: 'Free loaf',
    giftLifetimeDays: 90,
    bigBillThreshold: '120',
    terms: 'One stamp with every purchase. Eight stamps earn a loaf.',
    contact: '4 Example Lane, Bristol',
  },
  logins: [
    {name: 'Jo', pin: '1234'},
    {name: 'Callum', pin: '3690'},
  ],
  faker: britishFaker,
  mobilePrefix: '+44740055',
  customerCount: 160,
  featuredCustomers: [
    {name: 'Tom Okafor', mobile: '+447400123456', visitCount: 7},
    {name: 'Priya Nair', mobile: '+447400123457', visitCount: 10},
    {name: 'Elsie Ward', mobile: '+447400123458', visitCount: 2},
  ],
  menuPrices: [220, 280, 340, 390, 450, 520],
  updates: [
    {
      daysAgo: 40,
      segment: 'all',
      text: 'Cardamom buns are back on Saturdays, from 8:00 until they run out.',
    },
    {
      daysAgo: 9,
      segment: 'lapsed',
      text: 'Your stamps are still here, and so is the sourdough 🍞',
    },
  ],
  events: [
    {title: 'Pastry morning', daysAhead: -35, guestCount: 11},
    {title: 'Sourdough workshop', daysAhead: 0, guestCount: 12},
    {title: 'Pizza night', daysAhead: 19, guestCount: 6},
  ],
};

/** Every name, address and number here is made up. */
export const DEMO_BRANDS = [marigoldCoffee, juniperBakery];
