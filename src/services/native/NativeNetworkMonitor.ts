import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from '../NetworkMonitor';

export class NativeNetworkMonitor implements NetworkMonitor {
  constructor(apiBaseUrl: string) {
    NetInfo.configure({
      reachabilityUrl: `${apiBaseUrl}/health`,
      reachabilityTest: async response => response.ok,
      // Android's own check says nothing about the API.
      useNativeReachability: false,
    });
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
      if (isConnected === false) {
        listener(false);
      } else if (typeof isInternetReachable === 'boolean') {
        // Any other value means that a probe is running, and the last state still holds.
        listener(isInternetReachable);
      }
    });
  }

  checkConnection(): void {
    void NetInfo.refresh();
  }
}
