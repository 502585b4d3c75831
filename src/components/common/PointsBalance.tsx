import {findNextReward, formatCount, type Reward} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {typography} from '../../theme';
import {AppText} from '../ui/AppText';
import {ProgressBar} from '../ui/ProgressBar';

interface PointsBalanceProps {
  balance: number;
  rewards: Reward[];
}

export function PointsBalance({balance, rewards}: PointsBalanceProps) {
  const nextReward = findNextReward(rewards, balance);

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
          <ProgressBar
            value={balance}
            total={nextReward?.cost ?? balance}
            color="highlight"
            trackColor="onPrimaryTrack"
          />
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
});
