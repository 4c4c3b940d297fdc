import '@/lib/time/polyfills';

import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { listMonthWeeks } from '@/lib/time/calendar-dates';
import { formatAge, formatClockDuration } from '@/lib/time/durations';
import {
  formatSiteDateTime,
  formatSiteDay,
  formatSiteTime,
  formatSiteTimeWithZone,
  parseSiteDateTime,
} from '@/lib/time/site-time';
import { formatTimeOfDay } from '@/lib/time/time-of-day';
import { describeTimeZone, searchTimeZones } from '@/lib/time/time-zones';

const CHICAGO = 'America/Chicago';

describe('site time, with the Intl polyfills that the phone uses', () => {
  it('tells apart the two 1:30 AMs of the night that DST ends', () => {
    expect(formatSiteTimeWithZone('2026-11-01T06:30:00Z', CHICAGO)).toBe('1:30 AM CDT');
    expect(formatSiteTimeWithZone('2026-11-01T07:30:00Z', CHICAGO)).toBe('1:30 AM CST');
  });

  it('shows an event from before a DST change with its own offset', () => {
    expect(formatSiteDateTime('2027-03-13T03:00:00Z', CHICAGO, '2027-03-15T17:00:00Z')).toBe(
      'Fri, Mar 12, 9:00 PM CST',
    );
  });

  it('converts wall time in a half-hour zone', () => {
    expect(parseSiteDateTime('2027-01-09', '18:06', 'Australia/Adelaide')).toBe(
      Date.parse('2027-01-09T07:36:00Z'),
    );
  });

  it('converts 24:00 to the start of the next day', () => {
    expect(parseSiteDateTime('2027-03-14', '24:00', CHICAGO)).toBe(
      Date.parse('2027-03-15T05:00:00Z'),
    );
  });

  it.each([
    ['2027-03-16T05:00:00Z', 'Today'],
    ['2027-03-16T04:59:59Z', 'Yesterday'],
    ['2027-03-17T05:00:00Z', 'Tomorrow'],
    ['2027-01-01T05:59:59Z', 'Dec 31, 2026'],
  ])('names the site’s day of %s "%s"', (instant, expected) => {
    expect(formatSiteDay(instant, CHICAGO, '2027-03-16T20:00:00Z')).toBe(expected);
  });

  it('formats a time in every zone that the picker offers', () => {
    const unsupportedZones = rawTimeZones.filter(({ name }) => {
      try {
        return !formatSiteTimeWithZone(0, name).startsWith(formatSiteTime(0, name));
      } catch {
        return true;
      }
    });
    expect(unsupportedZones.map(({ name }) => name)).toEqual([]);
  });
});

describe('time zone search', () => {
  it.each([
    ['houston', CHICAGO],
    ['  Central ', CHICAGO],
    ['sao paulo', 'America/Sao_Paulo'],
    ['America/New_York', 'America/New_York'],
  ])('ranks first for "%s" the zone %s', (searchText, expected) => {
    expect(searchTimeZones(searchText, CHICAGO)[0]?.name).toBe(expected);
  });

  it('describes an alias by the zone that it belongs to', () => {
    expect(describeTimeZone('US/Central')).toBe('Central Time (Chicago)');
  });
});

it.each([
  ['00:00', '12:00 AM'],
  ['12:05', '12:05 PM'],
  ['18:30', '6:30 PM'],
  ['24:00', '12:00 AM'],
])('formats the time of day %s as %s', (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});

it.each([
  [24_900, '0:24'],
  [6_130_000, '1:42:10'],
  [-500, '0:00'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatClockDuration(durationMs)).toBe(expected);
});

it.each([
  [-5000, 'just now'],
  [60_000, '1 minute ago'],
  [7_300_000, '2 hours ago'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});

it('starts a month grid on the weekday of the first', () => {
  expect(listMonthWeeks('2027-01-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
  ]);
});
