import {
  formatAmount,
  formatMoney,
  formatQuantity,
  type Report,
} from '@stampwell/domain';
import {useMemo, useState} from 'react';
import {type Bar, BarChart} from '../../../components/chart/BarChart';
import {Card} from '../../../components/ui/Card';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {useBrand} from '../../../store/context';
import {type DayGroup, groupDays} from '../groupDays';
import {formatRange} from '../periods';

const METRIC_OPTIONS = [
  {value: 'moneySpent', label: 'Spend'},
  {value: 'purchases', label: 'Purchases'},
  {value: 'newCustomers', label: 'New'},
  {value: 'returnVisits', label: 'Returning'},
] as const;
type Metric = (typeof METRIC_OPTIONS)[number]['value'];

const COUNT_NOUNS = {
  purchases: 'purchase',
  newCustomers: 'new customer',
  returnVisits: 'return visit',
};

interface TrendChartProps {
  report: Report;
}

export function TrendChart({report}: TrendChartProps) {
  const brand = useBrand();
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  // A brand that only adds stamps has no spend to chart.
  const metric =
    selectedMetric ?? (report.purchases > 0 ? 'moneySpent' : 'returnVisits');
  const {unit, groups} = useMemo(() => groupDays(report.days), [report.days]);
  const title = `By ${unit}`;

  function buildBar(group: DayGroup): Bar {
    const labels = {label: formatRange(group), axisLabel: group.axisLabel};
    const value = group[metric];
    if (metric !== 'moneySpent') {
      return {
        ...labels,
        value,
        valueText: formatQuantity(value, COUNT_NOUNS[metric]),
      };
    }
    const amount = formatAmount(value, brand.currencyDecimals);
    return {
      ...labels,
      value: Number(amount),
      valueText: formatMoney(amount, brand),
    };
  }

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <SegmentedControl
        label="Figure to chart"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setSelectedMetric}
      />
      <Card>
        <BarChart
          key={formatRange(report)}
          label={title}
          bars={groups.map(buildBar)}
          emptyMessage="Nothing to chart for these days."
        />
      </Card>
    </>
  );
}
