/** `askable`: the system will show its prompt. `blocked`: only the system settings can grant it. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

/** Android reports `denied` before the first prompt too, so `canAskAgain` decides. */
export function toPermissionState(response: {
  status: string;
  canAskAgain: boolean;
}): PermissionState {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain ? 'askable' : 'blocked';
}
