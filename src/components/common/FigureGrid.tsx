import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  DIGIT_WIDTH_RATIO,
  spacing,
  type TextVariant,
  typography,
} from '../../theme';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import type {IconName} from '../ui/Icon';
import {IconBadge} from '../ui/IconBadge';

/** Largest first. */
const VALUE_VARIANTS: TextVariant[] = ['headline', 'title', 'subtitle'];
const CARD_PADDING = spacing.md;
/** In a narrower column, an icon would make the longest label wrap. */
const MIN_COLUMN_WIDTH_FOR_ICONS = 160;

export interface FigureChange {
  text: string;
  isIncrease: boolean;
}

export interface Figure {
  icon: IconName;
  label: string;
  value: string;
  change?: FigureChange;
}

interface FigureGridProps {
  figures: Figure[];
}

/** Cards in two columns. A value too long for a column, or the first of an odd number, gets a whole row. */
export function FigureGrid({figures}: FigureGridProps) {
  const {width, fontScale} = useWindowDimensions();
  const columnWidth = (width - 2 * spacing.lg - spacing.md) / 2;
  const showsIcons = columnWidth / fontScale >= MIN_COLUMN_WIDTH_FOR_ICONS;

  function findFittingVariant(value: string) {
    return VALUE_VARIANTS.find(variant => {
      const digitWidth =
        typography[variant].fontSize * fontScale * DIGIT_WIDTH_RATIO;
      return value.length * digitWidth <= columnWidth - 2 * CARD_PADDING;
    });
  }

  return (
    <View style={styles.grid}>
      {figures.map(({icon, label, value, change}, index) => {
        const isUnpaired = index === 0 && figures.length % 2 === 1;
        const variant = isUnpaired ? undefined : findFittingVariant(value);
        return (
          <Card
            key={label}
            accessible
            role="group"
            aria-label={[`${label}: ${value}`, change?.text]
              .filter(Boolean)
              .join(', ')}
            style={[styles.card, !variant && styles.fullWidth]}>
            <View style={styles.heading}>
              {showsIcons && <IconBadge icon={icon} size={28} />}
              <AppText variant="caption" color="textMuted" style={styles.label}>
                {label}
              </AppText>
            </View>
            <View style={styles.value}>
              <AppText
                variant={variant ?? 'headline'}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {value}
              </AppText>
            </View>
            {change && (
              <AppText
                variant="captionBold"
                color={change.isIncrease ? 'success' : 'textMuted'}>
                {change.text}
              </AppText>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  card: {flexGrow: 1, flexBasis: '40%', padding: CARD_PADDING},
  fullWidth: {flexBasis: '100%'},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  value: {
    minHeight: typography.headline.lineHeight,
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
});
