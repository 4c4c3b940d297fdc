import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { useEmailForm } from '@/hooks/auth/useEmailForm';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const { control, formError, isEmailValid, isSubmitting, submitForm } = useEmailForm(onCodeSent);
  return (
    <View className="gap-4">
      <ErrorBanner message={formError} />
      <FormTextField
        control={control}
        name="email"
        label="Work e-mail"
        icon="mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
        trailing={isEmailValid && <Icon name="checkCircle" color="success" />}
      />
      <Button label="E-mail me a code" isLoading={isSubmitting} onPress={submitForm} />
    </View>
  );
}
