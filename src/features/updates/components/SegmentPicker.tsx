import {
  formatCount,
  formatQuantity,
  type Segment,
  segmentSchema,
} from '@stampwell/domain';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {Icon} from '../../../components/ui/Icon';
import {ListCard} from '../../../components/ui/ListCard';
import {Pill} from '../../../components/ui/Pill';
import {Touchable} from '../../../components/ui/Touchable';
import {useBrand} from '../../../store/context';
import {sizes, spacing} from '../../../theme';
import {describeSegment} from '../describeSegment';
import type {SegmentPreview} from '../hooks/useSegmentPreviews';

interface SegmentPickerProps {
  previews: Record<Segment, SegmentPreview>;
  value: Segment;
  readOnly: boolean;
  onChange(segment: Segment): void;
}

export function SegmentPicker({
  previews,
  value,
  readOnly,
  onChange,
}: SegmentPickerProps) {
  const brand = useBrand();

  function renderOption(segment: Segment) {
    const isSelected = segment === value;
    const name = describeSegment(segment, brand);
    const count = previews[segment].data?.recipientCount;
    return (
      <Touchable
        key={segment}
        role="radio"
        aria-checked={isSelected}
        aria-label={
          count === undefined
            ? name
            : `${name}, ${formatQuantity(count, 'customer')}`
        }
        disabled={readOnly}
        onPress={() => onChange(segment)}
        style={styles.option}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'textMuted'}
        />
        <AppText variant={isSelected ? 'bodyBold' : 'body'} style={styles.name}>
          {name}
        </AppText>
        {count !== undefined && (
          <Pill
            label={formatCount(count)}
            tone={isSelected ? 'accent' : 'neutral'}
          />
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Send to" style={styles.picker}>
      <AppText variant="captionBold">Send to</AppText>
      <ListCard>{segmentSchema.options.map(renderOption)}</ListCard>
      <AppText variant="caption" color="textMuted">
        Customers who turned updates off are left out.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: {flex: 1},
});
