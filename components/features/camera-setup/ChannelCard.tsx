import { useController, useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Spinner } from '@/components/ui/Spinner';
import type { ChannelProgress } from '@/hooks/camera-setup/useChannelForm';
import { describeChannel, type DeviceChannel, isChannelAvailable } from '@/lib/cameras/devices';
import type { channelSelectionSchema } from '@/lib/validation/camera';

interface ChannelCardProps {
  channel: DeviceChannel;
  /** Into `channels` of the surrounding FormProvider. */
  index: number;
  progress: ChannelProgress | undefined;
  isDisabled: boolean;
}

export function ChannelCard({ channel, index, progress, isDisabled }: ChannelCardProps) {
  const { control, getValues } = useFormContext<z.input<typeof channelSelectionSchema>>();
  const { field: selection } = useController({ control, name: `channels.${index}.isSelected` });
  const title = `Channel ${index + 1}`;

  if (!isChannelAvailable(channel))
    return (
      <ListRow
        leading={
          channel.isAdded ? <IconDisc icon="check" tone="success" /> : <IconDisc icon="cameraOff" />
        }
        title={title}
        subtitle={describeChannel(channel)}
      />
    );
  if (progress && progress.state !== 'failed')
    return (
      <ListRow
        leading={<IconDisc icon="camera" tone="info" />}
        title={getValues(`channels.${index}.name`)}
        subtitle={title}
        badge={
          progress.state === 'added'
            ? { tone: 'success', icon: 'check', label: 'Added' }
            : undefined
        }
        trailing={progress.state === 'adding' && <Spinner label="Connecting" />}
      />
    );
  return (
    <Card className="gap-1 py-2">
      <OptionRow
        role="checkbox"
        leading={<IconDisc icon="camera" tone="info" />}
        title={title}
        subtitle={describeChannel(channel)}
        isSelected={selection.value}
        isDisabled={isDisabled}
        onPress={() => selection.onChange(!selection.value)}
      />
      {selection.value && (
        <>
          <FieldError message={progress?.state === 'failed' ? progress.message : undefined} />
          <FormTextField
            control={control}
            name={`channels.${index}.name`}
            label={`Name of channel ${index + 1}`}
            isLabelHidden
            icon="edit"
            placeholder="Name, like Front Gate"
            autoCapitalize="words"
            selectTextOnFocus
            isDisabled={isDisabled}
            className="pb-2 pt-1"
          />
        </>
      )}
    </Card>
  );
}
