import { MINUTE_MS } from '@/lib/time/durations';

import type { PendingSearch, SearchQuery, SearchResult } from './search-types';

/** After this pause, a question starts a new conversation and refines nothing. */
export const CONVERSATION_TIMEOUT_MS = 30 * MINUTE_MS;

const COLLAPSED_RESULT_COUNT = 3;

export type ChatItem = { key: string; searchId: string } & (
  | { type: 'question'; text: string; conversationStartedAt?: string }
  | { type: 'answer'; search: SearchQuery }
  | { type: 'pendingAnswer'; pendingSearch: PendingSearch }
  | { type: 'result'; result: SearchResult }
  | { type: 'moreResults'; hiddenCount: number }
);

function listSearchItems(
  search: SearchQuery,
  previous: SearchQuery | undefined,
  isExpanded: boolean,
) {
  const { id: searchId, text, createdAt, results } = search;
  const continuesConversation =
    previous && Date.parse(createdAt) - Date.parse(previous.createdAt) < CONVERSATION_TIMEOUT_MS;
  const conversationStartedAt = continuesConversation ? undefined : createdAt;
  const shownResults = isExpanded ? results : results.slice(0, COLLAPSED_RESULT_COUNT);
  const hiddenCount = results.length - shownResults.length;

  const items: ChatItem[] = [
    { type: 'question', key: searchId, searchId, text, conversationStartedAt },
    { type: 'answer', key: `${searchId}:answer`, searchId, search },
  ];
  for (const result of shownResults) {
    items.push({ type: 'result', key: `${searchId}:${result.eventId}`, searchId, result });
  }
  if (hiddenCount > 0)
    items.push({ type: 'moreResults', key: `${searchId}:more`, searchId, hiddenCount });
  return items;
}

/** Flattens `searches`, oldest first, into the rows of the chat. */
export function listChatItems(
  searches: SearchQuery[],
  pendingSearch: PendingSearch | undefined,
  expandedSearchIds: string[],
): ChatItem[] {
  const items = searches.flatMap((search, index) =>
    listSearchItems(search, searches[index - 1], expandedSearchIds.includes(search.id)),
  );
  if (pendingSearch) {
    const { id: searchId, text } = pendingSearch.request;
    items.push(
      { type: 'question', key: searchId, searchId, text },
      { type: 'pendingAnswer', key: `${searchId}:pending`, searchId, pendingSearch },
    );
  }
  return items;
}
