import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors, radii, spacing, type Tone, tones} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information',
  neutral: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

export interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Whether a screen reader speaks the text on mount. Defaults to true. */
  isAnnounced?: boolean;
  /** Controls, shown under the text. */
  children?: ReactNode;
}

/** A tinted message that stays on the screen. */
export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  isAnnounced = true,
  children,
}: NoticeProps) {
  const {color, tint} = tones[tone];
  useAnnouncement(isAnnounced ? joinDetails(title, message) : undefined);

  return (
    <View style={[styles.notice, {backgroundColor: colors[tint]}]}>
      <View accessible role="alert" style={styles.row}>
        <Icon name={icon} size={22} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyBold" color={color}>
            {title}
          </AppText>
          {Boolean(message) && <AppText variant="caption">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: spacing.md, padding: spacing.md, borderRadius: radii.control},
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
