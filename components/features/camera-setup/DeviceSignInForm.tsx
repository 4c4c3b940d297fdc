import { FormTextField } from '@/components/ui/FormTextField';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useCameraForm } from '@/hooks/camera-setup/useCameraForm';
import { useCameraRequests } from '@/hooks/camera-setup/useCameraRequests';
import type { DeviceSession } from '@/hooks/camera-setup/useChannelForm';
import { describeDevice, type DiscoveredDevice, getDeviceName } from '@/lib/cameras/devices';
import { deviceSignInSchema, EMPTY_LOGIN } from '@/lib/validation/camera';

import { CameraFormScreen } from './CameraFormScreen';
import { CameraLoginFields } from './CameraLoginFields';
import { ADDRESS_INPUT_PROPS } from './input-props';

interface DeviceSignInFormProps {
  /** Without one, the form asks for the address. */
  device: DiscoveredDevice | undefined;
  onSignedIn: (session: DeviceSession) => void;
}

export function DeviceSignInForm({ device, onSignedIn }: DeviceSignInFormProps) {
  const { listChannels } = useCameraRequests();
  const form = useCameraForm({
    schema: deviceSignInSchema,
    defaultValues: { address: device?.address ?? '', login: EMPTY_LOGIN },
    sendRequest: async (values) => ({ ...values, channels: await listChannels(values) }),
    onSuccess: (session) => onSignedIn(session),
  });
  return (
    <CameraFormScreen form={form} title="Sign in to the device" submitLabel="Continue">
      {device ? (
        <ListRow
          leading={<IconDisc icon="camera" tone="info" />}
          title={getDeviceName(device)}
          subtitle={describeDevice(device)}
        />
      ) : (
        <FormTextField
          {...ADDRESS_INPUT_PROPS}
          control={form.methods.control}
          name="address"
          label="IP address"
          icon="globe"
          placeholder="192.168.1.20"
          hint="Add the ONVIF port if it isn’t 80, like 192.168.1.20:8000."
        />
      )}
      <CameraLoginFields
        hint="The camera’s or recorder’s own login. It’s stored only on your gateway."
        onSubmit={form.submitForm}
      />
    </CameraFormScreen>
  );
}
