import { MINUTE_MS } from '@centilitre/domain';

import type { Runtime } from '../runtime/runtime';
import { installStore } from '../store/installStore';

/**
 * An upload that timed out, or whose process was killed, can still be applied after a later
 * request. This exceeds the sum of the app's timeout and the relay's socket and handler timeouts.
 */
export const LATE_UPLOAD_WINDOW_MS = 2 * MINUTE_MS;

function listLateUploadTimes(runtime: Runtime): number[] {
  const { unconfirmedUploadTimes } = runtime.get(installStore).getState();
  // The absolute value covers a phone clock that was set back.
  return unconfirmedUploadTimes.filter(
    (startedAt) => Math.abs(Date.now() - startedAt) < LATE_UPLOAD_WINDOW_MS,
  );
}

/** While true, an earlier upload may undo a request sent now, which must then be repeated. */
export function isLateUploadPossible(runtime: Runtime): boolean {
  return listLateUploadTimes(runtime).length > 0;
}

/** Runs `sendUpload`, which stays recorded as unconfirmed unless it resolves. */
export async function recordUpload(
  runtime: Runtime,
  sendUpload: () => Promise<void>,
): Promise<void> {
  const store = runtime.get(installStore);
  const startedAt = Date.now();
  store.setState({ unconfirmedUploadTimes: [...listLateUploadTimes(runtime), startedAt] });
  await store.save();
  await sendUpload();

  // Two uploads can share a start time, so only one entry is removed.
  const times = listLateUploadTimes(runtime);
  const confirmedIndex = times.indexOf(startedAt);
  store.setState({ unconfirmedUploadTimes: times.filter((_, index) => index !== confirmedIndex) });
}
