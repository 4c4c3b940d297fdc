import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { SiteFormValues } from '@/lib/validation/site';

export function PairingCodeField({
  control,
  hint = 'The gateway connects your cameras to Yardlight. It shows this code when it starts.',
}: {
  control: Control<SiteFormValues>;
  hint?: string;
}) {
  return (
    <FormTextField
      control={control}
      name="pairingCode"
      label="Pairing code"
      icon="link"
      placeholder="ABCD-EFGH"
      hint={hint}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      inputClassName="tracking-[1px]"
    />
  );
}
