import {useNavigation} from '@react-navigation/native';
import type {TodaySummary} from '@stampwell/domain';
import {Icon} from '../../../components/ui/Icon';
import {ListCard} from '../../../components/ui/ListCard';
import {ListRow} from '../../../components/ui/ListRow';
import {Pill} from '../../../components/ui/Pill';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useSession} from '../../../store/context';

/** An owner who has this many customers and no login works alone, and needs no reminder. */
const ESTABLISHED_CUSTOMER_COUNT = 10;

interface FirstStepsProps {
  summary: TodaySummary;
}

function renderStepState(isDone: boolean) {
  return isDone ? (
    <Pill label="Done" tone="success" />
  ) : (
    <Icon name="chevron-right" color="textMuted" />
  );
}

/** Renders nothing once a brand has started. */
export function FirstSteps({summary}: FirstStepsProps) {
  const navigation = useNavigation();
  const isOwner = useSession().role === 'owner';
  const {totalCustomers, hasStaffLogins} = summary;
  const hasCustomers = totalCustomers > 0;
  const needsLogin =
    isOwner && !hasStaffLogins && totalCustomers < ESTABLISHED_CUSTOMER_COUNT;
  if (hasCustomers && !needsLogin) return null;

  return (
    <>
      <SectionTitle>First steps</SectionTitle>
      <ListCard>
        {isOwner && (
          <ListRow
            icon="badge-account-outline"
            title="Add a counter login"
            subtitle="Each person at the till gets a PIN"
            trailing={renderStepState(hasStaffLogins)}
            onPress={() => navigation.navigate('Tabs', {screen: 'Staff'})}
          />
        )}
        <ListRow
          icon="qrcode-plus"
          title="Show the join QR"
          subtitle="Customers scan it to get their card"
          trailing={renderStepState(hasCustomers)}
          onPress={() => navigation.navigate('JoinQr')}
        />
      </ListCard>
    </>
  );
}
