import {type ReactNode, useEffect} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {EntranceView} from '../../../components/ui/EntranceView';
import {Icon, type IconName} from '../../../components/ui/Icon';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useServices} from '../../../store/context';
import {colors, radii, spacing, tones} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {Confetti} from './Confetti';

const HAPTIC_PATTERNS = {
  success: 'success',
  warning: 'warning',
  danger: 'error',
  neutral: 'selection',
} as const;

export interface ResultSummary {
  tone: keyof typeof HAPTIC_PATTERNS;
  icon: IconName;
  title: string;
  detail?: string;
  /** A fact that must not be missed. */
  highlight?: string;
  isCelebration?: boolean;
}

interface ResultPanelProps {
  summary: ResultSummary;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An outcome that can be read at arm's length. It is also spoken and felt. */
export function ResultPanel({summary, style, children}: ResultPanelProps) {
  const {tone, icon, title, detail, highlight, isCelebration} = summary;
  const {color} = tones[tone];
  const {haptics} = useServices();

  useAnnouncement(joinDetails(title, detail, highlight));
  useEffect(() => {
    haptics.play(HAPTIC_PATTERNS[tone]);
  }, [haptics, tone, title]);

  return (
    <View style={[styles.panel, {backgroundColor: colors[color]}, style]}>
      <View accessible role="alert" style={styles.summary}>
        {isCelebration && <Confetti />}
        <EntranceView key={title} entrance="scaleUp" style={styles.badge}>
          <Icon name={icon} size={36} color={color} />
        </EntranceView>
        <AppText variant="headline" color="onPrimary" isCentered>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="subtitle" color="onPrimary" isCentered>
            {detail}
          </AppText>
        )}
        {Boolean(highlight) && (
          <View style={styles.highlight}>
            <AppText variant="subtitle" isCentered>
              {highlight}
            </AppText>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  summary: {alignItems: 'center', gap: spacing.xs},
  badge: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  highlight: {
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.highlight,
  },
});
