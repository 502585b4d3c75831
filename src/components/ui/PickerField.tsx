import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing, typography} from '../../theme';
import {AppText} from './AppText';
import {FieldMessage} from './FieldMessage';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface PickerFieldProps {
  label: string;
  /** The current choice as it is displayed, or empty text if there is none. */
  value: string;
  icon?: IconName;
  error?: string;
  readOnly?: boolean;
  onPress(): void;
}

/** A button that looks like a `TextField`, for a value that is chosen instead of typed. */
export function PickerField({
  label,
  value,
  icon,
  error,
  readOnly,
  onPress,
}: PickerFieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="captionBold">{label}</AppText>
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        accessibilityHint={error}
        disabled={readOnly}
        onPress={() => onPress()}
        style={[styles.button, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={22} color="textMuted" />}
        <AppText maxFontSizeMultiplier={1.6} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" size={22} color="textMuted" />
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs + 2},
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  invalid: {borderColor: colors.danger},
  value: {
    flex: 1,
    fontSize: typography.subtitle.fontSize,
    lineHeight: typography.subtitle.lineHeight,
  },
});
