import { App } from '@centilitre/mobile/src/App';
import { createNativeServices } from '@centilitre/mobile/src/services/nativeServices';
import { registerRootComponent } from 'expo';

import { createFakePush } from '../fakePush';
import { PushForwarding } from '../preview/pushForwarding';

// The fake has no system prompt, and would forget its answer at each reload.
const push = createFakePush({ state: 'granted', promptAnswer: 'granted' });
const services = { ...createNativeServices(), push };

registerRootComponent(() => (
  <PushForwarding relayUrl={services.config.relayUrl} push={push}>
    <App services={services} />
  </PushForwarding>
));
