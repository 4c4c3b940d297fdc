import type { Schemas } from '@/lib/api/types';

export type SearchRequest = Schemas['SearchRequest'] & { id: string };
export type SearchInterpretation = Schemas['SearchInterpretation'];
export type SearchResult = Schemas['SearchResult'];
export type SearchQuery = Schemas['SearchQuery'];

/** A question that has no results yet, because it is running or has failed. */
export interface PendingSearch {
  request: SearchRequest;
  interpretation: SearchInterpretation | undefined;
  error: Error | null;
}

export const MAX_QUESTION_LENGTH = 500;
export const MAX_RESULT_COUNT = 50;
