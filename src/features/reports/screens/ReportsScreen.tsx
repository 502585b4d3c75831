import {useState} from 'react';
import {QueryView} from '../../../components/common/QueryView';
import {Screen} from '../../../components/common/Screen';
import {useQuery} from '../../../hooks/useQuery';
import type {RouteProps} from '../../../navigation/types';
import {useApi} from '../../../store/context';
import {BusyHoursChart} from '../components/BusyHoursChart';
import {FlagList} from '../components/FlagList';
import {LoginActivityList} from '../components/LoginActivityList';
import {RangePicker} from '../components/RangePicker';
import {ReportFigures} from '../components/ReportFigures';
import {StatementCard} from '../components/StatementCard';
import {TopCustomerList} from '../components/TopCustomerList';
import {TrendChart} from '../components/TrendChart';
import {UpdateResultList} from '../components/UpdateResultList';
import {formatRange, getPeriod} from '../periods';

const INITIAL_MODE = 'week';

export function ReportsScreen({navigation, route}: RouteProps<'Reports'>) {
  const {today} = route.params;
  const [range, setRange] = useState(() => getPeriod(INITIAL_MODE, today));
  const query = useQuery(useApi().reports.getReport, {query: range});

  return (
    <Screen
      title="Reports"
      subtitle={formatRange(range)}
      onBack={navigation.goBack}>
      <QueryView
        query={query}
        header={
          <RangePicker
            initialMode={INITIAL_MODE}
            range={range}
            today={today}
            onChange={setRange}
          />
        }>
        {report => (
          <>
            <ReportFigures report={report} />
            {report.days.length > 1 && <TrendChart report={report} />}
            <BusyHoursChart report={report} />
            <FlagList flags={report.flags} />
            <TopCustomerList customers={report.topCustomers} />
            <StatementCard statement={report.statement} />
            <LoginActivityList logins={report.logins} />
            <UpdateResultList updates={report.updates} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
