import {StyleSheet} from 'react-native';
import {useBrand} from '../../store/context';
import {spacing} from '../../theme';
import {GradientCard} from '../ui/GradientCard';
import {PointsBalance} from './PointsBalance';
import {StampBalance} from './StampBalance';

interface BalanceCardProps {
  balance: number;
}

/** A customer's stamps or points, by the brand's programme. */
export function BalanceCard({balance}: BalanceCardProps) {
  const {programType, stampsForGift, rewards} = useBrand();
  return (
    <GradientCard accessible style={styles.card}>
      {programType === 'stamps' ? (
        <StampBalance balance={balance} stampsForGift={stampsForGift} />
      ) : (
        <PointsBalance balance={balance} rewards={rewards} />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
});
