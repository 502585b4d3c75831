import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import type {SystemNotifications} from '../types';

export const systemNotifications: SystemNotifications = {
  async getDeviceToken() {
    // Android issues tokens only through Firebase, which Stampwell does not use.
    if (Platform.OS !== 'ios') return null;

    const {granted} = await Notifications.requestPermissionsAsync();
    if (!granted) return null;

    const {data} = await Notifications.getDevicePushTokenAsync();
    return {token: data, platform: 'ios'};
  },

  onTap(listener) {
    function reportTap() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) reportTap();
    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
