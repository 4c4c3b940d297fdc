import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { summarizeResults } from '@/lib/search/answer-text';
import type { SearchQuery } from '@/lib/search/search-types';

import { InterpretationDetails } from './InterpretationDetails';

export function SearchAnswer({ search }: { search: SearchQuery }) {
  return (
    <View className="gap-2 pb-0.5">
      <View className="flex-row items-center gap-2">
        <Icon name="ai" color="info" />
        <Text variant="bodyLarge" className="flex-1">
          {summarizeResults(search.results)}
        </Text>
      </View>
      <InterpretationDetails
        interpretation={search}
        askedAt={Date.parse(search.createdAt)}
        results={search.results}
      />
    </View>
  );
}
