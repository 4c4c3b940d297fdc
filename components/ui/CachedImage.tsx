import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCachedImageSource, type CachedImageOptions } from '@/hooks/useCachedImageSource';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Icon } from './Icon';

interface CachedImageProps extends CachedImageOptions {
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
  label,
  placeholderIcon = 'image',
  contentFit = 'cover',
  onLoad,
  className,
  children,
  ...imageOptions
}: CachedImageProps) {
  const { source, handleLoadError } = useCachedImageSource(imageOptions);
  return (
    <View className={mergeClasses('overflow-hidden bg-muted', className)}>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={placeholderIcon} size={28} color="muted" />
      </View>
      <Image
        source={source}
        recyclingKey={imageOptions.recyclingKey}
        accessible={label !== undefined}
        accessibilityLabel={label ?? ''}
        cachePolicy="memory-disk"
        contentFit={contentFit}
        onError={handleLoadError}
        onLoad={(event) => onLoad?.(event.source)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
