import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import {ignoreError} from '../../utils/ignoreError';
import type {HapticPattern, HapticsService} from '../types';

const FEEDBACK_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  play(pattern) {
    // Some tablets have no vibration motor.
    FEEDBACK_BY_PATTERN[pattern]().catch(ignoreError);
  },
};
