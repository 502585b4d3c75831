import type {LiveNotification} from '@stampwell/domain';
import type {Unsubscribe} from '../utils/emitter';
import type {Api} from './api/types';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface BrightnessService {
  maximize(): Promise<void>;
  /** Returns to the brightness from before `maximize`. */
  restore(): Promise<void>;
}

export type HapticPattern = 'selection' | 'success' | 'warning' | 'error';

export interface HapticsService {
  play(pattern: HapticPattern): void;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The operating system's notifications, which arrive while the app is closed. */
export interface SystemNotifications {
  /** Resolves to null if the phone gives no token or the user declines. */
  getDeviceToken(): Promise<{
    token: string;
    platform: 'ios' | 'android';
  } | null>;
  /** Also reports the tap that launched the app. */
  onTap(listener: () => void): Unsubscribe;
}

export interface PushService {
  /** Stores this phone's device token for the signed-in member. */
  register(memberId: string): Promise<void>;
  /** Opens the live connection of a session, and returns the function that closes it. */
  connect(token: string): Unsubscribe;
  /** Reports each connection and reconnection. Notifications in between are lost. */
  onConnect(handler: () => void): Unsubscribe;
  onNotification(
    handler: (notification: LiveNotification) => void,
  ): Unsubscribe;
  onNotificationTap(handler: () => void): Unsubscribe;
}

/** Everything that an entry point passes to `App`. */
export interface Services {
  api: Api;
  push: PushService;
  secureStorage: SecureStorage;
  brightness: BrightnessService;
  haptics: HapticsService;
  connectivity: ConnectivityService;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  generateId(): string;
}
