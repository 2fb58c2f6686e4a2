import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRelayClient } from '../api/relayClient';
import { readAppConfig } from '../config/appConfig';
import { expoConnectivity } from './adapters/expoConnectivity';
import { expoLocation } from './adapters/expoLocation';
import { createExpoPushChannel } from './adapters/expoPushChannel';
import { nativeLinks } from './adapters/nativeLinks';
import { nativeMap } from './adapters/nativeMap';
import type { Services } from './types';

export function createNativeServices(): Services {
  const config = readAppConfig();
  return {
    config,
    connectivity: expoConnectivity,
    links: nativeLinks,
    location: expoLocation,
    map: nativeMap,
    push: createExpoPushChannel(),
    relay: createRelayClient(config.relayUrl),
    storage: AsyncStorage,
  };
}
