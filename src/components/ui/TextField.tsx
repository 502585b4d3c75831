import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {
  colors,
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import {AppText} from './AppText';
import {FieldMessage} from './FieldMessage';
import {Icon, type IconName} from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  /** Spaces the characters out, for codes and PINs. */
  isCode?: boolean;
  /** A button beside the label. */
  labelAction?: ReactNode;
  /** A button beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  isCode,
  labelAction,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="captionBold" style={styles.label}>
          {label}
        </AppText>
        {labelAction}
      </View>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={1.6}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.withIcon,
            isCode && styles.code,
            inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={22} color="textMuted" />
          </View>
        )}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs + 2},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  row: {flexDirection: 'row', gap: spacing.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.subtitle.fontSize,
  },
  withIcon: {paddingLeft: 46},
  code: {fontFamily: fontFamilies.bold, letterSpacing: 4},
  multiline: {
    minHeight: 112,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: colors.danger, outlineColor: colors.danger},
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
