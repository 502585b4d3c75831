import {useNavigation} from '@react-navigation/native';
import {formatMoney} from '@stampwell/domain';
import {useCallback, useEffect} from 'react';
import {useLiveNotification} from '../../../hooks/useLiveNotification';
import {useBrand, useServices} from '../../../store/context';
import {showToast} from '../../../utils/showToast';

/** Announces each new request. A tap on that toast, or on a system notification, opens Requests. */
export function useRequestAlerts(): void {
  const navigation = useNavigation();
  const brand = useBrand();
  const {push} = useServices();

  const openRequests = useCallback(
    () => navigation.navigate('Tabs', {screen: 'Requests'}, {pop: true}),
    [navigation],
  );

  useEffect(() => push.onNotificationTap(openRequests), [push, openRequests]);

  useLiveNotification(notification => {
    if (notification.type !== 'request_created') return;
    showToast({
      tone: 'accent',
      title: 'New bill to check',
      message: `${formatMoney(notification.amount, brand)} for ${notification.customerName}`,
      onPress: openRequests,
    });
  });
}
