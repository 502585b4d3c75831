import {useCameraPermissions} from 'expo-camera';
import {useEffect, useState} from 'react';
import {useIsForeground} from '../../../hooks/useIsForeground';
import {ignoreError} from '../../../utils/ignoreError';

/** Asks for the camera on mount, and checks again when the user returns from Settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const [permission, requestPermission, getPermission] = useCameraPermissions({
    get: false,
  });
  const [hasResponse, setHasResponse] = useState(false);
  const isForeground = useIsForeground();

  useEffect(() => {
    // On Android, even a request for a granted permission pauses the app.
    void getPermission()
      .then(({granted}) => (granted ? undefined : requestPermission()))
      .catch(ignoreError)
      .then(() => setHasResponse(true));
  }, [getPermission, requestPermission]);

  useEffect(() => {
    if (hasResponse && isForeground) getPermission().catch(ignoreError);
  }, [hasResponse, isForeground, getPermission]);

  if (permission?.granted) return 'granted';
  return hasResponse ? 'denied' : 'pending';
}
