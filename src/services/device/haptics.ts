import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import {ignoreError} from '../../utils/ignoreError';
import type {HapticPattern, HapticsService} from '../types';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  play(pattern) {
    // Some tablets have no vibration motor.
    PLAYERS[pattern]().catch(ignoreError);
  },
};
