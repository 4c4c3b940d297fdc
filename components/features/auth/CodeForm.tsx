import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCodeForm } from '@/hooks/auth/useCodeForm';

export function CodeForm({ email }: { email: string }) {
  const { control, formError, isSubmitting, submitForm } = useCodeForm(email);
  return (
    <View className="gap-4">
      <ErrorBanner message={formError} />
      <FormTextField
        control={control}
        name="code"
        label="Six-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={16}
        inputClassName="text-center font-semibold text-[24px] tracking-[8px]"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
    </View>
  );
}
