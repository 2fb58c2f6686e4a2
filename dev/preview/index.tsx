import '@expo/metro-runtime';

import { createRelayClient } from '@centilitre/mobile/src/api/relayClient';
import { App } from '@centilitre/mobile/src/App';
import { readAppConfig } from '@centilitre/mobile/src/config/appConfig';
import { expoConnectivity } from '@centilitre/mobile/src/services/adapters/expoConnectivity';
import { registerRootComponent } from 'expo';

import { createFakeLinks } from '../fakeLinks';
import { createFakeLocation } from '../fakeLocation';
import { createFakePush } from '../fakePush';
import { browserMap } from './browserMap';
import { createBrowserStorage } from './browserStorage';
import { emulatePhone } from './phoneEmulation';
import { loadPreviewSettings, savePreviewSettings } from './previewSettings';
import { PushForwarding } from './pushForwarding';

const settings = loadPreviewSettings();
const { promptAnswer, gps, lat, lon } = settings;
const buildConfig = readAppConfig();
const config = {
  ...buildConfig,
  relayUrl: settings.relayUrl ?? buildConfig.relayUrl,
  mapboxToken: settings.mapboxToken ?? buildConfig.mapboxToken,
};

const services = {
  config,
  connectivity: expoConnectivity,
  links: createFakeLinks(),
  location: createFakeLocation(
    { state: settings.locationPermission, promptAnswer },
    gps === 'noFix' ? null : { lat, lon },
  ),
  map: browserMap,
  push: createFakePush({ state: settings.pushPermission, promptAnswer }),
  relay: createRelayClient(config.relayUrl),
  storage: createBrowserStorage(),
};
services.location.isSwitchedOn = gps !== 'off';

// A phone remembers permissions across launches.
addEventListener('pagehide', () =>
  savePreviewSettings({
    ...settings,
    locationPermission: services.location.permission.state,
    pushPermission: services.push.permission.state,
  }),
);

// End-to-end tests and the browser console control the fakes through this global.
Object.assign(globalThis, { previewServices: services });

emulatePhone(settings.fontScale);
registerRootComponent(() => (
  <PushForwarding relayUrl={config.relayUrl} push={services.push}>
    <App services={services} />
  </PushForwarding>
));
