import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, type Tone} from '../../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A third line, such as a reason. */
  note?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown in place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  note,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={iconTone} /> : leading}
      <View accessible={!onPress} style={styles.text}>
        <AppText variant="bodyBold" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {Boolean(note) && <AppText variant="caption">{note}</AppText>}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
});
