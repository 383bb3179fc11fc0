import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkMonitor } from './network-monitor';

/** Ignores `isInternetReachable`, since a self-hosted server can be on a network without internet access. */
export function createExpoNetworkMonitor(): NetworkMonitor {
  return {
    isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
    subscribe(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
      return () => subscription.remove();
    },
  };
}
