import { ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSuggestedQuestions } from '@/hooks/search/useSuggestedQuestions';
import { useConnectivity } from '@/hooks/useConnectivity';
import { RETENTION_DAYS } from '@/lib/video/time-range';

/** The chat before its first question. */
export function SearchIntroduction({ onAsk }: { onAsk: (text: string) => void }) {
  const { isOnline } = useConnectivity();
  const questions = useSuggestedQuestions();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-2 px-4 pb-1"
    >
      <EmptyState
        icon="ai"
        tone="info"
        title="What are you looking for?"
        message={`Describe a person or vehicle, its color, what it did, where and when. Search covers the last ${RETENTION_DAYS} days.`}
        className="gap-4 px-0 py-3"
      />
      {isOnline &&
        questions.map((question) => (
          <Card
            key={question}
            aria-label={question}
            onPress={() => onAsk(question)}
            className="min-h-12 flex-row items-center gap-3 rounded-xl px-3.5 py-2"
          >
            <Icon name="search" color="muted" />
            <Text className="flex-1 font-medium">{question}</Text>
            <Icon name="chevronRight" color="muted" />
          </Card>
        ))}
    </ScrollView>
  );
}
