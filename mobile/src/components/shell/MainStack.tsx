import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePushMessages } from '../../hooks/usePushMessages';
import { useStackOptions } from './useStackOptions';

export function MainStack(): ReactElement {
  usePushMessages();
  return <Stack screenOptions={useStackOptions()} />;
}
