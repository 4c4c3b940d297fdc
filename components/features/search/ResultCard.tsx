import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { EventThumbnail, THUMBNAIL_CLASSES } from '@/components/features/alerts/EventThumbnail';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { ThumbnailRow } from '@/components/ui/ThumbnailRow';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import { MATCH_CAVEATS } from '@/lib/search/answer-text';
import type { SearchResult } from '@/lib/search/search-types';
import { MINUTE_MS } from '@/lib/time/durations';
import { formatSiteDateTime } from '@/lib/time/site-time';

function listBadges({ confidence, quality, clipExpired }: SearchResult): BadgeProps[] {
  const caveat = MATCH_CAVEATS[quality];
  const badges: BadgeProps[] = [
    { label: `${Math.round(confidence * 100)}% match`, tone: caveat ? 'neutral' : 'info' },
  ];
  if (caveat) badges.push({ label: caveat.label, tone: 'warning' });
  if (clipExpired) badges.push({ label: 'Expired', icon: 'expired' });
  return badges;
}

/** Opens the clip at the moment of the match. */
export function ResultCard({ result }: { result: SearchResult }) {
  const navigation = useNavigation();
  const time = formatSiteDateTime(result.at, useCurrentSite().timeZone, useNow(MINUTE_MS));
  const badges = listBadges(result);
  return (
    <Card
      aria-label={[result.cameraName, time, ...badges.map(({ label }) => label)].join(', ')}
      onPress={() =>
        navigation.navigate('ClipPlayback', { eventId: result.eventId, at: result.at })
      }
      className="p-2"
    >
      <ThumbnailRow thumbnail={<EventThumbnail event={{ ...result, id: result.eventId }} />}>
        <Text variant="heading" numberOfLines={2}>
          {result.cameraName}
        </Text>
        <Text color="muted">{time}</Text>
        <View className="flex-row flex-wrap gap-1 pt-0.5">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      </ThumbnailRow>
    </Card>
  );
}

export function ResultCardSkeleton() {
  return (
    <Card className="p-2">
      <ThumbnailRow thumbnail={<Skeleton className={THUMBNAIL_CLASSES} />} className="gap-2">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-3 w-4/5" />
        <Skeleton className="h-5 w-2/5" />
      </ThumbnailRow>
    </Card>
  );
}
