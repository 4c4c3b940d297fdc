import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { RowEntrance } from '@/components/ui/RowEntrance';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { Site } from '@/lib/api/types';

import { SiteCard } from './SiteCard';

interface SiteListProps {
  sites: Site[];
  /** Scrolls with the list. */
  header: ReactElement;
  onOpenSite: (siteId: string) => void;
  onAddSite: () => void;
  onRefresh: () => Promise<unknown>;
}

export function SiteList({ sites, header, onOpenSite, onAddSite, onRefresh }: SiteListProps) {
  const { isOwner, isViewer } = usePermissions();
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={sites}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}
      renderItem={({ item: site, index }) => (
        <RowEntrance index={index}>
          <View className="px-4 pb-3">
            <SiteCard site={site} onPress={() => onOpenSite(site.id)} />
          </View>
        </RowEntrance>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="site"
          title="No sites yet"
          message={
            isViewer
              ? 'Sites appear here once an owner adds them.'
              : 'Add your first property and pair its gateway. Yardlight then watches it through the cameras you already have.'
          }
          action={isOwner ? { label: 'Add site', icon: 'add', onPress: onAddSite } : undefined}
          className="pt-32"
        />
      }
    />
  );
}
