import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { type DeviceSession, useChannelForm } from '@/hooks/camera-setup/useChannelForm';
import { formatCount } from '@/lib/format-count';

import { CameraFormScreen } from './CameraFormScreen';
import { ChannelCard } from './ChannelCard';

export function ChannelForm({
  session,
  deviceName,
}: {
  session: DeviceSession;
  deviceName: string;
}) {
  const form = useChannelForm(session);
  const pendingCount = useWatch({ control: form.methods.control, name: 'channels' }).filter(
    ({ isSelected }, index) => isSelected && form.progressByIndex[index]?.state !== 'added',
  ).length;
  return (
    <CameraFormScreen
      form={form}
      title="Name your cameras"
      subtitle={deviceName}
      submitLabel={pendingCount > 0 ? `Add ${formatCount(pendingCount, 'camera')}` : 'Done'}
    >
      <Text color="muted">
        Name each camera for what it sees. Alerts and responders use this name.
      </Text>
      <View className="gap-2">
        {session.channels.map((channel, index) => (
          <ChannelCard
            key={channel.token}
            channel={channel}
            index={index}
            progress={form.progressByIndex[index]}
            isDisabled={form.isSaving}
          />
        ))}
      </View>
      <UnsavedChangesGuard
        hasChanges={form.hasChanges && pendingCount > 0}
        isSaved={form.isSaved}
      />
    </CameraFormScreen>
  );
}
