import { defineStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';
import type { PermissionState } from '../services/permission';

const pushPermissionStore = defineStore<{ permission: PermissionState | null }>({
  permission: null,
});

/** Null until the system has answered. */
export function usePushPermission(): PermissionState | null {
  return useStoreState(pushPermissionStore, (state) => state.permission);
}

/** Reads the permission without ever showing the prompt. */
export async function refreshPushPermission(runtime: Runtime): Promise<PermissionState> {
  const permission = await runtime.services.push.getPermission();
  runtime.get(pushPermissionStore).setState({ permission });
  return permission;
}

/** Shows the prompt if the system allows. A failed request leaves only the system settings. */
export async function requestPushPermission(runtime: Runtime): Promise<PermissionState> {
  const permission = await runtime.services.push
    .requestPermission()
    .catch((): PermissionState => 'blocked');
  runtime.get(pushPermissionStore).setState({ permission });
  return permission;
}
