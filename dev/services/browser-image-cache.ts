import type { ImageCache } from '@/lib/services/services';

const CACHE_NAME = 'yardlight.images';

const objectUrls = new Map<string, string>();

async function loadObjectUrl(cacheKey: string, url: string | null): Promise<string | null> {
  const cache = await caches.open(CACHE_NAME);
  const cachePath = `/${encodeURIComponent(cacheKey)}`;
  let response = await cache.match(cachePath);
  if (!response) {
    if (url === null) return null;
    response = await fetch(url);
    if (!response.ok) return null;
    await cache.put(cachePath, response.clone());
  }
  const objectUrl = URL.createObjectURL(await response.blob());
  objectUrls.set(cacheKey, objectUrl);
  return objectUrl;
}

/** Stands in for expo-image's disk cache, using the browser's Cache Storage. */
export const browserImageCache: ImageCache = {
  resolveUri: async (cacheKey, url) =>
    objectUrls.get(cacheKey) ?? loadObjectUrl(cacheKey, url).catch(() => url),
  async clear() {
    objectUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    objectUrls.clear();
    // Cache Storage exists only on localhost and HTTPS.
    if (window.isSecureContext) await caches.delete(CACHE_NAME);
  },
};
