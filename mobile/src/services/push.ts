import type { PushPayload, SubscriptionRequest } from '@centilitre/domain';

import type { PermissionState } from './permission';

export type PushToken = Pick<SubscriptionRequest, 'pushToken' | 'platform' | 'apnsEnvironment'>;

export interface PushMessage {
  payload: PushPayload;
  /** True when the user tapped the notification; false when it arrived in the foreground. */
  isTapped: boolean;
}

export interface PushChannel {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Does not check the permission. */
  getToken: () => Promise<PushToken>;
  /** Fires on rotation and after each `getToken`. Returns a function that removes the listener. */
  onTokenChange: (listener: (pushToken: string) => void) => () => void;
  /** Also delivers the tap that launched the app. Returns a function that removes the listener. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  /** Clears the delivered notifications, and invalidates the token with Apple or Google. */
  unregister: () => Promise<void>;
}
