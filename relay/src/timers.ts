import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves with true after `delayMs`, or with false as soon as `signal` is aborted. */
export function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<boolean> {
  return sleep(delayMs, true, { signal }).catch(() => false);
}

/** Settles like `promise`, or resolves with `fallback` if that takes longer than `timeoutMs`. */
export function raceTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  fallback: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs, fallback);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
