import {formatDay} from '@stampwell/domain';
import {useState} from 'react';
import {QueryView} from '../../../components/common/QueryView';
import {Screen} from '../../../components/common/Screen';
import {Button} from '../../../components/ui/Button';
import {usePolling} from '../../../hooks/usePolling';
import {useQuery} from '../../../hooks/useQuery';
import type {TabProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {AccountSheet} from '../../account/components/AccountSheet';
import {FirstSteps} from '../components/FirstSteps';
import {LastSevenDays} from '../components/LastSevenDays';
import {TodayFigures} from '../components/TodayFigures';

/** Bills under the threshold send no live notification. */
const SUMMARY_POLL_INTERVAL_MS = 60_000;

export function TodayScreen({navigation}: TabProps<'Home'>) {
  const brand = useBrand();
  const query = useQuery(useApi().reports.getTodaySummary, undefined);
  usePolling(query, SUMMARY_POLL_INTERVAL_MS);
  const [isAccountVisible, setIsAccountVisible] = useState(false);

  return (
    <Screen
      title={brand.name}
      subtitle={query.data && formatDay(query.data.day, 'EEEE d MMMM')}
      actions={[
        {
          icon: 'account-circle-outline',
          label: 'Account',
          onPress: () => setIsAccountVisible(true),
        },
      ]}
      footer={
        <Button
          label="Open the counter"
          icon="qrcode-scan"
          onPress={() => navigation.navigate('Counter')}
        />
      }>
      <QueryView query={query}>
        {summary => (
          <>
            <FirstSteps summary={summary} />
            <TodayFigures summary={summary} />
            <LastSevenDays
              summary={summary}
              onOpenReports={() =>
                navigation.navigate('Reports', {today: summary.day})
              }
            />
          </>
        )}
      </QueryView>
      {isAccountVisible && (
        <AccountSheet onClose={() => setIsAccountVisible(false)} />
      )}
    </Screen>
  );
}
