import { Controller, type Control } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { TimeZoneField } from '@/components/ui/TimeZoneField';
import type { SiteFormValues } from '@/lib/validation/site';

import { BusinessHoursEditor } from './BusinessHoursEditor';

interface SiteFieldsProps {
  control: Control<SiteFormValues>;
  businessHoursHint: string;
  isReadOnly?: boolean;
}

export function SiteFields({ control, businessHoursHint, isReadOnly = false }: SiteFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Site name"
        icon="site"
        placeholder="North Yard"
        autoCapitalize="words"
        isDisabled={isReadOnly}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        icon="location"
        placeholder="Street, city and state"
        hint="Responders are sent here when you request help."
        autoCapitalize="words"
        autoComplete="street-address"
        isDisabled={isReadOnly}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            label="Time zone"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            isDisabled={isReadOnly}
          />
        )}
      />
      <Controller
        control={control}
        name="businessHours"
        render={({ field, fieldState }) => (
          <Field label="Business hours" hint={businessHoursHint} error={fieldState.error?.message}>
            <BusinessHoursEditor
              value={field.value}
              onChange={field.onChange}
              isReadOnly={isReadOnly}
            />
          </Field>
        )}
      />
    </>
  );
}
