import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: response => Promise.resolve(response.status === 200),
    // Android otherwise reports the system's own check and never requests reachabilityUrl.
    useNativeReachability: false,
  });

  return {
    subscribe: listener => {
      let lastIsOnline: boolean | undefined;
      return NetInfo.addEventListener(
        ({ isConnected, isInternetReachable }) => {
          // isInternetReachable is null while a request is pending.
          const isOnline =
            isConnected !== false &&
            (isInternetReachable ?? lastIsOnline ?? true);
          if (isOnline !== lastIsOnline) {
            lastIsOnline = isOnline;
            listener(isOnline);
          }
        },
      );
    },
  };
}
