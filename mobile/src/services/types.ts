import type { RelayClient } from '../api/relayClient';
import type { AppConfig } from '../config/appConfig';
import type { ConnectivityService } from './connectivity';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PushChannel } from './push';
import type { StorageService } from './storage';

/** Everything outside the JavaScript runtime. An entry point passes these to `<App>`. */
export interface Services {
  config: AppConfig;
  connectivity: ConnectivityService;
  links: LinkService;
  location: LocationService;
  map: MapService;
  push: PushChannel;
  relay: RelayClient;
  storage: StorageService;
}
