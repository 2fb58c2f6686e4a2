import type { DayHours, TimeRange } from '@centilitre/domain';

import type { Attributes, DayElement } from './parseFeed';

const DAY_NUMBERS = [1, 2, 3, 4, 5, 6, 7];
const TIME_PATTERN = /^(([01]\d|2[0-3])\.[0-5]\d|24\.00)$/;

function parseTimeRange({ ouverture = '', fermeture = '' }: Attributes): TimeRange | null {
  if (ouverture === fermeture || !TIME_PATTERN.test(ouverture) || !TIME_PATTERN.test(fermeture)) {
    return null;
  }
  const closesAtMidnight = fermeture === '23.59' || fermeture === '00.00';
  return {
    open: ouverture.replace('.', ':'),
    close: closesAtMidnight ? '24:00' : fermeture.replace('.', ':'),
  };
}

function parseDayHours(day: number, element: DayElement | undefined): DayHours {
  if (element?.attributes.ferme === '1') return { day, closed: true, ranges: [] };

  const ranges: TimeRange[] = [];
  for (const attributes of element?.ranges ?? []) {
    const range = parseTimeRange(attributes);
    if (range && !ranges.some(({ open, close }) => open === range.open && close === range.close)) {
      ranges.push(range);
    }
  }
  ranges.sort((first, second) => (first.open + first.close < second.open + second.close ? -1 : 1));
  return { day, closed: false, ranges };
}

/** Returns no days when the week is unknown. Stations that trade do mark all seven as closed. */
export function parseWeeklyHours(elements: DayElement[]): DayHours[] {
  const week = DAY_NUMBERS.map((day) =>
    parseDayHours(
      day,
      elements.find((element) => Number(element.attributes.id) === day),
    ),
  );
  const isUnknown =
    week.every((day) => day.closed) || week.every((day) => !day.closed && day.ranges.length === 0);
  return isUnknown ? [] : week;
}
