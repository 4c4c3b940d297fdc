import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraSnapshot } from '@/components/features/cameras/CameraSnapshot';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import {
  insertZonePoint,
  listZoneEdges,
  MAX_ZONE_POINT_COUNT,
  moveZonePoint,
  type Zone,
} from '@/lib/alert-rules/zone';
import type { Camera } from '@/lib/api/types';

import { getHandleStyle, HANDLE_TARGET_SIZE, ZoneHandle } from './ZoneHandle';
import { ZoneOverlay, type PictureSize } from './ZoneOverlay';

const DEFAULT_ASPECT_RATIO = 16 / 9;
/** A shorter edge has no room for a button between its two handles. */
const MIN_SPLITTABLE_EDGE_LENGTH = 1.5 * HANDLE_TARGET_SIZE;

interface ZoneEditProps {
  onSelect: (pointIndex: number) => void;
  onChange: (zone: Zone) => void;
}

interface ZoneCanvasProps extends ZoneEditProps {
  camera: Camera;
  zone: Zone | null;
  selectedIndex: number | null;
  isEditable: boolean;
  isInvalid: boolean;
}

/** A camera's picture with its zone, and the handles that reshape it. */
export function ZoneCanvas({
  camera,
  zone,
  selectedIndex,
  isEditable,
  isInvalid,
  onSelect,
  onChange,
}: ZoneCanvasProps) {
  const [width, setWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [draggedZone, setDraggedZone] = useState<Zone | null>(null);
  const size = { width, height: width / aspectRatio };
  return (
    // Android delivers no gesture outside a parent's bounds, so this view includes the overhang.
    <View style={styles.frame}>
      <View
        style={{ aspectRatio }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <CameraSnapshot
          camera={camera}
          contentFit="fill"
          className="flex-1 rounded-xl"
          onLoad={(image) => setAspectRatio(image.width / image.height)}
        >
          {zone && <ZoneOverlay zone={draggedZone ?? zone} size={size} isInvalid={isInvalid} />}
        </CameraSnapshot>
      </View>
      {zone && isEditable && (
        <>
          {!draggedZone && zone.length < MAX_ZONE_POINT_COUNT && (
            <AddPointButtons zone={zone} size={size} onSelect={onSelect} onChange={onChange} />
          )}
          {zone.map((point, index) => (
            <ZoneHandle
              key={index}
              label={`Point ${index + 1} of ${zone.length}`}
              point={point}
              shownPoint={draggedZone?.[index] ?? point}
              pictureSize={size}
              isSelected={index === selectedIndex}
              onSelect={() => onSelect(index)}
              onDrag={(position) =>
                setDraggedZone(position && moveZonePoint(zone, index, position))
              }
              onMove={(position) => onChange(moveZonePoint(zone, index, position))}
            />
          ))}
        </>
      )}
    </View>
  );
}

/** A button in the middle of each edge, which splits the edge there. */
function AddPointButtons({
  zone,
  size,
  onSelect,
  onChange,
}: ZoneEditProps & { zone: Zone; size: PictureSize }) {
  return listZoneEdges(zone).map(({ start, end }, index) => {
    const length = Math.hypot((end.x - start.x) * size.width, (end.y - start.y) * size.height);
    if (length < MIN_SPLITTABLE_EDGE_LENGTH) return null;
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return (
      <Pressable
        key={index}
        aria-label={`Add a point after point ${index + 1}`}
        style={getHandleStyle(midpoint, size)}
        onPress={() => {
          onChange(insertZonePoint(zone, index + 1, midpoint));
          onSelect(index + 1);
        }}
      >
        <View className="h-5 w-5 items-center justify-center rounded-full bg-black/70">
          <Icon name="add" size={14} color="white" />
        </View>
      </Pressable>
    );
  });
}

const styles = StyleSheet.create({
  frame: {
    margin: -HANDLE_TARGET_SIZE / 2,
    padding: HANDLE_TARGET_SIZE / 2,
    pointerEvents: 'box-none',
  },
});
