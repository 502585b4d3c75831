import {formatDay, type TodaySummary} from '@stampwell/domain';
import {FigureGrid} from '../../../components/common/FigureGrid';
import {useBrand} from '../../../store/context';
import {describeFigures} from '../../../utils/describeFigures';
import {describeCountChange, describeMoneyChange} from '../describeChange';

const COUNT_KEYS = ['purchases', 'newCustomers', 'returningCustomers'] as const;

interface TodayFiguresProps {
  summary: TodaySummary;
}

export function TodayFigures({summary}: TodayFiguresProps) {
  const brand = useBrand();
  const {lastWeek} = summary;
  const weekday = formatDay(summary.day, 'EEE');
  const figures = describeFigures(summary, brand);

  return (
    <FigureGrid
      figures={[
        {
          ...figures.moneySpent,
          change: describeMoneyChange(
            summary.moneySpent,
            lastWeek.moneySpent,
            weekday,
            brand,
          ),
        },
        ...COUNT_KEYS.map(key => ({
          ...figures[key],
          change: describeCountChange(summary[key], lastWeek[key], weekday),
        })),
      ]}
    />
  );
}
