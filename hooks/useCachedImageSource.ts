import { useEffect, useState } from 'react';

import { useServices } from './useServices';

interface ResolvedImage {
  itemKey: string | undefined;
  source: { uri: string; cacheKey: string };
}

/**
 * Resolves an image to its cached copy, or else to `url`. Until that succeeds, the previous image
 * of the same `itemKey` is returned, so that a refreshed snapshot does not flash.
 */
export function useCachedImageSource(
  cacheKey: string,
  url: string | null | undefined,
  itemKey: string | undefined,
) {
  const { imageCache } = useServices();
  const [image, setImage] = useState<ResolvedImage | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void imageCache.resolveUri(cacheKey, url || null).then((uri) => {
      if (isCurrent && uri !== null) setImage({ itemKey, source: { uri, cacheKey } });
    });
    return () => {
      isCurrent = false;
    };
  }, [imageCache, cacheKey, url, itemKey]);

  return image !== null && image.itemKey === itemKey ? image.source : null;
}
