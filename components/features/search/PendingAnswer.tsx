import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SkeletonGroup } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/lib/api/errors';
import type { PendingSearch } from '@/lib/search/search-types';

import { InterpretationDetails } from './InterpretationDetails';
import { ResultCardSkeleton } from './ResultCard';

const FAILURE_TITLE = 'The search didn’t finish';

interface PendingAnswerProps {
  pendingSearch: PendingSearch;
  onRetry: () => void;
}

export function PendingAnswer({
  pendingSearch: { interpretation, error },
  onRetry,
}: PendingAnswerProps) {
  useAnnouncement(error ? FAILURE_TITLE : undefined);
  if (error) {
    return (
      <Banner
        tone="danger"
        icon="error"
        title={FAILURE_TITLE}
        message={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Spinner label="Searching" color="info" />
        <Text variant="bodyLarge" color="neutral" className="flex-1">
          Searching your video…
        </Text>
      </View>
      {interpretation && <InterpretationDetails interpretation={interpretation} />}
      <SkeletonGroup className="gap-2 pt-0.5">
        <ResultCardSkeleton />
        <ResultCardSkeleton />
      </SkeletonGroup>
    </View>
  );
}
