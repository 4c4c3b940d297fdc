// Each text is sent as a question, so the server's interpreter tests cover these wordings.
import { DAY_MS, HOUR_MS } from '@/lib/time/durations';

import type { SearchQuery } from './search-types';

export function listSuggestedQuestions(cameraName: string | undefined): string[] {
  return [
    'What happened last night?',
    'Find white cars this week',
    'Anyone loitering after hours?',
    cameraName ? `Activity at ${cameraName} yesterday` : 'Vehicles arriving yesterday',
  ];
}

/** Suggests follow-ups: narrower ones if `search` found several clips, and wider ones always. */
export function listRefinements({ criteria, from, to, results }: SearchQuery): string[] {
  const { colors, cameras } = criteria.included;
  const rangeMs = Date.parse(to) - Date.parse(from);
  const cameraNames = [...new Set(results.map(({ cameraName }) => cameraName))];
  const refinements: string[] = [];

  if (results.length > 1) {
    if (criteria.afterHours === null) refinements.push('Only after hours');
    if (cameraNames.length > 1)
      refinements.push(...cameraNames.slice(0, 2).map((name) => `At ${name}`));
    if (rangeMs > 8 * DAY_MS) refinements.push('Last 7 days');
  }
  if (rangeMs > 0 && rangeMs <= DAY_MS + HOUR_MS) refinements.push('A day earlier');
  if (rangeMs < 29 * DAY_MS) refinements.push('Last 30 days');
  if (colors.length > 0) refinements.push('Any color');
  if (cameras.length > 0) refinements.push('All cameras');
  if (criteria.to !== null || criteria.afterHours !== null) refinements.push('Any time');
  return refinements;
}
