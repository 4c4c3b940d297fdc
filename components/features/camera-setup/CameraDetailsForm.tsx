import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useCameraForm } from '@/hooks/camera-setup/useCameraForm';
import { useCameraRequests } from '@/hooks/camera-setup/useCameraRequests';
import type { Camera } from '@/lib/api/types';
import { cameraDetailsSchema } from '@/lib/validation/camera';

import { CameraFormScreen } from './CameraFormScreen';
import { CameraOverview } from './CameraOverview';
import { LITERAL_INPUT_PROPS } from './input-props';
import { RemovalButton } from './RemovalButton';

export function CameraDetailsForm({ camera }: { camera: Camera }) {
  const navigation = useNavigation();
  const { isOwner } = usePermissions();
  const { updateCamera, removeCamera, reportChange } = useCameraRequests();
  const form = useCameraForm({
    schema: cameraDetailsSchema,
    defaultValues: {
      name: camera.name,
      coordinates: camera.lat === null ? '' : `${camera.lat}, ${camera.lng}`,
    },
    sendRequest: (details) => updateCamera(camera.id, details),
    onSuccess: () => reportChange('Camera saved'),
  });

  return (
    <CameraFormScreen form={form} title="Camera settings" subtitle={camera.name} submitLabel="Save">
      <CameraOverview camera={camera} />
      <View className="gap-2">
        <ListRow
          icon="link"
          title="Connection"
          subtitle={`${camera.host} · ${camera.hasSubstream ? 'Main and substream' : 'Main stream only'}`}
          onPress={
            isOwner
              ? () => navigation.navigate('CameraConnection', { cameraId: camera.id })
              : undefined
          }
        />
        <ListRow
          icon="rules"
          title="Alert rules"
          onPress={() => navigation.navigate('AlertRule', { cameraId: camera.id })}
        />
      </View>
      <FormTextField
        control={form.methods.control}
        name="name"
        label="Name"
        icon="camera"
        autoCapitalize="words"
        isDisabled={!isOwner}
      />
      <FormTextField
        {...LITERAL_INPUT_PROPS}
        control={form.methods.control}
        name="coordinates"
        label="Coordinates (optional)"
        icon="location"
        keyboardType="numbers-and-punctuation"
        placeholder={isOwner ? 'Paste from a maps app' : 'Not set'}
        hint="Responders are sent to this spot. Without it, they go to the site’s address."
        isDisabled={!isOwner}
      />
      <RemovalButton
        label="Remove camera"
        question={`Remove ${camera.name}?`}
        consequences="It stops recording and sending alerts, and you can no longer open its timeline. Past alerts and their clips are kept."
        sendRequest={() => removeCamera(camera.id)}
        onRemoved={async () => {
          // Edits to a removed camera need no question.
          form.methods.reset();
          await reportChange('Camera removed');
          if (navigation.isFocused()) navigation.goBack();
        }}
      />
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </CameraFormScreen>
  );
}
