import {useState} from 'react';
import {QueryView} from '../../../components/common/QueryView';
import {Screen} from '../../../components/common/Screen';
import {Button} from '../../../components/ui/Button';
import {useQuery} from '../../../hooks/useQuery';
import type {TabProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {formatDay} from '../../../utils/dates';
import {AccountSheet} from '../../account/components/AccountSheet';
import {TodayFigures} from '../components/TodayFigures';

export function TodayScreen({navigation}: TabProps<'Home'>) {
  const brand = useBrand();
  const query = useQuery(useApi().reports.getTodaySummary, undefined);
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
        {summary => <TodayFigures summary={summary} />}
      </QueryView>
      {isAccountVisible && (
        <AccountSheet onClose={() => setIsAccountVisible(false)} />
      )}
    </Screen>
  );
}
