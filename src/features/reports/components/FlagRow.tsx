import {useNavigation} from '@react-navigation/native';
import {
  type Brand,
  formatDay,
  formatMoney,
  type ReportFlag,
} from '@stampwell/domain';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {useBrand} from '../../../store/context';
import {joinDetails} from '../../../utils/text';

interface FlagRowProps {
  flag: ReportFlag;
}

function describeFlag({kind, count, amount}: ReportFlag, brand: Brand): string {
  return kind === 'served_often'
    ? `Served ${count} times in one day`
    : `${count} bills under ${formatMoney(brand.bigBillThreshold, brand)} came to ${formatMoney(amount, brand)}`;
}

export function FlagRow({flag}: FlagRowProps) {
  const navigation = useNavigation();
  const brand = useBrand();
  return (
    <ListRow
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
  );
}
