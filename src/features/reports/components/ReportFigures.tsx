import {formatMoney, type Report} from '@stampwell/domain';
import {FigureGrid} from '../../../components/common/FigureGrid';
import {useBrand} from '../../../store/context';
import {describeFigures} from '../../../utils/describeFigures';

interface ReportFiguresProps {
  report: Report;
}

export function ReportFigures({report}: ReportFiguresProps) {
  const brand = useBrand();
  const figures = describeFigures(report, brand);
  return (
    <FigureGrid
      figures={[
        figures.moneySpent,
        figures.purchases,
        {
          icon: 'scale-balance',
          label: 'Average bill',
          value: formatMoney(report.averageBill, brand),
        },
        figures.newCustomers,
        figures.returningCustomers,
      ]}
    />
  );
}
