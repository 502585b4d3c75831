import {Platform} from 'react-native';
import type {SystemNotifications} from '../types';

// On Android this library needs Firebase, so package.json excludes it from autolinking.
// Importing it there would throw.
const Notifications: typeof import('expo-notifications') | null =
  Platform.OS === 'ios' ? require('expo-notifications') : null;

export const systemNotifications: SystemNotifications = {
  async getDeviceToken() {
    if (!Notifications) return null;

    const {granted} = await Notifications.requestPermissionsAsync();
    if (!granted) return null;

    const {data} = await Notifications.getDevicePushTokenAsync();
    return {token: data, platform: 'ios'};
  },

  onTap(listener) {
    if (!Notifications) return () => {};

    const reportTap = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };

    if (Notifications.getLastNotificationResponse()) reportTap();
    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
