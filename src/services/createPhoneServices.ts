import {randomUUID} from 'expo-crypto';
import {Linking, Share} from 'react-native';
import {createApi} from './api/createApi';
import {createPushService} from './createPushService';
import {createBrightnessService} from './device/brightness';
import {createConnectivityService} from './device/connectivity';
import {haptics} from './device/haptics';
import {secureStorage} from './device/secureStorage';
import {systemNotifications} from './device/systemNotifications';
import type {Services} from './types';

function readServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error(
      'EXPO_PUBLIC_SERVER_URL was not set at build time. Set it to the server origin, such as https://loyalty.example.com.',
    );
  }
  return serverUrl.replace(/\/+$/, '');
}

export function createPhoneServices(): Services {
  const serverUrl = readServerUrl();
  const api = createApi({serverUrl});
  return {
    api,
    push: createPushService(serverUrl, api, systemNotifications),
    secureStorage,
    brightness: createBrightnessService(),
    haptics,
    connectivity: createConnectivityService(),
    openSettings: () => Linking.openSettings(),
    async shareText(message) {
      await Share.share({message});
    },
    generateId: randomUUID,
  };
}
