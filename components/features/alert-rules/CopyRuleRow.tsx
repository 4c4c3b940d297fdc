import { useState } from 'react';
import { View } from 'react-native';

import { CameraSnapshot } from '@/components/features/cameras/CameraSnapshot';
import { Button } from '@/components/ui/Button';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePermissions } from '@/hooks/auth/usePermissions';
import type { Camera } from '@/lib/api/types';
import { formatCount } from '@/lib/format-count';

interface CopyRuleRowProps {
  otherCameras: Camera[];
  onCopy: (cameraIds: string[]) => void;
}

export function CopyRuleRow({ otherCameras, onCopy }: CopyRuleRowProps) {
  const { canEdit, editDisabledReason } = usePermissions();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const hasSelection = selectedIds.length > 0;
  const areAllSelected = selectedIds.length === otherCameras.length;

  function toggleCamera(cameraId: string) {
    const otherIds = selectedIds.filter((id) => id !== cameraId);
    setSelectedIds(selectedIds.includes(cameraId) ? otherIds : [...otherIds, cameraId]);
  }

  const footer = (
    <>
      <DisabledReason reason={editDisabledReason ?? (hasSelection ? null : 'Choose a camera.')} />
      <Button
        label={
          hasSelection
            ? `Save and copy to ${formatCount(selectedIds.length, 'camera')}`
            : 'Save and copy'
        }
        isDisabled={!canEdit || !hasSelection}
        onPress={() => {
          setIsOpen(false);
          onCopy(selectedIds);
        }}
      />
    </>
  );
  return (
    <>
      <ListRow icon="copy" title="Copy to other cameras" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Copy these rules"
        subtitle="Each camera keeps its own zone."
        footer={footer}
      >
        <View>
          {otherCameras.length > 1 && (
            <OptionRow
              role="checkbox"
              title="All cameras"
              isSelected={areAllSelected}
              onPress={() => setSelectedIds(areAllSelected ? [] : otherCameras.map(({ id }) => id))}
            />
          )}
          {otherCameras.map((camera) => (
            <OptionRow
              key={camera.id}
              role="checkbox"
              leading={<CameraSnapshot camera={camera} className="h-10 w-16 rounded-lg" />}
              title={camera.name}
              isSelected={selectedIds.includes(camera.id)}
              onPress={() => toggleCamera(camera.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
