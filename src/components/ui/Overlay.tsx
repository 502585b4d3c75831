import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {EntranceView} from './EntranceView';
import {useIsTopOverlay} from './overlayStack';
import {ToastHost} from './ToastHost';

interface OverlayProps {
  label: string;
  position: 'center' | 'bottom';
  onDismiss(): void;
  children: ReactNode;
}

/** The modal layer of `Dialog` and `BottomSheet`. */
export function Overlay({label, position, onDismiss, children}: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isTopOverlay = useIsTopOverlay();
  if (!isTopOverlay) return null;

  // iOS cannot present a modal while another animates out, so only the content animates.
  return (
    <Modal
      aria-label={label}
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}>
      <EntranceView
        entrance="fade"
        style={styles.backdrop}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // A flattened view has no native view to receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.content,
          styles[position],
          {paddingTop: insets.top + spacing.xl},
        ]}>
        {children}
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
  content: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
  center: {justifyContent: 'center', paddingHorizontal: spacing.xl},
  bottom: {justifyContent: 'flex-end'},
});
