import type { StackScreenProps } from '@react-navigation/stack';

import { CameraFormScreen } from '@/components/features/camera-setup/CameraFormScreen';
import { CameraLoginFields } from '@/components/features/camera-setup/CameraLoginFields';
import { RtspSourceFields } from '@/components/features/camera-setup/RtspSourceFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useCameraForm } from '@/hooks/camera-setup/useCameraForm';
import { useCameraRequests } from '@/hooks/camera-setup/useCameraRequests';
import type { RootStackParams } from '@/lib/navigation/params';
import { EMPTY_LOGIN, EMPTY_RTSP_SOURCE, newRtspCameraSchema } from '@/lib/validation/camera';

/** This screen and AddCamera. */
const FLOW_SCREEN_COUNT = 2;

export function AddRtspCameraScreen({
  navigation,
}: StackScreenProps<RootStackParams, 'AddRtspCamera'>) {
  const { addCamera, reportChange } = useCameraRequests();
  const form = useCameraForm({
    schema: newRtspCameraSchema,
    defaultValues: { name: '', source: EMPTY_RTSP_SOURCE, login: EMPTY_LOGIN },
    sendRequest: addCamera,
    onSuccess: (camera) => reportChange(`${camera.name} added`),
  });
  return (
    <CameraFormScreen form={form} title="Add by RTSP address" submitLabel="Test and add">
      <FormTextField
        control={form.methods.control}
        name="name"
        label="Name"
        icon="camera"
        placeholder="Front Gate"
        autoCapitalize="words"
      />
      <RtspSourceFields />
      <CameraLoginFields
        hint="The camera’s own login, if it has one. It’s stored only on your gateway."
        onSubmit={form.submitForm}
      />
      <UnsavedChangesGuard
        hasChanges={form.hasChanges}
        isSaved={form.isSaved}
        onSaved={() => navigation.pop(FLOW_SCREEN_COUNT)}
      />
    </CameraFormScreen>
  );
}
