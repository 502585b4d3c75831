import {
  type CurrencyFormat,
  type DayFigures,
  formatCount,
  formatMoney,
} from '@stampwell/domain';
import type {Figure} from '../components/common/FigureGrid';

/** The cards that Home and Reports share. */
export function describeFigures(
  figures: DayFigures,
  currency: CurrencyFormat,
): Record<keyof DayFigures, Figure> {
  return {
    moneySpent: {
      icon: 'cash-multiple',
      label: 'Money spent',
      value: formatMoney(figures.moneySpent, currency),
    },
    purchases: {
      icon: 'receipt-text-outline',
      label: 'Purchases',
      value: formatCount(figures.purchases),
    },
    newCustomers: {
      icon: 'account-plus-outline',
      label: 'New customers',
      value: formatCount(figures.newCustomers),
    },
    returningCustomers: {
      icon: 'account-heart-outline',
      label: 'Returning',
      value: formatCount(figures.returningCustomers),
    },
  };
}
