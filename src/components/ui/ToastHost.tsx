import {useEffect} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {radii, shadows, spacing} from '../../theme';
import {
  clearToast,
  type ToastContent,
  useCurrentToast,
} from '../../utils/showToast';
import {Notice} from './Notice';

function renderToast({
  isVisible,
  hide,
  props,
}: ToastConfigParams<ToastContent>) {
  // A hidden toast stays mounted off screen, where a screen reader would find it.
  if (!isVisible) return null;

  const {onPress, ...content} = props;
  return (
    <Pressable
      onPress={() => {
        hide();
        onPress?.();
      }}
      style={styles.toast}>
      <Notice {...content} isAnnounced={false} />
    </Pressable>
  );
}

const TOAST_CONFIG = {notice: renderToast};

interface ToastHostProps {
  /** The height to keep clear under the top safe area, in points. */
  topOffset?: number;
}

/**
 * Draws the current toast for the rest of its duration. Mount one host at a time,
 * because `Toast.show` goes to whichever instance rendered last.
 */
export function ToastHost({topOffset = 0}: ToastHostProps) {
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();

  useEffect(() => {
    if (!toast) return;
    Toast.show({
      props: toast.content,
      visibilityTime: toast.expiresAt - Date.now(),
      topOffset:
        insets.top + spacing.sm + (toast.content.coversHeader ? 0 : topOffset),
      onHide: clearToast,
    });
  }, [toast, insets.top, topOffset]);

  return <Toast type="notice" config={TOAST_CONFIG} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
});
