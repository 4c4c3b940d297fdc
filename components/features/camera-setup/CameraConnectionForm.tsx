import { useController } from 'react-hook-form';

import { SiteOfflineBanner } from '@/components/features/sites/SiteOfflineBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useCameraForm } from '@/hooks/camera-setup/useCameraForm';
import { useCameraRequests } from '@/hooks/camera-setup/useCameraRequests';
import type { Camera } from '@/lib/api/types';
import { cameraConnectionSchema, EMPTY_LOGIN, EMPTY_RTSP_SOURCE } from '@/lib/validation/camera';

import { CameraFormScreen } from './CameraFormScreen';
import { CameraLoginFields } from './CameraLoginFields';
import { ADDRESS_INPUT_PROPS } from './input-props';
import { RtspSourceFields } from './RtspSourceFields';

const MODES = [
  { value: 'host', label: 'By IP address' },
  { value: 'source', label: 'By RTSP address' },
] as const;

export function CameraConnectionForm({ camera }: { camera: Camera }) {
  const { reconnectCamera, reportChange } = useCameraRequests();
  const needsSource = camera.failure === 'not_configured' || camera.failure === 'stream_not_found';
  const form = useCameraForm({
    schema: cameraConnectionSchema,
    defaultValues: {
      mode: needsSource ? 'source' : 'host',
      host: camera.host,
      source: EMPTY_RTSP_SOURCE,
      login: EMPTY_LOGIN,
    },
    sendRequest: ({ mode, host, source, login }) =>
      reconnectCamera(camera.id, mode === 'host' ? { host, login } : { source, login }),
    onSuccess: () => reportChange('Camera connected'),
  });
  const { field: mode } = useController({ control: form.methods.control, name: 'mode' });

  return (
    <CameraFormScreen
      form={form}
      title="Connection"
      subtitle={camera.name}
      submitLabel="Test and save"
    >
      <SiteOfflineBanner />
      <SegmentedControl
        label="How to reach the camera"
        options={MODES}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === 'host' ? (
        <FormTextField
          {...ADDRESS_INPUT_PROPS}
          control={form.methods.control}
          name="host"
          label="IP address"
          icon="globe"
        />
      ) : (
        <RtspSourceFields />
      )}
      <CameraLoginFields
        hint="Leave both empty to keep the login that your gateway has stored."
        onSubmit={form.submitForm}
      />
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </CameraFormScreen>
  );
}
