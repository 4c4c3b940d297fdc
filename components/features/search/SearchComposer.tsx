import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { DisabledReason } from '@/components/ui/DisabledReason';
import type { SearchChat } from '@/hooks/search/useSearchChat';
import { useSuggestedQuestions } from '@/hooks/search/useSuggestedQuestions';
import { useConnectivity } from '@/hooks/useConnectivity';
import { listRefinements } from '@/lib/search/suggestions';
import type { DateRange } from '@/lib/time/calendar-dates';

import { QuestionInput } from './QuestionInput';
import { SearchDatesChip } from './SearchDatesChip';
import { SearchHistoryButton } from './SearchHistoryButton';

interface SearchComposerProps {
  chat: SearchChat;
  onSelectSearch: (searchId: string) => void;
}

export function SearchComposer({ chat, onSelectSearch }: SearchComposerProps) {
  const { history, refinableSearch, isSearching } = chat;
  const offlineReason = useConnectivity().getOfflineReason('Search');
  const suggestedQuestions = useSuggestedQuestions();
  const [dates, setDates] = useState<DateRange | null>(null);

  // An empty chat lists the suggested questions itself.
  const newQuestions = history.query.data?.length ? suggestedQuestions : [];
  const suggestions = refinableSearch ? listRefinements(refinableSearch) : newQuestions;

  function askQuestion(text: string, questionDates = dates) {
    Keyboard.dismiss();
    setDates(null);
    chat.askQuestion(text, questionDates);
  }
  const repeatSearch = (newDates: DateRange) => askQuestion('Same search, other dates', newDates);

  return (
    <View className="-mb-1 -mt-2 gap-1">
      {offlineReason === null ? (
        <ChipRow>
          <SearchDatesChip
            dates={dates}
            onChangeDates={setDates}
            onRepeatSearch={refinableSearch && !isSearching ? repeatSearch : undefined}
          />
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              isDisabled={isSearching}
              onPress={() => askQuestion(text)}
            />
          ))}
          {refinableSearch && (
            <Chip icon="add" label="New search" onPress={chat.closeConversation} />
          )}
        </ChipRow>
      ) : (
        <View className="py-1.5">
          <DisabledReason reason={offlineReason} />
        </View>
      )}
      <QuestionInput
        onSubmit={askQuestion}
        canSubmit={offlineReason === null && !isSearching}
        leading={<SearchHistoryButton history={history} onSelectSearch={onSelectSearch} />}
      />
    </View>
  );
}
