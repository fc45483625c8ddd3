import NetInfo from '@react-native-community/netinfo';
import type { NetworkState } from '../services/services';

// By default NetInfo polls a Google URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkState: NetworkState = {
  // `isConnected` is null while unknown, which must not mark videos as unavailable.
  addListener: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
