import type {LiveNotification} from '@stampwell/domain';
import {useEffect} from 'react';
import {useServices} from '../store/context';
import {useLatestCallback} from './useLatestCallback';

/** Queries refresh on every notification without this hook. Use it for toasts and badges. */
export function useLiveNotification(
  handler: (notification: LiveNotification) => void,
): void {
  const {push} = useServices();
  const handleNotification = useLatestCallback(handler);
  useEffect(
    () => push.onNotification(handleNotification),
    [push, handleNotification],
  );
}
