import type { StackScreenProps } from '@react-navigation/stack';

import { EventFeed } from '@/components/features/alerts/EventFeed';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useEventList } from '@/hooks/alerts/useEventList';
import type { RootStackParams } from '@/lib/navigation/params';

/** The events behind a count tile or a part of an Insights chart. */
export function EventListScreen({
  navigation,
  route,
}: StackScreenProps<RootStackParams, 'EventList'>) {
  const { title, subtitle, filter } = route.params;
  const list = useEventList(filter);
  return (
    <Screen isScrollable={false} header={<DetailHeader title={title} subtitle={subtitle} />}>
      <EventFeed
        list={list}
        emptyState={
          <EmptyState
            icon="checkCircle"
            tone="success"
            title="Nothing here"
            message="There is no activity of this kind to review."
            action={{ label: 'Go back', variant: 'outline', onPress: navigation.goBack }}
            className="pt-32"
          />
        }
      />
    </Screen>
  );
}
