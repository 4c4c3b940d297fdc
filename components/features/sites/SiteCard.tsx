import { View } from 'react-native';

import { ArmedBadge } from '@/components/features/arming/ArmedBadge';
import { Badge } from '@/components/ui/Badge';
import { CachedImage } from '@/components/ui/CachedImage';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Site } from '@/lib/api/types';
import { formatCount } from '@/lib/format-count';
import { isSiteOffline } from '@/lib/sites/site-status';

function SiteHealthBadge({ site }: { site: Site }) {
  if (!site.gatewayId) return <Badge tone="warning" icon="gateway" label="No gateway" />;
  if (isSiteOffline(site)) return <Badge tone="warning" icon="gateway" label="Site offline" />;
  if (site.offlineCameraCount === 0) return null;
  return <Badge tone="warning" icon="cameraOff" label={`${site.offlineCameraCount} offline`} />;
}

export function SiteCard({ site, onPress }: { site: Site; onPress: () => void }) {
  return (
    <Card onPress={onPress} className="flex-col-reverse p-0">
      {/* First in the tree, so that a screen reader starts with the site's name. */}
      <View className="px-3.5 pb-3.5 pt-2.5">
        <Text variant="title" className="text-lg">
          {site.name}
        </Text>
        <Text color="muted">{site.address}</Text>
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          <ArmedBadge site={site} />
          <Badge icon="camera" label={formatCount(site.cameraCount, 'camera')} />
          <SiteHealthBadge site={site} />
        </View>
      </View>
      <CachedImage
        url={site.snapshotUrl}
        cacheKey={`site:${site.id}:${site.snapshotAt}`}
        recyclingKey={site.id}
        placeholderIcon="site"
        className="h-[150px] rounded-t-[15px]"
      >
        {site.unreadAlertCount > 0 && (
          <Badge
            variant="alert"
            label={formatCount(site.unreadAlertCount, 'new alert')}
            className="absolute right-2.5 top-2.5 px-2.5 py-1"
          />
        )}
      </CachedImage>
    </Card>
  );
}

export function SiteListSkeleton() {
  return (
    <SkeletonGroup className="px-4">
      {[0, 1, 2].map((index) => (
        <View key={index} className="overflow-hidden rounded-2xl border border-border">
          <Skeleton className="h-[150px] rounded-none" />
          <View className="gap-2.5 p-3.5">
            <Skeleton className="h-5 w-1/2" />
            <Skeleton className="h-3.5 w-2/3" />
            <Skeleton className="h-5 w-2/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
