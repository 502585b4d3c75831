import {AccessibilityInfo} from 'react-native';
import {create} from 'zustand';
import type {Tone} from '../theme';
import {joinDetails} from './text';

export const TOAST_DURATION_MS = 4000;

export interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
  /** Covers the screen's header instead of the top of its content. */
  coversHeader?: boolean;
  onPress?(): void;
}

interface CurrentToast {
  content: ToastContent;
  /** Epoch milliseconds. */
  expiresAt: number;
}

/** Kept outside `ToastHost`, so that a toast outlives the host of a closing overlay. */
export const useCurrentToast = create<CurrentToast | null>(() => null);

/** Shows a short message over the screen, or over the open dialog or sheet. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(
    joinDetails(content.title, content.message),
  );
  useCurrentToast.setState({
    content,
    expiresAt: Date.now() + TOAST_DURATION_MS,
  });
}

export function clearToast(): void {
  useCurrentToast.setState(null);
}
