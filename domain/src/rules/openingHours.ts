import type { DayHours, StationDetails, TimeRange } from '../model';
import type { ParisTime } from '../time/parisTime';

export type OpeningState = 'open' | 'closed' | 'unknown';

type Schedule = Pick<StationDetails, 'is24h' | 'hours'>;

export interface OpeningChange {
  /** 0 for today, 1 for tomorrow. */
  dayOffset: number;
  /** `HH:MM` */
  time: string;
}

const DAYS_PER_WEEK = 7;

function getDayHours(hours: DayHours[], dayOfWeek: number): DayHours | undefined {
  return hours[(dayOfWeek + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK];
}

function isOvernight(range: TimeRange): boolean {
  return range.close < range.open;
}

/** Evaluates the weekly hours only; `isClosureActive` covers declared closures. */
export function getOpeningState(
  { is24h, hours }: Schedule,
  { dayOfWeek, time }: Pick<ParisTime, 'dayOfWeek' | 'time'>,
): OpeningState {
  if (is24h) return 'open';
  const today = getDayHours(hours, dayOfWeek);
  const yesterday = getDayHours(hours, dayOfWeek - 1);
  if (!today || !yesterday) return 'unknown';

  const isOpen =
    today.ranges.some(
      (range) => time >= range.open && (time < range.close || isOvernight(range)),
    ) || yesterday.ranges.some((range) => isOvernight(range) && time < range.close);
  if (isOpen) return 'open';
  return today.closed || today.ranges.length > 0 ? 'closed' : 'unknown';
}

/** Lists, in order, the times of `dayOfWeek` at which the opening state can change. */
function listBoundaryTimes(hours: DayHours[], dayOfWeek: number): string[] {
  const ranges = [dayOfWeek - 1, dayOfWeek].flatMap((day) => getDayHours(hours, day)?.ranges ?? []);
  const times = ranges.flatMap((range) => [range.open, range.close]);
  return ['00:00', ...times.filter((time) => time !== '24:00')].sort();
}

/**
 * Returns when an open station closes or a closed one opens. Returns null when that never happens,
 * or when unknown hours make it uncertain.
 */
export function findNextOpeningChange(schedule: Schedule, now: ParisTime): OpeningChange | null {
  const currentState = getOpeningState(schedule, now);
  if (schedule.is24h || currentState === 'unknown') return null;

  for (let dayOffset = 0; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
    const dayOfWeek = now.dayOfWeek + dayOffset;
    for (const time of listBoundaryTimes(schedule.hours, dayOfWeek)) {
      if (dayOffset === 0 && time <= now.time) continue;
      const state = getOpeningState(schedule, { dayOfWeek, time });
      if (state === currentState) continue;
      return currentState === 'closed' && state === 'unknown' ? null : { dayOffset, time };
    }
  }
  return null;
}
