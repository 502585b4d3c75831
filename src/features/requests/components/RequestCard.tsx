import {formatBalance, formatMoney, type Transaction} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {ActionNotice} from '../../../components/common/ActionNotice';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {Pill} from '../../../components/ui/Pill';
import {Touchable} from '../../../components/ui/Touchable';
import type {ActionStatus} from '../../../hooks/useAction';
import {useBrand} from '../../../store/context';
import {spacing} from '../../../theme';
import {formatDayAndTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

interface RequestCardProps {
  bill: Transaction;
  /** The state of the latest approval, if it was for this bill. */
  approval?: ActionStatus;
  isDisabled: boolean;
  onApprove(): void;
  onDecline(): void;
  onOpenCustomer(): void;
}

export function RequestCard({
  bill,
  approval,
  isDisabled,
  onApprove,
  onDecline,
  onOpenCustomer,
}: RequestCardProps) {
  const brand = useBrand();
  const amount = formatMoney(bill.amount ?? '0', brand);
  const earning = formatBalance(bill.pointsDelta, brand.programType);

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens the customer"
        onPress={onOpenCustomer}>
        <View style={styles.heading}>
          <AppText variant="headline">{amount}</AppText>
          <Pill label="Waiting" tone="warning" />
        </View>
        <AppText variant="bodyBold">
          {joinDetails(bill.customerName, `earns ${earning}`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(bill.actorName, formatDayAndTime(bill.createdAt))}
        </AppText>
      </Touchable>
      {approval && <ActionNotice action={approval} />}
      <View style={styles.buttons}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${amount} for ${bill.customerName}`}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={onDecline}
          style={styles.button}
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${amount} for ${bill.customerName}`}
          isLoading={approval?.isPending}
          isDisabled={isDisabled && !approval?.isPending}
          onPress={onApprove}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  buttons: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});
