import {useNavigation} from '@react-navigation/native';
import {
  type Brand,
  FLAGGED_SERVICE_COUNT,
  formatDay,
  formatMoney,
  type ReportFlag,
} from '@stampwell/domain';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {useBrand} from '../../../store/context';
import {joinDetails} from '../../../utils/text';
import {ReportList} from './ReportList';

interface FlagListProps {
  flags: ReportFlag[];
}

function describeFlag({kind, count, amount}: ReportFlag, brand: Brand): string {
  return kind === 'served_often'
    ? `Served ${count} times in one day`
    : `${count} bills under ${formatMoney(brand.bigBillThreshold, brand)} came to ${formatMoney(amount, brand)}`;
}

export function FlagList({flags}: FlagListProps) {
  const navigation = useNavigation();
  const brand = useBrand();
  return (
    <ReportList
      title="Worth a look"
      emptyMessage={`Nothing unusual. No card was served ${FLAGGED_SERVICE_COUNT} times in a day, and no small bills added up to a big one.`}>
      {flags.map(flag => (
        <ListRow
          key={`${flag.kind}:${flag.day}:${flag.customerId}`}
          icon="flag-outline"
          iconTone="warning"
          title={flag.customerName}
          subtitle={joinDetails(
            formatDay(flag.day, 'd MMM yyyy'),
            flag.actorNames.join(', '),
          )}
          note={describeFlag(flag, brand)}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() =>
            navigation.navigate('CustomerDetail', {customerId: flag.customerId})
          }
        />
      ))}
    </ReportList>
  );
}
