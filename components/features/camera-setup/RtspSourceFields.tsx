import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { EMPTY_RTSP_SOURCE } from '@/lib/validation/camera';

import { ADDRESS_INPUT_PROPS } from './input-props';

/** The `source` fields of the surrounding FormProvider. */
export function RtspSourceFields() {
  const { control } = useFormContext<{ source: typeof EMPTY_RTSP_SOURCE }>();
  return (
    <>
      <FormTextField
        {...ADDRESS_INPUT_PROPS}
        control={control}
        name="source.mainUrl"
        label="Main stream"
        icon="link"
        placeholder="rtsp://192.168.1.20/stream1"
        hint="It’s in the camera’s manual or network settings."
      />
      <FormTextField
        {...ADDRESS_INPUT_PROPS}
        control={control}
        name="source.subUrl"
        label="Substream (optional)"
        icon="link"
        placeholder="rtsp://192.168.1.20/stream2"
        hint="A smaller stream of the same view. Live tiles load faster with one."
      />
    </>
  );
}
