import {useCameraPermissions} from 'expo-camera';
import {useEffect, useState} from 'react';
import {useIsForeground} from '../../../hooks/useIsForeground';
import {ignoreError} from '../../../utils/ignoreError';

/** Asks for the camera on mount, and checks again when the user returns from Settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const [permission, requestPermission, getPermission] = useCameraPermissions({
    get: false,
  });
  const [isAnswered, setIsAnswered] = useState(false);
  const isForeground = useIsForeground();

  useEffect(() => {
    void requestPermission()
      .catch(ignoreError)
      .then(() => setIsAnswered(true));
  }, [requestPermission]);

  useEffect(() => {
    if (isForeground) getPermission().catch(ignoreError);
  }, [isForeground, getPermission]);

  if (permission?.granted) return 'granted';
  return isAnswered ? 'denied' : 'pending';
}
