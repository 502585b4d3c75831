import {findNextReward, formatCount, type Reward} from '@stampwell/domain';
import {View} from 'react-native';
import {typography} from '../../theme';
import {AppText} from '../ui/AppText';
import {ProgressBar} from '../ui/ProgressBar';

/** A longer number needs smaller type to share a 320-point line with its unit. */
const MAX_LARGE_BALANCE = 999_999;

interface PointsBalanceProps {
  balance: number;
  rewards: Reward[];
}

export function PointsBalance({balance, rewards}: PointsBalanceProps) {
  const nextReward = findNextReward(rewards, balance);
  const variant = balance <= MAX_LARGE_BALANCE ? 'display' : 'headline';
  // On Android, nested text's line height applies to the whole line.
  const {lineHeight} = typography[variant];

  return (
    <>
      <View>
        <AppText color="onPrimaryMuted">Balance</AppText>
        <AppText variant={variant} color="onPrimary">
          {formatCount(balance)}{' '}
          <AppText variant="subtitle" color="onPrimary" style={{lineHeight}}>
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
