import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';

import type { NetworkMonitor } from '..';

// `isInternetReachable` is not used: it is false on a local network that does reach the server.
const isConnected = (state: NetworkState): boolean =>
  state.isConnected !== false;

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) =>
      listener(isConnected(state)),
    );
    return () => subscription.remove();
  },
};
