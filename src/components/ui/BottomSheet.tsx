import {type ReactNode, useState} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, sizes, spacing} from '../../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {DISCARD_PROMPT} from './discardPrompt';
import {EntranceView} from './EntranceView';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
  /** Mounted only while the sheet is visible. */
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  hasUnsavedChanges,
  onClose,
  children,
}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isVisible) {
    if (isConfirming) setIsConfirming(false);
    return null;
  }

  function requestClose() {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirming(!isConfirming);
    else onClose();
  }

  return (
    <Overlay label={title} position="bottom" onDismiss={requestClose}>
      <EntranceView
        entrance="slideUp"
        style={[styles.sheet, {paddingBottom: insets.bottom}]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.title}>
            {isConfirming ? DISCARD_PROMPT.title : title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color="textMuted"
            onPress={requestClose}
          />
        </View>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          <View style={[styles.content, isConfirming && styles.hidden]}>
            {children}
          </View>
          {isConfirming && (
            <View style={styles.content}>
              <AppText color="textMuted">{DISCARD_PROMPT.message}</AppText>
              <Button
                label={DISCARD_PROMPT.confirmLabel}
                variant="danger"
                onPress={onClose}
              />
              <Button
                label={DISCARD_PROMPT.cancelLabel}
                variant="text"
                onPress={() => setIsConfirming(false)}
              />
            </View>
          )}
        </ScrollView>
      </EntranceView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: {flex: 1, minWidth: 0},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm},
  hidden: {display: 'none'},
});
