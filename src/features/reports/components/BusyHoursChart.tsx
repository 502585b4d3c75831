import {formatCount, type Report} from '@stampwell/domain';
import {BarChart} from '../../../components/chart/BarChart';
import {Card} from '../../../components/ui/Card';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {formatRange} from '../periods';

interface BusyHoursChartProps {
  report: Report;
}

function formatHour(hour: number): string {
  return String(hour).padStart(2, '0');
}

export function BusyHoursChart({report}: BusyHoursChartProps) {
  const bars = report.busyHours.map((count, hour) => ({
    label: `${formatHour(hour)}:00 – ${formatHour(hour + 1)}:00`,
    axisLabel: formatHour(hour),
    value: count,
    valueText: `${formatCount(count)} served`,
  }));

  return (
    <>
      <SectionTitle>Busy hours</SectionTitle>
      <Card>
        <BarChart
          key={formatRange(report)}
          label="Busy hours"
          bars={bars}
          emptyMessage="Nobody was served on these days."
        />
      </Card>
    </>
  );
}
