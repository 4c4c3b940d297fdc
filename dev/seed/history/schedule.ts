// When each scene happened at the demo dealership, which is open 8:00 to 18:00, Monday to Saturday.
import { addCalendarDays, formatCalendarDate } from '../../../lib/time/calendar-dates';
import { HOUR_MS, MINUTE_MS } from '../../../lib/time/durations';
import { getSiteDate, parseSiteDateTime } from '../../../lib/time/site-time';

import {
  DOCK_WORKER,
  FALSE_ALARM,
  LOITERER,
  RED_CAR,
  TWO_INTRUDERS,
  WHITE_CAR,
  type Scene,
} from './scenes';

export interface Occurrence {
  scene: Scene;
  clipStartedAt: number;
}

/** The mean number of occurrences in an hour, by hour of the day. */
type HourlyRates = Record<number, number>;

const BUSINESS_DAY_RATES: [Scene, HourlyRates][] = [
  [
    WHITE_CAR,
    { 7: 0.7, 8: 2.4, 9: 1.6, 10: 1, 11: 1.2, 12: 1.8, 13: 1.3, 14: 0.8, 15: 1, 16: 1.5, 17: 1.2 },
  ],
  [
    RED_CAR,
    { 8: 0.6, 9: 0.6, 10: 0.8, 11: 0.9, 12: 1.2, 13: 0.8, 14: 0.6, 15: 0.7, 16: 1.2, 17: 1.3 },
  ],
  [
    DOCK_WORKER,
    { 8: 1.2, 9: 1.8, 10: 1.4, 11: 0.7, 12: 0.3, 13: 0.8, 14: 1.4, 15: 1.1, 16: 0.7, 17: 0.5 },
  ],
];

const EVERY_DAY_RATES: [Scene, HourlyRates][] = [
  [WHITE_CAR, { 10: 0.3, 11: 0.5, 12: 0.5, 13: 0.6, 14: 0.5, 15: 0.4 }],
  [FALSE_ALARM, { 8: 0.6, 9: 0.4, 13: 0.5, 14: 0.8, 15: 0.9, 16: 0.8 }],
  [TWO_INTRUDERS, { 0: 0.1, 1: 0.1, 2: 0.1, 19: 0.15, 20: 0.2, 21: 0.25, 22: 0.25, 23: 0.2 }],
  [LOITERER, { 0: 0.1, 1: 0.12, 2: 0.12, 3: 0.08, 4: 0.04, 22: 0.1, 23: 0.14 }],
];

const TRIALS_PER_HOUR = 6;

/** Lists random occurrences from `dayCount` days ago until `now`, oldest first. */
export function generateOccurrences(dayCount: number, timeZone: string, now: number): Occurrence[] {
  const today = getSiteDate(now, timeZone);
  // These two are fixed, so that the suggested questions about last night have an answer.
  const lastNight = addCalendarDays(getSiteDate(now - 6 * HOUR_MS, timeZone), -1);
  const occurrences = [
    { scene: TWO_INTRUDERS, clipStartedAt: parseSiteDateTime(lastNight, '21:48', timeZone) },
    { scene: LOITERER, clipStartedAt: parseSiteDateTime(lastNight, '23:38', timeZone) },
  ];

  for (let age = dayCount; age >= 0; age -= 1) {
    const date = addCalendarDays(today, -age);
    const isClosed = formatCalendarDate(date, 'EEEE') === 'Sunday';
    for (const [scene, rates] of [...EVERY_DAY_RATES, ...(isClosed ? [] : BUSINESS_DAY_RATES)]) {
      for (const [hour, rate] of Object.entries(rates)) {
        const times = sampleTimes(parseSiteDateTime(date, `${hour}:00`, timeZone), rate);
        occurrences.push(...times.map((clipStartedAt) => ({ scene, clipStartedAt })));
      }
    }
  }
  return occurrences
    .filter(({ clipStartedAt }) => clipStartedAt < now - 5 * MINUTE_MS)
    .sort((first, second) => first.clipStartedAt - second.clipStartedAt);
}

/** Each time is in its own part of the hour, so two clips of one scene never overlap. */
function sampleTimes(hourStart: number, rate: number): number[] {
  return Array.from({ length: TRIALS_PER_HOUR }, (_, index) => index + 0.6 * Math.random())
    .filter(() => Math.random() < rate / TRIALS_PER_HOUR)
    .map((position) => Math.round(hourStart + (position * HOUR_MS) / TRIALS_PER_HOUR));
}
