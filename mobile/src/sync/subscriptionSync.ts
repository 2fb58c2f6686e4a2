import { DAY_MS, type SubscriptionRequest } from '@centilitre/domain';

import { toRequestFailure } from '../api/relayError';
import { i18n, pickLocale } from '../i18n/i18n';
import type { Runtime } from '../runtime/runtime';
import { getFavorites } from '../store/favoritesStore';
import { ensureInstallId, installStore, isInstallRetired } from '../store/installStore';
import { preferencesStore } from '../store/preferencesStore';
import { refreshPushPermission } from '../store/pushPermissionStore';
import { subscriptionStatusStore, subscriptionStore } from '../store/subscriptionStore';
import { listAlertRules } from '../utils/alertRules';
import { createSerialTask } from '../utils/serialTask';
import { isLateUploadPossible, recordUpload } from './lateUploads';
import { ensurePushToken } from './pushToken';

/** Far below the relay's 365-day expiry, to also restore a subscription that it has dropped. */
const RENEWAL_INTERVAL_MS = 7 * DAY_MS;

type AlertSettings = Pick<SubscriptionRequest, 'locale' | 'rules'>;

/** Returns null when the relay must hold nothing. */
async function readAlertSettings(runtime: Runtime): Promise<AlertSettings | null> {
  const permission = await refreshPushPermission(runtime);
  const { alertsEnabled } = runtime.get(preferencesStore).getState();
  const rules = listAlertRules(getFavorites(runtime));
  if (permission !== 'granted' || !alertsEnabled || rules.length === 0) return null;
  return { locale: pickLocale([{ languageCode: i18n.language }]), rules };
}

async function removeSubscription(runtime: Runtime): Promise<void> {
  const store = runtime.get(subscriptionStore);
  const { installId } = runtime.get(installStore).getState();
  if (!store.getState().mayExist || installId === null) return;

  runtime.get(subscriptionStatusStore).setState({ isPending: true });
  store.setState({ confirmedUpload: null });
  const needsRepeat = isLateUploadPossible(runtime);
  await runtime.services.relay.deleteSubscription(installId);
  store.setState({ mayExist: needsRepeat });
}

async function uploadSubscription(runtime: Runtime, alertSettings: AlertSettings): Promise<void> {
  const store = runtime.get(subscriptionStore);
  const statusStore = runtime.get(subscriptionStatusStore);
  const { confirmedUpload } = store.getState();
  const settings = JSON.stringify(alertSettings);
  statusStore.setState({ isPending: settings !== confirmedUpload?.settings });

  const token = await ensurePushToken(runtime);
  const installId = await ensureInstallId(runtime);
  const recipient = JSON.stringify({ installId, ...token });

  if (confirmedUpload?.settings === settings && confirmedUpload.recipient === recipient) {
    // The absolute value covers a phone clock that was set back.
    const ageMs = Math.abs(Date.now() - confirmedUpload.uploadedAt);
    if (ageMs < RENEWAL_INTERVAL_MS && !confirmedUpload.needsRepeat) return;
  } else {
    statusStore.setState({ isPending: true });
    store.setState({ mayExist: true, confirmedUpload: null });
    await store.save();
  }
  // The token can take seconds to arrive. If the settings changed meanwhile, the next run is queued.
  if (JSON.stringify(await readAlertSettings(runtime)) !== settings) return;

  const needsRepeat = isLateUploadPossible(runtime);
  const request = { installId, ...token, ...alertSettings };
  await recordUpload(runtime, () => runtime.services.relay.uploadSubscription(request));
  store.setState({ confirmedUpload: { recipient, settings, uploadedAt: Date.now(), needsRepeat } });
}

function createSubscriptionTask(runtime: Runtime): () => Promise<void> {
  const statusStore = runtime.get(subscriptionStatusStore);
  return createSerialTask(async () => {
    if (isInstallRetired(runtime)) return;
    try {
      const alertSettings = await readAlertSettings(runtime);
      if (alertSettings) await uploadSubscription(runtime, alertSettings);
      else await removeSubscription(runtime);
      statusStore.setState({ isPending: false, failure: null, failureCount: 0 });
    } catch (error) {
      const failureCount = statusStore.getState().failureCount + 1;
      statusStore.setState({ failure: toRequestFailure(error), failureCount });
    }
  });
}

/** Brings the relay in line with the phone. Never rejects: a failure goes to the status store. */
export function syncSubscription(runtime: Runtime): Promise<void> {
  return runtime.get(createSubscriptionTask)();
}
