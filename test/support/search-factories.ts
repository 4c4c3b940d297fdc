import type { Schemas } from '@/lib/api/types';
import type { Insights } from '@/lib/insights/insights-types';
import type { SearchInterpretation, SearchQuery, SearchResult } from '@/lib/search/search-types';

import { buildSite } from './factories';

export const NO_TERMS = { objects: [], colors: [], behaviors: [], cameras: [] };

/** The meaning of "white cars". */
export function buildInterpretation(
  criteria: Partial<Schemas['SearchCriteria']> = {},
  overrides: Partial<SearchInterpretation> = {},
): SearchInterpretation {
  return {
    criteria: {
      included: { ...NO_TERMS, objects: ['car'], colors: ['white'] },
      excluded: NO_TERMS,
      from: null,
      to: null,
      afterHours: null,
      unsupportedTerms: [],
      ...criteria,
    },
    from: criteria.from ?? '2026-12-16T20:30:00.000Z',
    to: criteria.to ?? '2027-03-16T20:30:00.000Z',
    rangeLimit: null,
    ...overrides,
  };
}

export function buildSearchResult(overrides: Partial<SearchResult> = {}): SearchResult {
  return {
    eventId: 'event-1',
    clipKey: 'clip-1',
    at: '2025-03-16T00:41:00.000Z',
    confidence: 0.96,
    quality: 'exact',
    cameraId: 'camera-1',
    cameraName: 'Front Gate',
    clipExpired: false,
    thumbnailUrl: null,
    snapshotAt: null,
    ...overrides,
  };
}

export function buildSearchQuery(overrides: Partial<SearchQuery> = {}): SearchQuery {
  return {
    ...buildInterpretation(),
    id: 'search-1',
    siteId: buildSite().id,
    text: 'white cars',
    results: [buildSearchResult()],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** A week with 12 events, all on Monday, March 15, from 9 to 10 AM. */
export function buildInsights(overrides: Partial<Insights> = {}): Insights {
  const days = [10, 11, 12, 13, 14, 15, 16].map((day) => ({
    date: `2027-03-${day}`,
    from: `2027-03-${day}T05:00:00.000Z`,
    to: `2027-03-${day + 1}T05:00:00.000Z`,
    counts: { vehicle: day === 15 ? 8 : 0, person: day === 15 ? 4 : 0, loitering: 0, intrusion: 0 },
  }));
  return {
    from: '2027-03-10T05:00:00.000Z',
    to: '2027-03-17T05:00:00.000Z',
    eventCount: 12,
    previousEventCount: 10,
    isPreviousPeriodComplete: true,
    rejectedCount: 3,
    days,
    hourlyCounts: Array.from({ length: 7 }, (_, weekday) =>
      Array.from({ length: 24 }, (_count, hour) => (weekday === 1 && hour === 9 ? 12 : 0)),
    ),
    topCameras: [{ cameraId: 'camera-1', name: 'Front Gate', eventCount: 12 }],
    ...overrides,
  };
}
