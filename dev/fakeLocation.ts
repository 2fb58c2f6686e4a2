import type { Coordinates } from '@centilitre/domain';
import type { LocationService } from '@centilitre/mobile/src/services/location';

import { answerPrompt, type FakePermission } from './fakePermission';

export interface FakeLocation extends LocationService {
  permission: FakePermission;
  isSwitchedOn: boolean;
  /** With null, a position request never settles, as indoors without a fix. */
  position: Coordinates | null;
}

export function createFakeLocation(
  permission: FakePermission,
  position: Coordinates | null,
): FakeLocation {
  const fake: FakeLocation = {
    permission,
    position,
    isSwitchedOn: true,
    getPermission: async () => permission.state,
    requestPermission: async () => answerPrompt(permission),
    isEnabled: async () => fake.isSwitchedOn,
    getRecentPosition: async () => null,
    getCurrentPosition: () =>
      new Promise((resolve) => {
        if (fake.position) resolve({ ...fake.position });
      }),
  };
  return fake;
}
