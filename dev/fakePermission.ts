import type { PermissionState } from '@centilitre/mobile/src/services/permission';

export interface FakePermission {
  state: PermissionState;
  /** What the user chooses when the system prompt appears. */
  promptAnswer: PermissionState;
}

export function answerPrompt(permission: FakePermission): PermissionState {
  if (permission.state === 'askable') permission.state = permission.promptAnswer;
  return permission.state;
}
