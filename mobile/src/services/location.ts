import type { Coordinates } from '@centilitre/domain';

import type { PermissionState } from './permission';

export interface LocationService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** False when location is switched off for the whole phone. */
  isEnabled: () => Promise<boolean>;
  /** A position that the system already holds, if it is recent. */
  getRecentPosition: () => Promise<Coordinates | null>;
  /** Has no timeout, and may never settle. */
  getCurrentPosition: () => Promise<Coordinates>;
}
