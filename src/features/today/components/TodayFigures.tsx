import {
  formatAmount,
  formatCount,
  formatMoney,
  type TodaySummary,
  toMinorUnits,
} from '@stampwell/domain';
import {FigureGrid} from '../../../components/common/FigureGrid';
import {useBrand} from '../../../store/context';
import {formatDay} from '../../../utils/dates';
import {describeChange} from '../describeChange';

interface TodayFiguresProps {
  summary: TodaySummary;
}

export function TodayFigures({summary}: TodayFiguresProps) {
  const brand = useBrand();
  const {lastWeek} = summary;
  const weekday = formatDay(summary.day, 'EEE');

  return (
    <FigureGrid
      figures={[
        {
          icon: 'cash-multiple',
          label: 'Money spent',
          value: formatMoney(summary.moneySpent, brand),
          change: describeChange(
            toMinorUnits(summary.moneySpent),
            toMinorUnits(lastWeek.moneySpent),
            weekday,
            difference =>
              formatMoney(
                formatAmount(difference, brand.currencyDecimals),
                brand,
              ),
          ),
        },
        {
          icon: 'receipt-text-outline',
          label: 'Purchases',
          value: formatCount(summary.purchases),
          change: describeChange(
            summary.purchases,
            lastWeek.purchases,
            weekday,
          ),
        },
        {
          icon: 'account-plus-outline',
          label: 'New customers',
          value: formatCount(summary.newCustomers),
          change: describeChange(
            summary.newCustomers,
            lastWeek.newCustomers,
            weekday,
          ),
        },
        {
          icon: 'account-heart-outline',
          label: 'Returning',
          value: formatCount(summary.returningCustomers),
          change: describeChange(
            summary.returningCustomers,
            lastWeek.returningCustomers,
            weekday,
          ),
        },
      ]}
    />
  );
}
