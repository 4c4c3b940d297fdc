import { useEffect, useEffectEvent, useState } from 'react';

import { useConnectivity } from './useConnectivity';
import { useServices } from './useServices';

export interface CachedImageOptions {
  /** A signed URL. It is empty in data that was restored from the offline cache. */
  url: string | null | undefined;
  /** Identifies the image's content across signed URLs. It must change when the content does. */
  cacheKey: string;
  /** In a recycled list row, the item's id: a change clears the previous item's image at once. */
  recyclingKey?: string;
  /** Gets a new signed URL, for an image that is not cached and whose `url` is empty or expired. */
  fetchUrl?: () => Promise<string | null>;
}

interface ResolvedImage {
  recyclingKey: string | undefined;
  source: { uri: string; cacheKey: string };
}

/**
 * Resolves an image to its cached copy, or else to a signed URL. Until that succeeds, the source
 * stays the previous image, so that a refreshed snapshot does not flash.
 */
export function useCachedImageSource({
  url,
  cacheKey,
  recyclingKey,
  fetchUrl,
}: CachedImageOptions) {
  const { imageCache } = useServices();
  const { isOnline } = useConnectivity();
  const [image, setImage] = useState<ResolvedImage | null>(null);
  const [failedUrl, setFailedUrl] = useState<typeof url>(null);
  const usableUrl = url && url !== failedUrl ? url : null;

  const resolveUri = useEffectEvent(async () => {
    const uri = await imageCache.resolveUri(cacheKey, usableUrl);
    if (uri !== null || !fetchUrl || !isOnline) return uri;
    return imageCache.resolveUri(cacheKey, await fetchUrl().catch(() => null));
  });

  useEffect(() => {
    let isCurrent = true;
    void resolveUri().then((uri) => {
      if (isCurrent && uri !== null) setImage({ recyclingKey, source: { uri, cacheKey } });
    });
    return () => {
      isCurrent = false;
    };
  }, [cacheKey, usableUrl, recyclingKey, isOnline]);

  return {
    source: image !== null && image.recyclingKey === recyclingKey ? image.source : null,
    handleLoadError: () => setFailedUrl(url),
  };
}
