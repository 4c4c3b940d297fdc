import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Text } from '@/components/ui/Text';
import { usePasskeySignIn } from '@/hooks/auth/usePasskeySignIn';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/lib/api/errors';

export function PasskeySignIn() {
  const { passkeys } = useServices();
  const signIn = usePasskeySignIn();
  if (!passkeys.isSupported) return null;
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text color="muted">or</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <Button
        label="Use a passkey"
        icon="passkey"
        variant="outline"
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.isError && <ErrorBanner message={getErrorMessage(signIn.error)} />}
    </View>
  );
}
