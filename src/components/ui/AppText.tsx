import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  type ColorName,
  colors,
  type TextVariant,
  typography,
} from '../../theme';

/** Large system text adds at most this many points, so headings grow less than body text. */
const MAX_FONT_SIZE_INCREASE = 14;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const font = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={1 + MAX_FONT_SIZE_INCREASE / font.fontSize}
      {...textProps}
      style={[
        styles.text,
        font,
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {maxWidth: '100%'},
  centered: {textAlign: 'center'},
});
