import {MAX_NAME_LENGTH} from '@stampwell/domain';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radii, sizes, spacing, typography} from '../../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Spinner} from './Spinner';

interface SearchBoxProps {
  /** The accessible name. */
  label: string;
  placeholder?: string;
  value: string;
  isSearching?: boolean;
  onChangeText(text: string): void;
}

/** A search input for a `Screen`'s `headerContent`. */
export function SearchBox({
  label,
  placeholder = label,
  value,
  isSearching,
  onChangeText,
}: SearchBoxProps) {
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.withClearButton]}
      />
      <View style={styles.icon}>
        {isSearching ? (
          <Spinner label="Searching" />
        ) : (
          <Icon name="magnify" size={22} color="textMuted" />
        )}
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label="Clear the search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {justifyContent: 'center'},
  input: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingLeft: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  withClearButton: {paddingRight: sizes.touchTarget},
  icon: {position: 'absolute', left: spacing.md, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: 0},
});
