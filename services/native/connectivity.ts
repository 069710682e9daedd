import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityService } from '@/services/appServices';

export function createConnectivityService(apiUrl: string): ConnectivityService {
  configure({
    reachabilityUrl: `${apiUrl}/api/health`,
    reachabilityTest: async (response) => response.status === 200,
    // Android would otherwise use the system's own check and never request reachabilityUrl.
    useNativeReachability: false,
  });

  return {
    onChange: (listener) =>
      // Each field is null until it is known, which must not flash the offline banner.
      addEventListener(({ isConnected, isInternetReachable, type }) =>
        listener(isConnected !== false && isInternetReachable !== false, type),
      ),
  };
}
