import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApi } from '@/hooks/useApi';
import { useNow } from '@/hooks/useNow';
import { summarizeResults } from '@/lib/search/answer-text';
import { CONVERSATION_TIMEOUT_MS } from '@/lib/search/chat-items';
import { runSearch } from '@/lib/search/run-search';
import { serializeDateRange } from '@/lib/search/search-range';
import type { PendingSearch, SearchInterpretation, SearchRequest } from '@/lib/search/search-types';
import type { DateRange } from '@/lib/time/calendar-dates';
import { MINUTE_MS } from '@/lib/time/durations';

import { useSearchHistory } from './useSearchHistory';

export type SearchChat = ReturnType<typeof useSearchChat>;

export function useSearchChat() {
  const api = useApi();
  const site = useCurrentSite();
  const history = useSearchHistory();
  const now = useNow(MINUTE_MS);
  const [interpretation, setInterpretation] = useState<SearchInterpretation>();
  const [closedSearchId, setClosedSearchId] = useState<string>();

  const mutation = useMutation({
    mutationFn: (request: SearchRequest) => runSearch(api, site.id, request, setInterpretation),
    onSuccess: history.addSearch,
    meta: { isErrorHandled: true },
  });
  useAnnouncement(mutation.data && summarizeResults(mutation.data.results));

  const latestSearch = history.query.data?.at(-1);
  const isConversationOpen =
    latestSearch !== undefined &&
    latestSearch.id !== closedSearchId &&
    now - Date.parse(latestSearch.createdAt) < CONVERSATION_TIMEOUT_MS;
  const refinableSearch = isConversationOpen ? latestSearch : undefined;

  const request = mutation.variables;
  const pendingSearch: PendingSearch | undefined =
    request && !mutation.isSuccess && request.id !== latestSearch?.id
      ? { request, interpretation, error: mutation.error }
      : undefined;

  function askQuestion(text: string, dates?: DateRange | null) {
    const range = dates && serializeDateRange(dates, site.timeZone);
    setInterpretation(undefined);
    mutation.mutate({ id: randomUUID(), text, previousId: refinableSearch?.id, ...range });
  }

  return {
    history,
    pendingSearch,
    /** The search that the next question can refine. */
    refinableSearch,
    isSearching: mutation.isPending,
    askQuestion,
    retryQuestion: () => request && mutation.mutate(request),
    closeConversation: () => setClosedSearchId(latestSearch?.id),
  };
}
