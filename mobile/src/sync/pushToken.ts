import { defineStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import type { PushToken } from '../services/push';
import { installStore, isInstallRetired } from '../store/installStore';
import { processDeletionQueue } from './deletionQueue';

/** Not persisted, so that each launch asks the system again. */
const pushTokenStore = defineStore<{ token: PushToken | null }>({ token: null });

/** Registers with Apple or Google on first use. The caller checks the permission. */
export async function ensurePushToken(runtime: Runtime): Promise<PushToken> {
  const cachedToken = runtime.get(pushTokenStore).getState().token;
  if (cachedToken) return cachedToken;

  const install = runtime.get(installStore);
  // A revocation that ran later would invalidate the new token.
  if (install.getState().pushRegistration === 'revoking') await processDeletionQueue(runtime);
  if (isInstallRetired(runtime)) throw new Error('the push registration is being deleted');

  const token = await runtime.services.push.getToken();
  runtime.get(pushTokenStore).setState({ token });
  if (!isInstallRetired(runtime)) install.setState({ pushRegistration: 'active' });
  return token;
}

/** Calls `listener` when the system replaces the token in use. Returns a function that stops. */
export function watchTokenRotation(runtime: Runtime, listener: () => void): () => void {
  const store = runtime.get(pushTokenStore);
  return runtime.services.push.onTokenChange((pushToken) => {
    const { token } = store.getState();
    if (token === null || token.pushToken === pushToken) return;
    store.setState({ token: null });
    listener();
  });
}
