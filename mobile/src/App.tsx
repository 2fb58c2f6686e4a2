import '../global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';

void SplashScreen.preventAutoHideAsync();

// Expo's default router root is relative to the entry point, and there are several entry points.
const routes = require.context('../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
