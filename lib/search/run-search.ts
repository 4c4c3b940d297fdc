import { readBody, type Api } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { SECOND_MS } from '@/lib/time/durations';

import type { SearchInterpretation, SearchQuery, SearchRequest } from './search-types';

const SEARCH_TIMEOUT_MS = 15 * SECOND_MS;

/** Calls `onInterpretation` as soon as the question is understood, which can be before it is answered. */
export async function runSearch(
  { client }: Api,
  siteId: string,
  request: SearchRequest,
  onInterpretation: (interpretation: SearchInterpretation) => void,
): Promise<SearchQuery> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SEARCH_TIMEOUT_MS);
  const options = { params: { path: { siteId } }, body: request, signal: controller.signal };

  async function fetchInterpretation() {
    const interpretation = await readBody(
      client.POST('/sites/{siteId}/search/interpretation', options),
    );
    onInterpretation(interpretation);
    return interpretation;
  }

  try {
    const [interpretation, results] = await Promise.all([
      fetchInterpretation(),
      readBody(client.POST('/sites/{siteId}/search', options)),
    ]);
    const createdAt = new Date().toISOString();
    return { id: request.id, siteId, text: request.text, ...interpretation, results, createdAt };
  } catch (error) {
    if (controller.signal.aborted)
      throw new ApiError('request_timeout', 'It took more than 15 seconds.');
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
