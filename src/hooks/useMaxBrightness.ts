import {useEffect} from 'react';
import {useServices} from '../store/context';
import {ignoreError} from '../utils/ignoreError';
import {useIsForeground} from './useIsForeground';

/** Raises the brightness while the component is mounted and the app is in the foreground. */
export function useMaxBrightness(): void {
  const {brightness} = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    brightness.maximize().catch(ignoreError);
    return () => void brightness.restore().catch(ignoreError);
  }, [brightness, isForeground]);
}
