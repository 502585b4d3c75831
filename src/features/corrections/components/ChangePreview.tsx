import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {GradientCard} from '../../../components/ui/GradientCard';
import {Icon} from '../../../components/ui/Icon';
import {spacing} from '../../../theme';

export interface PreviewFigure {
  value: string;
  detail?: string;
}

interface ChangePreviewProps {
  before: PreviewFigure;
  after: PreviewFigure;
}

function renderFigure(label: string, {value, detail}: PreviewFigure) {
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      style={styles.figure}>
      <AppText variant="caption" color="onPrimaryMuted">
        {label}
      </AppText>
      <AppText variant="title" color="onPrimary">
        {value}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="onPrimary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** A figure as it is now, and as the correction that is being typed would leave it. */
export function ChangePreview({before, after}: ChangePreviewProps) {
  return (
    <GradientCard style={styles.card}>
      <View style={styles.half}>
        {renderFigure('Now', before)}
        <Icon name="arrow-right" color="highlight" />
      </View>
      <View style={styles.half}>{renderFigure('After', after)}</View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.lg,
  },
  half: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // With `flexGrow`, Yoga would measure a half as a whole line and double the card's height.
  figure: {flexShrink: 1},
});
