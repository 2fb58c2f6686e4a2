import { defineStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { installStore, isInstallRetired } from '../store/installStore';
import { createSerialTask } from '../utils/serialTask';
import { isLateUploadPossible } from './lateUploads';

/** Counts consecutive failed runs. */
export const deletionFailureStore = defineStore({ failureCount: 0 });

async function deleteQueuedInstalls(runtime: Runtime): Promise<void> {
  const store = runtime.get(installStore);
  const { deletionQueue } = store.getState();
  // An upload that is still in flight would recreate what the DELETE removes.
  await runtime.previousRequestsSettled;
  const needsRepeat = isLateUploadPossible(runtime);
  for (const installId of deletionQueue) {
    await runtime.services.relay.deleteSubscription(installId);
    if (needsRepeat) continue;
    store.setState((state) => ({
      deletionQueue: state.deletionQueue.filter((queuedId) => queuedId !== installId),
    }));
  }
}

async function revokePushToken(runtime: Runtime): Promise<void> {
  const store = runtime.get(installStore);
  if (store.getState().pushRegistration !== 'revoking') return;
  await runtime.services.push.unregister();
  store.setState({ pushRegistration: 'none' });
}

function createDeletionTask(runtime: Runtime): () => Promise<void> {
  return createSerialTask(async () => {
    if (isInstallRetired(runtime)) return;
    const results = await Promise.allSettled([
      deleteQueuedInstalls(runtime),
      revokePushToken(runtime),
    ]);
    const hasFailed = results.some((result) => result.status === 'rejected');
    runtime
      .get(deletionFailureStore)
      .setState((state) => ({ failureCount: hasFailed ? state.failureCount + 1 : 0 }));
  });
}

/** Completes "Delete my data" outside the phone. Never rejects: what fails stays queued. */
export function processDeletionQueue(runtime: Runtime): Promise<void> {
  return runtime.get(createDeletionTask)();
}
