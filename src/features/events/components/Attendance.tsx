import {type BrandEvent, formatCount, formatQuantity} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {Pill} from '../../../components/ui/Pill';
import {ProgressBar} from '../../../components/ui/ProgressBar';
import {spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {isEventOpen} from '../describeEvent';

const STATE_PILLS = {
  today: {label: 'Today', tone: 'success'},
  over: {label: 'Over', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'danger'},
} as const;

interface AttendanceProps {
  event: BrandEvent;
}

export function Attendance({event}: AttendanceProps) {
  const {registeredCount, arrivedCount, capacity, state} = event;
  return (
    <View style={styles.attendance}>
      <View style={styles.row}>
        <View style={styles.counts}>
          <AppText variant="bodyBold">
            {joinDetails(
              `${formatCount(registeredCount)} registered`,
              `${formatCount(arrivedCount)}\u00a0arrived`,
            )}
          </AppText>
          {capacity !== null && isEventOpen(event) && (
            <AppText variant="caption" color="textMuted">
              {capacity > registeredCount
                ? `${formatQuantity(capacity - registeredCount, 'place')} left`
                : 'Fully booked'}
            </AppText>
          )}
        </View>
        {state !== 'upcoming' && <Pill {...STATE_PILLS[state]} />}
      </View>
      {(state === 'today' || arrivedCount > 0) && (
        <ProgressBar value={arrivedCount} total={registeredCount} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attendance: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  counts: {flex: 1},
});
