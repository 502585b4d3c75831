import {shiftDay} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {IconButton} from '../../../components/ui/IconButton';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {formatRange, getPeriod, type PeriodUnit} from '../periods';
import type {RangeControlProps} from './RangePicker';

interface PeriodStepperProps extends RangeControlProps {
  unit: PeriodUnit;
}

export function PeriodStepper({
  unit,
  range,
  today,
  onChange,
}: PeriodStepperProps) {
  const isCurrent = range.to >= today;
  const periodName = formatRange(range);
  useAnnouncement(periodName);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        onPress={() => onChange(getPeriod(unit, shiftDay(range.from, -1)))}
      />
      <View accessible style={styles.period}>
        <AppText variant="subtitle" isCentered>
          {periodName}
        </AppText>
        {isCurrent && (
          <AppText variant="caption" color="textMuted" isCentered>
            This {unit} so far
          </AppText>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        isDisabled={isCurrent}
        onPress={() => onChange(getPeriod(unit, shiftDay(range.to, 1)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  period: {flex: 1},
});
