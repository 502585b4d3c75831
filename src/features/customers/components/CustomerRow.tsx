import {type Customer, formatBalance} from '@stampwell/domain';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {Pill, type PillProps} from '../../../components/ui/Pill';
import {useBrand} from '../../../store/context';
import {joinDetails, preventWrapping} from '../../../utils/text';
import {Avatar} from './Avatar';

interface CustomerRowProps {
  customer: Customer;
  /** Shown in place of the chevron of a row that has `onPress`. */
  pill?: PillProps;
  onPress?(): void;
}

/** The mobile's ending tells two customers with the same name apart. */
export function CustomerRow({customer, pill, onPress}: CustomerRowProps) {
  const {programType} = useBrand();
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinDetails(
        `Mobile …${customer.mobile.slice(-4)}`,
        preventWrapping(formatBalance(customer.balance, programType)),
      )}
      trailing={
        pill ? (
          <Pill {...pill} />
        ) : (
          onPress && <Icon name="chevron-right" color="textMuted" />
        )
      }
      onPress={onPress}
    />
  );
}
