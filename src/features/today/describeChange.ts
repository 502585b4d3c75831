import {
  type CurrencyFormat,
  formatAmount,
  formatCount,
  formatMoney,
  toMinorUnits,
} from '@stampwell/domain';
import type {FigureChange} from '../../components/common/FigureGrid';

/** "9 above last Thu". */
export function describeCountChange(
  current: number,
  previous: number,
  weekday: string,
  differenceText = formatCount(Math.abs(current - previous)),
): FigureChange {
  if (current === previous) {
    return {
      text: current === 0 ? 'None yet today' : `Same as last ${weekday}`,
      isIncrease: false,
    };
  }
  if (previous === 0) {
    return {text: `Up from 0 last ${weekday}`, isIncrease: true};
  }
  const isIncrease = current > previous;
  return {
    text: `${differenceText} ${isIncrease ? 'above' : 'below'} last ${weekday}`,
    isIncrease,
  };
}

/** "12% above last Thu". The difference is given in money when it is outside 1% to 99%. */
export function describeMoneyChange(
  currentAmount: string,
  previousAmount: string,
  weekday: string,
  currency: CurrencyFormat,
): FigureChange {
  const current = toMinorUnits(currentAmount);
  const previous = toMinorUnits(previousAmount);
  const difference = Math.abs(current - previous);
  const percentage = Math.floor((100 * difference) / previous);
  const differenceText =
    percentage >= 1 && percentage < 100
      ? `${percentage}%`
      : formatMoney(
          formatAmount(difference, currency.currencyDecimals),
          currency,
        );
  return describeCountChange(current, previous, weekday, differenceText);
}
