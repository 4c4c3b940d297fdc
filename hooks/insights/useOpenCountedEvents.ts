import { useNavigation } from '@react-navigation/native';

import type { EventFilter } from '@/lib/alerts/event-filter';
import type { Insights } from '@/lib/insights/insights-types';

/** Returns a function that lists the events which `insights` counts, narrowed by `filter`. */
export function useOpenCountedEvents({ from, to, days }: Insights) {
  const navigation = useNavigation();
  return (title: string, filter: EventFilter, subtitle = `Last ${days.length} days`) =>
    navigation.navigate('EventList', {
      title,
      subtitle,
      filter: { scope: 'not_rejected', from, to, ...filter },
    });
}
