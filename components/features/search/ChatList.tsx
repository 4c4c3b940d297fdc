import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { SearchChat } from '@/hooks/search/useSearchChat';
import { formatCount } from '@/lib/format-count';
import { listChatItems, type ChatItem } from '@/lib/search/chat-items';
import type { SearchQuery } from '@/lib/search/search-types';

import { EarlierSearchesButton } from './EarlierSearchesButton';
import { PendingAnswer } from './PendingAnswer';
import { QuestionBubble } from './QuestionBubble';
import { ResultCard } from './ResultCard';
import { SearchAnswer } from './SearchAnswer';

export interface ChatListHandle {
  scrollToSearch: (searchId: string) => Promise<void>;
}

interface ChatListProps {
  chat: SearchChat;
  searches: SearchQuery[];
  ref: Ref<ChatListHandle>;
}

export function ChatList({ chat, searches, ref }: ChatListProps) {
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const [expandedSearchIds, setExpandedSearchIds] = useState<string[]>([]);
  const items = listChatItems(searches, chat.pendingSearch, expandedSearchIds);
  const latestSearchId = items.at(-1)?.searchId;
  const findQuestionIndex = (id: string | undefined) =>
    items.findIndex(({ searchId }) => searchId === id);
  const [initialScrollIndex] = useState(() => findQuestionIndex(latestSearchId));

  async function scrollToSearch(searchId: string | undefined) {
    const target = { index: findQuestionIndex(searchId), animated: true };
    await listRef.current?.scrollToIndex(target);
    // The first call stops short if the rows below the question were not measured yet.
    await listRef.current?.scrollToIndex(target);
  }
  useImperativeHandle(ref, () => ({ scrollToSearch }));

  // The newest question moves to the top when it is asked, and again when its answer has a height.
  const scrollToLatestSearch = useEffectEvent(() => void scrollToSearch(latestSearchId));
  useEffect(() => scrollToLatestSearch(), [latestSearchId, chat.isSearching]);

  function renderItem(item: ChatItem) {
    switch (item.type) {
      case 'question':
        return (
          <QuestionBubble text={item.text} conversationStartedAt={item.conversationStartedAt} />
        );
      case 'answer':
        return <SearchAnswer search={item.search} />;
      case 'pendingAnswer':
        return <PendingAnswer pendingSearch={item.pendingSearch} onRetry={chat.retryQuestion} />;
      case 'result':
        return <ResultCard result={item.result} />;
      case 'moreResults':
        return (
          <Button
            label={`Show ${formatCount(item.hiddenCount, 'more clip')}`}
            icon="chevronDown"
            variant="secondary"
            size="small"
            onPress={() => setExpandedSearchIds([...expandedSearchIds, item.searchId])}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View className="px-4 pb-2">{renderItem(item)}</View>}
      initialScrollIndex={initialScrollIndex}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<EarlierSearchesButton history={chat.history} />}
    />
  );
}
