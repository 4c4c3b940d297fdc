import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { ALL_ACTIVITY_FILTER, type AlertFilter } from '@/lib/alerts/alert-filters';

interface AlertsEmptyStateProps {
  selectedFilter: AlertFilter;
  onSelectFilter: (filter: AlertFilter) => void;
}

export function AlertsEmptyState({ selectedFilter, onSelectFilter }: AlertsEmptyStateProps) {
  const navigation = useNavigation();
  const { cameraCount } = useCurrentSite();

  // "All quiet" would be false reassurance.
  if (cameraCount === 0) {
    return (
      <EmptyState
        icon="cameraOff"
        tone="warning"
        title="This site isn’t watched"
        message="Alerts start once it has a camera."
        action={{
          label: 'Open camera setup',
          variant: 'outline',
          onPress: () => navigation.navigate('ManageCameras'),
        }}
        className="pt-16"
      />
    );
  }

  const nextStep =
    selectedFilter === ALL_ACTIVITY_FILTER
      ? {
          label: 'View cameras',
          onPress: () => navigation.navigate('SiteTabs', { screen: 'Cameras' }),
        }
      : { label: 'See all activity', onPress: () => onSelectFilter(ALL_ACTIVITY_FILTER) };
  return (
    <EmptyState
      icon="bell"
      tone="success"
      title={selectedFilter.emptyTitle}
      message={selectedFilter.emptyMessage}
      action={{ ...nextStep, variant: 'outline' }}
      className="pt-16"
    />
  );
}
