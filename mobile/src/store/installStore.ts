import { installIdSchema } from '@centilitre/domain';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { definePersistedStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';

export const installStore = definePersistedStore(
  'install',
  z.object({ installId: installIdSchema.nullable().catch(null) }),
);

/**
 * Returns the random id by which the relay knows this install, creating it on first use. It is
 * stored before it is returned: data sent under a lost id could never be deleted.
 */
export async function ensureInstallId(runtime: Runtime): Promise<string> {
  const store = runtime.get(installStore);
  const installId = store.getState().installId ?? randomUUID();
  if (installId !== store.getState().installId) store.setState({ installId });
  await store.save();
  return installId;
}
