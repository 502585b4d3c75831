import {type ReactNode, useEffect} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {EntranceView} from '../../../components/ui/EntranceView';
import {Icon} from '../../../components/ui/Icon';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useServices} from '../../../store/context';
import {colors, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/text';
import {RESULT_TONES, type ResultSummary} from '../summaries/resultSummary';
import {Confetti} from './Confetti';

const MAX_LARGE_TITLE_LENGTH = 24;

interface ResultPanelProps {
  summary: ResultSummary;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An outcome that can be read at arm's length. It is also spoken and felt. */
export function ResultPanel({
  summary,
  isLarge,
  style,
  children,
}: ResultPanelProps) {
  const {tone, icon, title, detail, highlight, isCelebration} = summary;
  const {background, foreground, emphasis, haptic} = RESULT_TONES[tone];
  const badgeSize = isLarge ? 96 : 60;
  const {haptics} = useServices();

  useAnnouncement(joinDetails(title, detail, highlight));
  useEffect(() => {
    haptics.play(haptic);
  }, [haptics, haptic, title]);

  return (
    <View style={[styles.panel, {backgroundColor: colors[background]}, style]}>
      <View accessible role="alert" style={styles.summary}>
        <View>
          {isCelebration && <Confetti />}
          <EntranceView
            key={title}
            entrance="scaleUp"
            style={[styles.badge, {width: badgeSize, height: badgeSize}]}>
            <Icon name={icon} size={badgeSize * 0.6} color={emphasis} />
          </EntranceView>
        </View>
        <AppText
          variant={
            isLarge && title.length <= MAX_LARGE_TITLE_LENGTH
              ? 'display'
              : 'headline'
          }
          color={foreground}
          isCentered>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="subtitle" color={foreground} isCentered>
            {detail}
          </AppText>
        )}
        {Boolean(highlight) && (
          <View style={styles.highlight}>
            <AppText variant="subtitle" color="highlight" isCentered>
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
    backgroundColor: colors.viewfinder,
  },
});
