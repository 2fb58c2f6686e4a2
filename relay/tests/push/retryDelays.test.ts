import { expect, test } from 'vitest';

import { computeRetryDelayMs } from '../../src/push/retryDelays';

test.for([
  [10_000, 0, 10_000],
  [10_000, 3, 80_000],
  [10_000, 2000, 900_000],
  [3_600_000, 0, 3_600_000],
])(
  'a minimum of %i ms after %i attempts gives %i ms plus at most a fifth',
  ([minDelayMs, previousAttemptCount, expectedDelayMs]) => {
    const delayMs = computeRetryDelayMs(minDelayMs, previousAttemptCount);

    expect(delayMs).toBeGreaterThanOrEqual(expectedDelayMs);
    expect(delayMs).toBeLessThanOrEqual(expectedDelayMs * 1.2);
  },
);
