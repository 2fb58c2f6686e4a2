import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@centilitre/domain';
import { HttpError } from '@centilitre/relay/http/errors';

export const FAULT_MODES = ['none', 'slow', 'refuse'] as const;
type FaultMode = (typeof FAULT_MODES)[number];

const SLOW_RESPONSE_DELAY_MS = 5 * SECOND_MS;

export interface FaultInjector {
  setFaultMode: (mode: FaultMode) => void;
  /** Waits in `slow` mode, and throws a 503 in `refuse` mode. */
  injectFault: () => Promise<void>;
}

export function createFaultInjector(target: 'relay' | 'feed'): FaultInjector {
  let faultMode: FaultMode = 'none';
  return {
    setFaultMode(mode) {
      faultMode = mode;
    },
    async injectFault() {
      if (faultMode === 'slow') await sleep(SLOW_RESPONSE_DELAY_MS);
      if (faultMode === 'refuse') {
        throw new HttpError(503, 'simulated_outage', `the ${target} fault mode is refuse`);
      }
    },
  };
}
