import {useEffect} from 'react';
import {sizes} from '../../theme';
import {clearToast} from '../../utils/showToast';
import {useIsOverlayOpen} from '../ui/overlayStack';
import {ToastHost} from '../ui/ToastHost';

/** Draws a session's toasts under the header, unless an open overlay draws them. */
export function RootToastHost() {
  const isOverlayOpen = useIsOverlayOpen();

  // A toast must not reach the next session.
  useEffect(() => () => clearToast(), []);

  return isOverlayOpen ? null : <ToastHost topOffset={sizes.header} />;
}
