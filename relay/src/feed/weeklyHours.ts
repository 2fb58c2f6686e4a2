import type { DayHours, TimeRange } from '@centilitre/domain';

import { internJsonValue, memoizeByText } from '../memoize';
import type { DayElement } from './parseFeed';

const DAYS_PER_WEEK = 7;
const CLOSED_DAY_TEXT = 'closed';
const TIME_PATTERN = /^(([01]\d|2[0-3])\.[0-5]\d|24\.00)$/;

/** Writes a day as `closed`, or as its ranges: `08.00-12.00,14.00-19.00`. */
function formatDay({ attributes, ranges }: DayElement): string {
  if (attributes.ferme === '1') return CLOSED_DAY_TEXT;
  return ranges.map((range) => `${range.ouverture}-${range.fermeture}`).join(',');
}

function parseTimeRange(text: string): TimeRange[] {
  const [open = '', close = ''] = text.split('-');
  if (open === close || !TIME_PATTERN.test(open) || !TIME_PATTERN.test(close)) return [];
  const closesAtMidnight = close === '23.59' || close === '00.00';
  return [
    { open: open.replace('.', ':'), close: closesAtMidnight ? '24:00' : close.replace('.', ':') },
  ];
}

function parseDay(text: string, dayIndex: number): DayHours {
  const rangeTexts = [...new Set(text.split(','))].sort();
  return {
    day: dayIndex + 1,
    closed: text === CLOSED_DAY_TEXT,
    ranges: rangeTexts.flatMap(parseTimeRange),
  };
}

const parseWeek = memoizeByText((text): DayHours[] => {
  const week = text.split('|', DAYS_PER_WEEK).map(parseDay);
  const isUnknown =
    week.every((day) => day.closed) || week.every((day) => !day.closed && day.ranges.length === 0);
  return isUnknown ? [] : week.map(internJsonValue);
});

/** Returns no days when the week is unknown. Stations that trade do mark all seven as closed. */
export function parseWeeklyHours(elements: DayElement[]): DayHours[] {
  const dayTexts = new Array<string>(DAYS_PER_WEEK).fill('');
  for (const element of elements) {
    const day = Number(element.attributes.id);
    if (day >= 1 && day <= DAYS_PER_WEEK) dayTexts[day - 1] = formatDay(element);
  }
  return parseWeek(dayTexts.join('|'));
}
