import type { ComponentProps } from 'react';

import { CachedImage } from '@/components/ui/CachedImage';
import type { Camera } from '@/lib/api/types';

type ImageProps = Pick<
  ComponentProps<typeof CachedImage>,
  'children' | 'className' | 'contentFit' | 'onLoad'
>;

/** The latest picture that the gateway sent of a camera. */
export function CameraSnapshot({ camera, ...imageProps }: ImageProps & { camera: Camera }) {
  return (
    <CachedImage
      {...imageProps}
      url={camera.snapshotUrl}
      cacheKey={`camera:${camera.id}:${camera.snapshotAt}`}
      recyclingKey={camera.id}
      placeholderIcon="camera"
    />
  );
}
