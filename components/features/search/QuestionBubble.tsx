import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { formatSiteDateTime } from '@/lib/time/site-time';

interface QuestionBubbleProps {
  text: string;
  /** Shown above the first question of a conversation. */
  conversationStartedAt?: string;
}

export function QuestionBubble({ text, conversationStartedAt }: QuestionBubbleProps) {
  const { timeZone } = useCurrentSite();
  return (
    <View className="gap-2 py-1">
      {conversationStartedAt !== undefined && (
        <Text variant="caption" color="neutral" className="text-center">
          {formatSiteDateTime(conversationStartedAt, timeZone)}
        </Text>
      )}
      <View className="max-w-[85%] self-end rounded-[20px] rounded-br-md bg-primary px-3.5 py-2">
        <Text variant="bodyLarge" color="onPrimary" selectable>
          {text}
        </Text>
      </View>
    </View>
  );
}
