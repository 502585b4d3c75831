import {createStore} from 'zustand';
import type {ConnectivityService} from '../services/types';

export function createConnectivityStore(connectivity: ConnectivityService) {
  const store = createStore(() => ({isOnline: true}));
  connectivity.subscribe(isOnline => store.setState({isOnline}));
  return store;
}
