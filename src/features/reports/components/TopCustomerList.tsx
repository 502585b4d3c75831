import {useNavigation} from '@react-navigation/native';
import {
  formatMoney,
  formatQuantity,
  type Report,
  toMinorUnits,
} from '@stampwell/domain';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {useBrand} from '../../../store/context';
import {joinDetails} from '../../../utils/text';
import {ReportList} from './ReportList';

interface TopCustomerListProps {
  customers: Report['topCustomers'];
}

export function TopCustomerList({customers}: TopCustomerListProps) {
  const navigation = useNavigation();
  const brand = useBrand();
  return (
    <ReportList
      title="Top customers"
      emptyMessage="Nobody visited on these days.">
      {customers.map(({id, name, visits, moneySpent}) => (
        <ListRow
          key={id}
          icon="star-outline"
          title={name}
          subtitle={joinDetails(
            toMinorUnits(moneySpent) > 0 && formatMoney(moneySpent, brand),
            formatQuantity(visits, 'visit'),
          )}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() =>
            navigation.navigate('CustomerDetail', {customerId: id})
          }
        />
      ))}
    </ReportList>
  );
}
