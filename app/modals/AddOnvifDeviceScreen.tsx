import type { StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';

import { ChannelForm } from '@/components/features/camera-setup/ChannelForm';
import { DeviceSignInForm } from '@/components/features/camera-setup/DeviceSignInForm';
import type { DeviceSession } from '@/hooks/camera-setup/useChannelForm';
import { getDeviceName } from '@/lib/cameras/devices';
import type { RootStackParams } from '@/lib/navigation/params';

/** Both steps share one screen, which keeps the password out of the navigation state. */
export function AddOnvifDeviceScreen({
  route,
}: StackScreenProps<RootStackParams, 'AddOnvifDevice'>) {
  const { device } = route.params;
  const [session, setSession] = useState<DeviceSession>();
  if (!session) return <DeviceSignInForm device={device} onSignedIn={setSession} />;
  return (
    <ChannelForm session={session} deviceName={device ? getDeviceName(device) : session.address} />
  );
}
