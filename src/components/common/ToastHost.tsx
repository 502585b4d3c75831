import {Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {radii, shadows, sizes, spacing} from '../../theme';
import type {ToastContent} from '../../utils/showToast';
import {Notice} from '../ui/Notice';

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
      <Notice {...content} />
    </Pressable>
  );
}

const TOAST_CONFIG = {notice: renderToast};

/** Draws `showToast` messages under the header, so that its buttons stay within reach. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.header + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
});
