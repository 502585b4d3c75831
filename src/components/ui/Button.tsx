import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type ColorName, colors, radii, sizes, spacing} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'onPrimary',
  inverse: 'primary',
  text: 'accent',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** `inverse` is for dark or coloured backgrounds. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  labelColor?: ColorName;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button without dimming it, for `useDoubleTapGuard`. */
  isGuarded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  labelColor = LABEL_COLORS[variant],
  accessibilityLabel = label,
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  isGuarded = false,
  style,
}: ButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isGuarded}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}>
      {isLoading ? (
        <Spinner color={labelColor} />
      ) : (
        icon && <Icon name={icon} size={22} color={labelColor} />
      )}
      <AppText
        variant={isCompact ? 'bodyBold' : 'subtitle'}
        color={labelColor}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: {minHeight: sizes.touchTarget},
  primary: {backgroundColor: colors.primary},
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  danger: {backgroundColor: colors.danger},
  inverse: {backgroundColor: colors.card},
  text: {paddingHorizontal: spacing.xs},
  disabled: {opacity: 0.4},
  label: {flexShrink: 1},
});
