import type { ConnectivityService } from '@centilitre/mobile/src/services/connectivity';

import { createListenerSet } from './listenerSet';

export interface FakeConnectivity extends ConnectivityService {
  setConnected: (isConnected: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = createListenerSet<boolean>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    onChange: listeners.add,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.emit(isConnected);
    },
  };
}
