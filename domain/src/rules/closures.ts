import type { Closure, IsoDate } from '../model';
import { countDaysBetween } from '../time/parisTime';

const OPEN_ENDED_CLOSURE_DAY_LIMIT = 365;

export function isClosureActive(closure: Closure | null, today: IsoDate): boolean {
  return (
    closure !== null && closure.start <= today && (closure.end === null || today <= closure.end)
  );
}

/** A permanent closure, or a temporary one that has had no end date for over a year. */
export function isClosedIndefinitely(closure: Closure | null, today: IsoDate): boolean {
  if (closure === null || !isClosureActive(closure, today)) return false;
  if (closure.kind === 'permanent') return true;
  return (
    closure.end === null && countDaysBetween(closure.start, today) > OPEN_ENDED_CLOSURE_DAY_LIMIT
  );
}
