import { installIdSchema } from '@centilitre/domain';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';

import { definePersistedStore, defineStore, defineStoredList } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';

/**
 * What exists about this install outside the phone. It is the one store that outlives "Delete my
 * data", and being one document, it moves an id to the deletion queue in a single write.
 */
export const installStore = definePersistedStore(
  'install',
  z.object({
    installId: installIdSchema.nullable().catch(null),
    /** Former ids whose deletion the relay has not confirmed yet. */
    deletionQueue: defineStoredList(installIdSchema),
    /** The start times of recent uploads that the relay has not confirmed, oldest first. */
    unconfirmedUploadTimes: defineStoredList(z.number()),
    /** The state of the push token with Apple or Google. */
    pushRegistration: z.enum(['none', 'active', 'revoking']).catch('none'),
  }),
);

const retirementStore = defineStore({ isRetired: false });

/** True from the start of "Delete my data" until this runtime is replaced. */
export function isInstallRetired(runtime: Runtime): boolean {
  return runtime.isClosed() || runtime.get(retirementStore).getState().isRetired;
}

/**
 * Returns the random id by which the relay knows this install, creating it on first use. It is
 * stored before it is returned: data sent under a lost id could never be deleted.
 */
export async function ensureInstallId(runtime: Runtime): Promise<string> {
  if (isInstallRetired(runtime)) throw new Error('the installId is being deleted');
  const store = runtime.get(installStore);
  const installId = store.getState().installId ?? randomUUID();
  if (installId !== store.getState().installId) store.setState({ installId });
  await store.save();
  return installId;
}

/** Queues the id and the push token for deletion. Rejects and changes nothing if not stored. */
export async function retireInstall(runtime: Runtime): Promise<void> {
  const store = runtime.get(installStore);
  const previousState = store.getState();
  const { installId, deletionQueue, pushRegistration } = previousState;

  runtime.get(retirementStore).setState({ isRetired: true });
  store.setState({
    installId: null,
    deletionQueue: installId === null ? deletionQueue : [...deletionQueue, installId],
    pushRegistration: pushRegistration === 'none' ? 'none' : 'revoking',
  });
  try {
    await store.save();
  } catch (error) {
    store.setState(previousState);
    runtime.get(retirementStore).setState({ isRetired: false });
    throw error;
  }
}
