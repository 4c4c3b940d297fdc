import { useState } from 'react';

import { ApiError, getErrorMessage, isConnectionError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { type DeviceChannel, isChannelAvailable } from '@/lib/cameras/devices';
import { formatCount } from '@/lib/format-count';
import { channelSelectionSchema } from '@/lib/validation/camera';

import { useCameraForm } from './useCameraForm';
import { useCameraRequests } from './useCameraRequests';

/** A device that accepted its login. */
export type DeviceSession = Schemas['DeviceSignIn'] & { channels: DeviceChannel[] };

export type ChannelProgress = { state: 'adding' | 'added' } | { state: 'failed'; message: string };

/** Adds the selected channels one by one. A channel that fails does not stop the others. */
export function useChannelForm({ address, login, channels }: DeviceSession) {
  const { addCamera, reportChange } = useCameraRequests();
  const [progressByIndex, setProgressByIndex] = useState<Record<number, ChannelProgress>>({});
  const setProgress = (index: number, progress: ChannelProgress) =>
    setProgressByIndex((previous) => ({ ...previous, [index]: progress }));

  async function addChannel(index: number, name: string, channelToken: string): Promise<boolean> {
    setProgress(index, { state: 'adding' });
    try {
      await addCamera({ name, login, source: { type: 'onvif', address, channelToken } });
      setProgress(index, { state: 'added' });
      return true;
    } catch (error) {
      setProgress(index, { state: 'failed', message: getErrorMessage(error) });
      if (isSharedFailure(error)) throw new ApiError(error.code, error.message);
      return false;
    }
  }

  const form = useCameraForm({
    schema: channelSelectionSchema,
    defaultValues: {
      channels: channels.map((channel, index) => ({
        token: channel.token,
        name: channels.length > 1 ? `Camera ${index + 1}` : '',
        isSelected: isChannelAvailable(channel),
      })),
    },
    async sendRequest(values) {
      let failureCount = 0;
      for (const [index, { isSelected, name, token }] of values.channels.entries()) {
        const isPending = isSelected && progressByIndex[index]?.state !== 'added';
        if (isPending && !(await addChannel(index, name, token))) failureCount += 1;
      }
      if (failureCount > 0)
        throw new ApiError(
          'gateway_failed',
          `${formatCount(failureCount, 'camera')} couldn’t be added.`,
        );
      return values.channels.filter(({ isSelected }) => isSelected).length;
    },
    onSuccess: (addedCount) =>
      addedCount > 0 && reportChange(`${formatCount(addedCount, 'camera')} added`),
  });
  return { ...form, progressByIndex };
}

/** True if every other channel would fail too. Repeating a refused login can lock the device. */
function isSharedFailure(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return (
    isConnectionError(error) || ['camera_wrong_password', 'gateway_offline'].includes(error.code)
  );
}
