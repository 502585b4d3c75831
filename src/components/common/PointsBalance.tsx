import {findNextReward, formatCount, type Reward} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {colors, radii, typography} from '../../theme';
import {AppText} from '../ui/AppText';

interface PointsBalanceProps {
  balance: number;
  rewards: Reward[];
}

export function PointsBalance({balance, rewards}: PointsBalanceProps) {
  const nextReward = findNextReward(rewards, balance);
  const percentage = nextReward ? (100 * balance) / nextReward.cost : 100;

  return (
    <>
      <View>
        <AppText color="onPrimaryMuted">Balance</AppText>
        <AppText variant="display" color="onPrimary">
          {formatCount(balance)}{' '}
          <AppText variant="subtitle" color="onPrimary" style={styles.unit}>
            {balance === 1 ? 'point' : 'points'}
          </AppText>
        </AppText>
      </View>
      {rewards.length > 0 && (
        <>
          <View style={styles.track}>
            <View style={[styles.progress, {width: `${percentage}%`}]} />
          </View>
          <AppText variant="caption" color="onPrimary">
            {nextReward
              ? `${formatCount(nextReward.cost - balance)} more for ${nextReward.title}`
              : 'Enough for any reward'}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // On Android, nested text's line height applies to the whole line.
  unit: {lineHeight: typography.display.lineHeight},
  track: {borderRadius: radii.round, backgroundColor: colors.onPrimaryTrack},
  progress: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.highlight,
  },
});
