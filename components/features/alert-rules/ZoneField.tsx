import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { AlertRuleInput } from '@/lib/alert-rules/rule';
import { INITIAL_ZONE, MIN_ZONE_POINT_COUNT, removeZonePoint } from '@/lib/alert-rules/zone';
import type { Camera } from '@/lib/api/types';

import { ZoneCanvas } from './ZoneCanvas';

const AREA_OPTIONS = [
  { value: 'picture', label: 'Whole picture' },
  { value: 'zone', label: 'Zone' },
] as const;

interface ZoneFieldProps {
  camera: Camera;
  control: Control<AlertRuleInput>;
  /** What the preview found wrong with the zone, before it is saved. */
  previewError: string | undefined;
  isReadOnly: boolean;
}

function getHint(hasZone: boolean, isReadOnly: boolean): string {
  if (isReadOnly)
    return hasZone ? 'Only activity in the zone counts.' : 'Activity anywhere in view counts.';
  return hasZone
    ? 'Drag the points to outline the ground to watch. Tap + to add one.'
    : 'Choose Zone to leave out a street or a sidewalk.';
}

export function ZoneField({ camera, control, previewError, isReadOnly }: ZoneFieldProps) {
  const { field, fieldState } = useController({ control, name: 'zone' });
  const zone = field.value;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  // Choosing "Whole picture" by mistake loses no drawing.
  const [hiddenZone, setHiddenZone] = useState(INITIAL_ZONE);
  const error = fieldState.error?.message ?? previewError;

  function chooseArea(area: (typeof AREA_OPTIONS)[number]['value']) {
    if (zone) setHiddenZone(zone);
    setSelectedIndex(null);
    field.onChange(area === 'zone' ? (zone ?? hiddenZone) : null);
  }

  return (
    <Card className="p-2.5 pb-1.5">
      <ZoneCanvas
        camera={camera}
        zone={zone}
        selectedIndex={selectedIndex}
        isEditable={!isReadOnly}
        isInvalid={error !== undefined}
        onSelect={setSelectedIndex}
        onChange={field.onChange}
      />
      <SegmentedControl
        label="Area to watch"
        options={AREA_OPTIONS}
        value={zone ? 'zone' : 'picture'}
        isDisabled={isReadOnly}
        onChange={chooseArea}
        className="mt-5"
      />
      <View className="mt-1.5 min-h-12 flex-row items-center gap-2 pl-1.5">
        <View className="flex-1">
          <FieldError message={error} />
          {!error && <Text color="muted">{getHint(zone !== null, isReadOnly)}</Text>}
        </View>
        {zone && zone.length > MIN_ZONE_POINT_COUNT && selectedIndex !== null && (
          <IconButton
            icon="delete"
            iconSize={20}
            variant="secondary"
            label={`Remove point ${selectedIndex + 1}`}
            onPress={() => {
              field.onChange(removeZonePoint(zone, selectedIndex));
              setSelectedIndex(null);
            }}
          />
        )}
      </View>
    </Card>
  );
}
