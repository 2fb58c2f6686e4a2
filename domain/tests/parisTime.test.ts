import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, getParisDayStart, parseParisTimestamp, toParisTime } from '../src';

const parisFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Paris',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('toParisTime agrees with the time-zone database', () => {
  const instants = fc.integer({ min: Date.UTC(2007, 0), max: Date.UTC(2037, 0) });
  fc.assert(
    fc.property(instants, (instant) => {
      const { date, time } = toParisTime(instant);
      expect(`${date} ${time}`).toBe(parisFormat.format(instant));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('Sunday is day 7', () => {
  expect(toParisTime(Date.parse('2026-10-11T21:00:00Z')).dayOfWeek).toBe(7);
});

test.each([
  ['2026-10-06 14:40:28', '2026-10-06T12:40:28Z'],
  ['2025-02-07T08:40:00', '2025-02-07T07:40:00Z'],
  ['2026-03-29 01:59:00', '2026-03-29T00:59:00Z'],
  ['2026-03-29 03:00:00', '2026-03-29T01:00:00Z'],
  ['2026-10-25 02:30:00', '2026-10-25T00:30:00Z'],
  ['2026-10-25 03:00:00', '2026-10-25T02:00:00Z'],
])('Paris time %s is %s', (text, expectedInstant) => {
  expect(parseParisTimestamp(text)).toBe(Date.parse(expectedInstant));
});

test.each(['', 'hier', '2026-13-01 00:00:00'])('the invalid timestamp "%s" is NaN', (text) => {
  expect(parseParisTimestamp(text)).toBeNaN();
});

test('the day on which summer time ends lasts 25 hours', () => {
  const durationMs = getParisDayStart(addDays('2026-10-25', 1)) - getParisDayStart('2026-10-25');
  expect(durationMs).toBe(25 * 3_600_000);
});
