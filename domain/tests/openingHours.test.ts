import { describe, expect, test } from 'vitest';

import { buildWeeklyHours } from '../../dev/fixtures/stations';
import { findNextOpeningChange, getOpeningState } from '../src';

const buildSchedule = (...ranges) => ({ is24h: false, hours: buildWeeklyHours(...ranges) });
const buildTime = (time, dayOfWeek = 3) => ({ date: '', dayOfWeek, time });

function replaceSunday(schedule, closed) {
  return { ...schedule, hours: schedule.hours.with(6, { day: 7, closed, ranges: [] }) };
}

describe('getOpeningState', () => {
  test.each([
    ['07:59', 'closed'],
    ['08:00', 'open'],
    ['12:00', 'closed'],
    ['14:00', 'open'],
    ['19:00', 'closed'],
  ])('with two ranges, %s is %s', (time, expectedState) => {
    const schedule = buildSchedule('08:00-12:00', '14:00-19:00');
    expect(getOpeningState(schedule, buildTime(time))).toBe(expectedState);
  });

  test('an overnight range continues into a closed day', () => {
    const schedule = replaceSunday(buildSchedule('06:00-02:00'), true);
    expect(getOpeningState(schedule, buildTime('01:30', 7))).toBe('open');
  });

  test('an overnight range does not cover the start of its own day', () => {
    const schedule = replaceSunday(buildSchedule('06:00-02:00'), true);
    expect(getOpeningState(schedule, buildTime('01:30', 1))).toBe('closed');
  });

  test('a 24-hour pump overrides the shop hours', () => {
    const schedule = { ...buildSchedule('08:00-12:00'), is24h: true };
    expect(getOpeningState(schedule, buildTime('23:00'))).toBe('open');
  });

  test('a week without hours is unknown', () => {
    expect(getOpeningState({ is24h: false, hours: [] }, buildTime('23:00'))).toBe('unknown');
  });

  test('a day with no range that is not marked closed is unknown', () => {
    const schedule = replaceSunday(buildSchedule('08:00-12:00'), false);
    expect(getOpeningState(schedule, buildTime('10:00', 7))).toBe('unknown');
  });
});

describe('findNextOpeningChange', () => {
  test('an open station closes at the end of its range', () => {
    const change = findNextOpeningChange(buildSchedule('08:00-21:00'), buildTime('10:00'));
    expect(change).toEqual({ dayOffset: 0, time: '21:00' });
  });

  test('an overnight range closes on the next day', () => {
    const change = findNextOpeningChange(buildSchedule('06:00-02:00'), buildTime('23:00'));
    expect(change).toEqual({ dayOffset: 1, time: '02:00' });
  });

  test('the next opening skips a closed day', () => {
    const schedule = replaceSunday(buildSchedule('08:00-19:00'), true);
    const change = findNextOpeningChange(schedule, buildTime('20:00', 6));
    expect(change).toEqual({ dayOffset: 2, time: '08:00' });
  });

  test('the next opening is null when an unknown day comes first', () => {
    const schedule = replaceSunday(buildSchedule('08:00-19:00'), false);
    expect(findNextOpeningChange(schedule, buildTime('20:00', 6))).toBeNull();
  });

  test('a station open from midnight to midnight never changes', () => {
    expect(findNextOpeningChange(buildSchedule('00:00-24:00'), buildTime('10:00'))).toBeNull();
  });
});
