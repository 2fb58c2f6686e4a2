import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from './useStackOptions';

export function MainStack(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
