import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { ConnectivityService } from '../connectivity';

export const expoConnectivity: ConnectivityService = {
  async isConnected() {
    return (await getNetworkStateAsync()).isConnected !== false;
  },
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
