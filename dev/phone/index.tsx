import { App } from '@centilitre/mobile/src/App';
import { createNativeServices } from '@centilitre/mobile/src/services/nativeServices';
import { registerRootComponent } from 'expo';

import { createFakePush } from '../fakePush';

const services = { ...createNativeServices(), push: createFakePush() };

registerRootComponent(() => <App services={services} />);
