import {useCallback, useEffect} from 'react';
import {useIsForeground} from '../hooks/useIsForeground';
import {useLiveNotification} from '../hooks/useLiveNotification';
import {
  useActionStore,
  useIsOnline,
  useQueryStore,
  useServices,
  useSession,
  useSessionStore,
} from '../store/context';
import {ignoreError} from '../utils/ignoreError';

const SETTLE_INTERVAL_MS = 20_000;

/**
 * Holds the live connection, and catches up whenever the app may have missed something.
 * It is a component of its own, so that its state changes render no screen.
 */
export function SessionSync() {
  const {push} = useServices();
  const {role, user} = useSession();
  const token = useSessionStore(state => state.token);
  const refreshSession = useSessionStore(state => state.refreshSession);
  const invalidateQueries = useQueryStore(state => state.invalidateQueries);
  const settleActions = useActionStore(state => state.settleUnconfirmedActions);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const synchronizeState = useCallback(() => {
    void refreshSession();
    void settleActions();
    invalidateQueries();
  }, [refreshSession, settleActions, invalidateQueries]);

  useEffect(() => push.onConnect(synchronizeState), [push, synchronizeState]);

  useEffect(() => (token ? push.connect(token) : undefined), [push, token]);

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    synchronizeState();
    const timer = setInterval(settleActions, SETTLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, isForeground, synchronizeState, settleActions]);

  useEffect(() => {
    // Without a device token, members still get the live connection and the reminder email.
    if (role !== 'staff' && isOnline) push.register(user.id).catch(ignoreError);
  }, [push, role, user.id, isOnline]);

  useLiveNotification(({type}) => {
    if (type === 'brand_changed') void refreshSession();
    invalidateQueries();
  });

  return null;
}
