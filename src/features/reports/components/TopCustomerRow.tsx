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

interface TopCustomerRowProps {
  customer: Report['topCustomers'][number];
}

export function TopCustomerRow({customer}: TopCustomerRowProps) {
  const {id, name, visits, moneySpent} = customer;
  const navigation = useNavigation();
  const brand = useBrand();
  return (
    <ListRow
      icon="star-outline"
      title={name}
      subtitle={joinDetails(
        toMinorUnits(moneySpent) > 0 && formatMoney(moneySpent, brand),
        formatQuantity(visits, 'visit'),
      )}
      trailing={<Icon name="chevron-right" color="textMuted" />}
      onPress={() => navigation.navigate('CustomerDetail', {customerId: id})}
    />
  );
}
