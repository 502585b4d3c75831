import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {EntranceView} from './EntranceView';
import {Overlay} from './Overlay';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner, and keeps the dialog open. */
  isPending?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown above the buttons, such as an `ActionNotice`. */
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isPending,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  if (!isVisible) return null;

  function handleDismiss() {
    if (!isPending) onCancel();
  }

  return (
    <Overlay label={title} position="center" onDismiss={handleDismiss}>
      <EntranceView entrance="fade" style={styles.dialog}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
          {children}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isPending}
            onPress={onConfirm}
            style={styles.confirm}
          />
          <Button
            label={cancelLabel}
            variant="text"
            isDisabled={isPending}
            onPress={onCancel}
          />
        </ScrollView>
      </EntranceView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    marginBottom: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: {gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md},
  confirm: {marginTop: spacing.sm},
});
