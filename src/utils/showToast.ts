import Toast from 'react-native-toast-message';
import type {Tone} from '../theme';

export interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
  onPress?(): void;
}

/** Shows a short message over the screen. An open dialog or sheet covers it. */
export function showToast(content: ToastContent): void {
  Toast.show({type: 'notice', props: content});
}
