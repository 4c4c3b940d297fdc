import type { ReactNode } from 'react';

import { CachedImage } from '@/components/ui/CachedImage';
import { useApi } from '@/hooks/useApi';
import { fetchEvent } from '@/lib/alerts/event-cache';
import type { SiteEvent } from '@/lib/api/types';
import { mergeClasses } from '@/lib/theme/merge-classes';

export const THUMBNAIL_CLASSES = 'aspect-[3/2] w-full rounded-xl';

interface EventThumbnailProps {
  event: Pick<SiteEvent, 'id' | 'thumbnailUrl' | 'snapshotAt' | 'clipExpired'>;
  className?: string;
  /** Drawn on top of the image. */
  children?: ReactNode;
}

export function EventThumbnail({ event, className, children }: EventThumbnailProps) {
  const api = useApi();
  const snapshotAt = event.clipExpired ? null : event.snapshotAt;
  const fetchUrl = async () => (await fetchEvent(api, event.id)).thumbnailUrl;
  return (
    <CachedImage
      url={event.thumbnailUrl}
      cacheKey={`thumbnail:${event.id}:${snapshotAt}`}
      recyclingKey={event.id}
      fetchUrl={snapshotAt === null ? undefined : fetchUrl}
      placeholderIcon={event.clipExpired ? 'expired' : 'image'}
      className={mergeClasses(THUMBNAIL_CLASSES, className)}
    >
      {children}
    </CachedImage>
  );
}
