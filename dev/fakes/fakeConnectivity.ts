import type { ConnectivityService } from '@/services/appServices';

import { createEmitter } from './emitter';

export interface FakeConnectivity extends ConnectivityService {
  /** Changes the reported state only. Requests still reach the server. */
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const emitter = createEmitter<boolean>();
  let isCurrentlyConnected = true;

  return {
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      emitter.emit(isConnected);
    },
    onChange(listener) {
      listener(isCurrentlyConnected);
      return emitter.subscribe(listener);
    },
  };
}
