import {useNavigation} from '@react-navigation/native';
import {type CustomerDetail, formatBirthday} from '@stampwell/domain';
import {Icon} from '../../../components/ui/Icon';
import {ListCard} from '../../../components/ui/ListCard';
import {ListRow} from '../../../components/ui/ListRow';
import {formatDayAndTime, formatRelativeDay} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {describeWallets} from '../describeCustomer';

interface CustomerProfileProps {
  customer: CustomerDetail;
}

export function CustomerProfile({customer}: CustomerProfileProps) {
  const navigation = useNavigation();
  const {birthday, email, acceptsUpdates, createdAt, wallets} = customer;
  const [lastHandoff] = customer.cardHandoffs;

  return (
    <ListCard>
      <ListRow
        icon="account-outline"
        title={`Joined ${formatRelativeDay(createdAt)}`}
        subtitle={joinDetails(
          birthday && `Birthday ${formatBirthday(birthday)}`,
          email,
        )}
        note={acceptsUpdates ? undefined : 'Has turned updates off'}
      />
      <ListRow
        icon="qrcode"
        title="Show their card"
        subtitle={joinDetails(
          describeWallets(wallets),
          lastHandoff &&
            `opened at the counter by ${lastHandoff.actorName}, ${formatDayAndTime(lastHandoff.createdAt)}`,
        )}
        trailing={<Icon name="chevron-right" color="textMuted" />}
        onPress={() =>
          navigation.navigate('CustomerCard', {customerId: customer.id})
        }
      />
    </ListCard>
  );
}
