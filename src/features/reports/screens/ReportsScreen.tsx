import {useState} from 'react';
import {Screen} from '../../../components/common/Screen';
import {StaleBanner} from '../../../components/common/StaleBanner';
import {useQuery} from '../../../hooks/useQuery';
import type {RouteProps} from '../../../navigation/types';
import {useApi} from '../../../store/context';
import {BusyHoursChart} from '../components/BusyHoursChart';
import {RangePicker} from '../components/RangePicker';
import {ReportFigures} from '../components/ReportFigures';
import {ReportList} from '../components/ReportList';
import {TrendChart} from '../components/TrendChart';
import {formatRange, getPeriod} from '../periods';

const INITIAL_MODE = 'week';

export function ReportsScreen({navigation, route}: RouteProps<'Reports'>) {
  const {today} = route.params;
  const [range, setRange] = useState(() => getPeriod(INITIAL_MODE, today));
  const query = useQuery(useApi().reports.getReport, {query: range});
  const report = query.data;

  return (
    <Screen
      title="Reports"
      subtitle={formatRange(range)}
      onBack={navigation.goBack}>
      <StaleBanner query={query} />
      <ReportList
        query={query}
        header={
          <>
            <RangePicker
              initialMode={INITIAL_MODE}
              range={range}
              today={today}
              onChange={setRange}
            />
            {report && (
              <>
                <ReportFigures report={report} />
                {report.days.length > 1 && <TrendChart report={report} />}
                <BusyHoursChart report={report} />
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}
