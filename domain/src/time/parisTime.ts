import type { IsoDate } from '../model';
import { DAY_MS, HOUR_MS } from './durations';

// The EU daylight-saving rule is computed here because time-zone support in Hermes varies by device.

export interface ParisTime {
  date: IsoDate;
  /** 1 (Monday) to 7 (Sunday). */
  dayOfWeek: number;
  /** `HH:MM` */
  time: string;
}

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of a 31-day month. */
function getTransitionInstant(year: number, monthIndex: number): number {
  const lastDay = Date.UTC(year, monthIndex, 31, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY_MS;
}

export function getParisOffsetMs(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  const isSummerTime =
    instant >= getTransitionInstant(year, MARCH_INDEX) &&
    instant < getTransitionInstant(year, OCTOBER_INDEX);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

export function toParisTime(instant: number): ParisTime {
  const wallClock = new Date(instant + getParisOffsetMs(instant));
  const isoText = wallClock.toISOString();
  return {
    date: isoText.slice(0, 10),
    dayOfWeek: wallClock.getUTCDay() || 7,
    time: isoText.slice(11, 16),
  };
}

export function toParisDate(instant: number): IsoDate {
  return toParisTime(instant).date;
}

/**
 * Converts Paris wall-clock text (`YYYY-MM-DD HH:MM:SS`, with a space or a `T`) to an instant, or
 * NaN when it is invalid. The hour that October repeats resolves to its first occurrence.
 */
export function parseParisTimestamp(text: string): number {
  const wallClock = Date.parse(`${text.replace(' ', 'T')}Z`);
  return wallClock - getParisOffsetMs(wallClock - 2 * HOUR_MS);
}

export function getParisDayStart(date: IsoDate): number {
  return parseParisTimestamp(`${date}T00:00:00`);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}
