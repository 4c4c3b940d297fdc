import type { Schemas } from '@/lib/api/types';
import { formatCount } from '@/lib/format-count';
import { RETENTION_DAYS } from '@/lib/video/time-range';

import { MAX_RESULT_COUNT, type SearchInterpretation, type SearchResult } from './search-types';

const RANGE_LIMIT_NOTES: Record<Schemas['SearchRangeLimit'], string> = {
  partly_expired: `Video is kept for ${RETENTION_DAYS} days, so the search starts there.`,
  expired: `Video is kept for ${RETENTION_DAYS} days, so there is none left from that time.`,
  empty: 'That time is outside the dates you chose, or hasn’t come yet.',
};

export const MATCH_CAVEATS: Record<
  Schemas['MatchQuality'],
  { label: string; note: string } | null
> = {
  exact: null,
  may_be_silver: {
    label: 'White or silver',
    note: 'Silver can look white on camera, so white vehicles are listed lower.',
  },
  color_unknown: {
    label: 'Color unknown',
    note: 'Night vision shows no color, so those clips are listed lower.',
  },
  rejected: {
    label: 'Filtered out',
    note: 'Clips that the AI filtered out are listed last.',
  },
};

/** Returns "3 clips, on 2 cameras". */
export function summarizeResults(results: SearchResult[]): string {
  if (results.length === 0) return 'No matching video in this range';
  const cameraNames = [...new Set(results.map(({ cameraName }) => cameraName))];
  const clips =
    results.length === MAX_RESULT_COUNT
      ? `The latest ${MAX_RESULT_COUNT} clips`
      : formatCount(results.length, 'clip');
  const cameras =
    cameraNames.length === 1 ? cameraNames[0] : formatCount(cameraNames.length, 'camera');
  return `${clips}, on ${cameras}`;
}

export function describeUnsupportedTerms(terms: string[]): string {
  return `Couldn’t search for ${terms.map((term) => `“${term}”`).join(' or ')}`;
}

/** Lists the reasons why `results` may lack, or rank lower, what was asked for. */
export function listAnswerNotes(
  { criteria, rangeLimit }: SearchInterpretation,
  results: SearchResult[],
): string[] {
  const notes = new Set<string>();
  if (rangeLimit) notes.add(RANGE_LIMIT_NOTES[rangeLimit]);
  if (criteria.included.objects.includes('animal')) {
    notes.add('Small animals are often missed, so there may have been more.');
  }
  for (const { quality } of results) {
    const caveat = MATCH_CAVEATS[quality];
    if (caveat) notes.add(caveat.note);
  }
  return [...notes];
}
