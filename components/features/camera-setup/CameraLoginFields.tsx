import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import type { EMPTY_LOGIN } from '@/lib/validation/camera';

import { LITERAL_INPUT_PROPS } from './input-props';

/** The `login` fields of the surrounding FormProvider. */
export function CameraLoginFields({ hint, onSubmit }: { hint: string; onSubmit: () => void }) {
  const { control, setFocus } = useFormContext<{ login: typeof EMPTY_LOGIN }>();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <FormTextField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name="login.username"
        label="Username"
        icon="person"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('login.password')}
      />
      <FormTextField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name="login.password"
        label="Password"
        icon="key"
        hint={hint}
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'visibilityOff' : 'visibility'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            iconSize={20}
            className="-mr-2.5"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
