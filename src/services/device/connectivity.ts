import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../types';

export function createConnectivityService(): ConnectivityService {
  // The default probe calls Google. The app's own calls show whether the server is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
