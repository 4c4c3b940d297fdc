import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCachedImageSource } from '@/hooks/useCachedImageSource';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Icon } from './Icon';

interface CachedImageProps {
  /** A signed URL. It is empty in data that was restored from the offline cache. */
  url: string | null | undefined;
  /** Identifies the image's content across signed URLs. It must change when the content does. */
  cacheKey: string;
  /** In a recycled list row, the item's id: a change clears the previous item's image at once. */
  recyclingKey?: string;
  /** Read by screen readers. Omit it where the surrounding control has a label. */
  label?: string;
  placeholderIcon?: IconName;
  contentFit?: ImageContentFit;
  onLoad?: (size: { width: number; height: number }) => void;
  className?: string;
  /** Drawn on top of the image. */
  children?: ReactNode;
}

/** An image that stays available offline and after its signed URL has expired. */
export function CachedImage({
  url,
  cacheKey,
  recyclingKey,
  label,
  placeholderIcon = 'image',
  contentFit = 'cover',
  onLoad,
  className,
  children,
}: CachedImageProps) {
  const source = useCachedImageSource(cacheKey, url, recyclingKey);
  return (
    <View className={mergeClasses('overflow-hidden bg-muted', className)}>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={placeholderIcon} size={28} color="muted" />
      </View>
      <Image
        source={source}
        recyclingKey={recyclingKey}
        accessible={label !== undefined}
        accessibilityLabel={label ?? ''}
        cachePolicy="memory-disk"
        contentFit={contentFit}
        onLoad={(event) => onLoad?.(event.source)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
