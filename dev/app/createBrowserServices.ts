import AsyncStorage from '@react-native-async-storage/async-storage';
import {getRandomBytes} from 'expo-crypto';
import {createApi} from '../../src/services/api/createApi';
import {createPushService} from '../../src/services/createPushService';
import type {
  ConnectivityService,
  Services,
  SystemNotifications,
} from '../../src/services/types';
import {showToast} from '../../src/utils/showToast';

/** Reports what a phone would have done. The browser tests listen for this event. */
async function reportDeviceCall(detail: string): Promise<void> {
  window.dispatchEvent(new CustomEvent('devicecall', {detail}));
}

const noSystemNotifications: SystemNotifications = {
  getDeviceToken: async () => null,
  onTap: () => () => {},
};

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, {signal: controller.signal});
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};

/** The setting holds the address for phones. A browser uses the host that it loaded the app from. */
function getServerUrl(): string {
  const {origin, protocol, hostname} = window.location;
  const {port} = new URL(process.env.EXPO_PUBLIC_SERVER_URL || origin);
  return `${protocol}//${hostname}:${port}`;
}

/** The real API and live connection, with stand-ins for what only a phone has. */
export function createBrowserServices(): Services {
  const serverUrl = getServerUrl();
  const api = createApi({serverUrl});

  return {
    api,
    push: createPushService(serverUrl, api, noSystemNotifications),
    secureStorage: AsyncStorage,
    connectivity,
    brightness: {
      maximize: () => reportDeviceCall('brightness:maximize'),
      restore: () => reportDeviceCall('brightness:restore'),
    },
    haptics: {play: pattern => reportDeviceCall(`haptics:${pattern}`)},
    openSettings() {
      showToast({
        tone: 'accent',
        title: 'Allow the camera in the browser’s site settings',
      });
      return reportDeviceCall('openSettings');
    },
    shareText(text) {
      showToast({tone: 'accent', title: 'A phone would share', message: text});
      return reportDeviceCall(`shareText:${text}`);
    },
    // crypto.randomUUID is missing on a plain-HTTP network address.
    generateId: () =>
      Array.from(getRandomBytes(16), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join(''),
  };
}
