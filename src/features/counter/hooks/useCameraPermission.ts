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
    // On Android, even a request for a granted permission pauses the app.
    void getPermission()
      .then(({granted}) => (granted ? undefined : requestPermission()))
      .catch(ignoreError)
      .then(() => setIsAnswered(true));
  }, [getPermission, requestPermission]);

  useEffect(() => {
    if (isAnswered && isForeground) getPermission().catch(ignoreError);
  }, [isAnswered, isForeground, getPermission]);

  if (permission?.granted) return 'granted';
  return isAnswered ? 'denied' : 'pending';
}
