import '@expo/metro-runtime';

import { createRelayClient } from '@centilitre/mobile/src/api/relayClient';
import { App } from '@centilitre/mobile/src/App';
import { readAppConfig } from '@centilitre/mobile/src/config/appConfig';
import { expoConnectivity } from '@centilitre/mobile/src/services/adapters/expoConnectivity';
import { registerRootComponent } from 'expo';

import { createFakeLinks } from '../fakeLinks';
import { createFakeLocation } from '../fakeLocation';
import { createFakePush } from '../fakePush';
import { createBrowserStorage } from './browserStorage';
import { emulatePhone } from './phoneEmulation';
import { loadPreviewSettings, savePreviewSettings } from './previewSettings';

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
registerRootComponent(() => <App services={services} />);
