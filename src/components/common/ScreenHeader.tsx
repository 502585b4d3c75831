import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../theme';
import {AppText} from '../ui/AppText';
import {IconButton, type IconButtonProps} from '../ui/IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back arrow. */
  onBack?(): void;
  /** Shows a cross. */
  onClose?(): void;
  actions?: IconButtonProps[];
  /** Shown under the title, such as a search box. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  actions = [],
  headerContent,
}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label="Back"
            color="onPrimary"
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            label="Close"
            color="onPrimary"
            onPress={onClose}
          />
        )}
        <View style={[styles.titles, !onBack && !onClose && styles.indented]}>
          <AppText
            role="heading"
            variant="title"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="onPrimaryMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions.map((action, index) => (
          <IconButton key={index} color="onPrimary" {...action} />
        ))}
      </View>
      {headerContent && <View style={styles.content}>{headerContent}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {backgroundColor: colors.primary},
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
  },
  titles: {flex: 1},
  indented: {paddingLeft: spacing.sm},
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
