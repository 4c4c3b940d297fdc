import { useRef } from 'react';

import { ChatList, type ChatListHandle } from '@/components/features/search/ChatList';
import { ChatSkeleton } from '@/components/features/search/ChatSkeleton';
import { SearchComposer } from '@/components/features/search/SearchComposer';
import { SearchIntroduction } from '@/components/features/search/SearchIntroduction';
import { SiteHeader } from '@/components/features/sites/SiteHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSearchChat } from '@/hooks/search/useSearchChat';

export function SearchScreen() {
  const chat = useSearchChat();
  const listRef = useRef<ChatListHandle>(null);
  const { data, error, refetch } = chat.history.query;
  // A new question does not wait for the history.
  const chatQuery = { data: data ?? (chat.pendingSearch && []), error, refetch };
  return (
    <Screen
      hasGradient
      isScrollable={!chatQuery.data}
      contentClassName="px-0"
      header={<SiteHeader title="Search" />}
      footer={
        <SearchComposer
          chat={chat}
          onSelectSearch={(searchId) => void listRef.current?.scrollToSearch(searchId)}
        />
      }
    >
      <QueryState
        query={chatQuery}
        skeleton={<ChatSkeleton />}
        errorTitle="Your searches didn’t load"
      >
        {(searches) =>
          searches.length > 0 || chat.pendingSearch ? (
            <ChatList ref={listRef} chat={chat} searches={searches} />
          ) : (
            <SearchIntroduction onAsk={chat.askQuestion} />
          )
        }
      </QueryState>
    </Screen>
  );
}
