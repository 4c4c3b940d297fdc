import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Camera } from '@/lib/api/types';
import { MINUTE_MS } from '@/lib/time/durations';
import { createClipRange } from '@/lib/video/clip-range';
import type { TimeRange } from '@/lib/video/time-range';

import { ClipRangeEditor } from './ClipRangeEditor';
import { ExportSheet } from './ExportSheet';

/** Saves a range of the camera's recording, which starts at the time from `getStartTime`. */
export function SaveRangeButton({
  camera,
  getStartTime,
}: {
  camera: Camera;
  getStartTime: () => number;
}) {
  const { isGatewayOnline } = useCurrentSite();
  const [range, setRange] = useState<TimeRange | null>(null);
  const isNarrow = useIsNarrowLayout();
  const buttonProps = {
    icon: 'scissors',
    label: 'Save clip',
    onPress: () => setRange(createClipRange(getStartTime(), MINUTE_MS, Date.now())),
  } as const;
  return (
    <>
      {isNarrow ? (
        <IconButton
          {...buttonProps}
          className="h-12 w-14 rounded-xl border border-border bg-card"
        />
      ) : (
        <Button {...buttonProps} variant="outline" />
      )}
      <ExportSheet
        source={range && { cameraId: camera.id, range }}
        cameraName={camera.name}
        disabledReason={
          isGatewayOnline ? undefined : 'Recordings can’t be saved while the site is offline.'
        }
        onClose={() => setRange(null)}
      >
        {range && <ClipRangeEditor cameraId={camera.id} range={range} onChange={setRange} />}
      </ExportSheet>
    </>
  );
}
