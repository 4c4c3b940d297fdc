import type { StackScreenProps } from '@react-navigation/stack';
import { View } from 'react-native';

import { CodeForm } from '@/components/features/auth/CodeForm';
import { ResendCodeButton } from '@/components/features/auth/ResendCodeButton';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { PublicStackParams } from '@/lib/navigation/params';

export function SignInCodeScreen({
  navigation,
  route,
}: StackScreenProps<PublicStackParams, 'SignInCode'>) {
  const { email } = route.params;
  return (
    <Screen hasGradient contentClassName="gap-3 px-6 pt-2">
      <IconButton icon="back" label="Back" className="-ml-4" onPress={navigation.goBack} />
      <IconDisc icon="mail" tone="info" size={64} />
      <View className="gap-2 pb-4 pt-3">
        <Text role="heading" variant="screenTitle">
          Check your e-mail
        </Text>
        <Text variant="bodyLarge" color="muted">
          If <Text variant="heading">{email}</Text> has an account, a six-digit code is on its way.
          It works for 10 minutes.
        </Text>
      </View>
      <CodeForm email={email} />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
