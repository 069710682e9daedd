import { createStore } from 'zustand/vanilla';

import type { ConnectivityService } from '@/services/appServices';

export interface FakeConnectivity extends ConnectivityService {
  /** Changes the reported state only. Requests still reach the server. */
  setConnected(isConnected: boolean): void;
  setNetworkType(networkType: string): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => ({ isConnected: true, networkType: 'wifi' }));

  return {
    setConnected: (isConnected) => store.setState({ isConnected }),
    setNetworkType: (networkType) => store.setState({ networkType }),
    onChange(listener) {
      function reportState(): void {
        const { isConnected, networkType } = store.getState();
        listener(isConnected, networkType);
      }
      reportState();
      return store.subscribe(reportState);
    },
  };
}
