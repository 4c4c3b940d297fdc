import type { StackScreenProps } from '@react-navigation/stack';
import { View } from 'react-native';

import { AppLogo } from '@/components/features/auth/AppLogo';
import { EmailForm } from '@/components/features/auth/EmailForm';
import { PasskeySignIn } from '@/components/features/auth/PasskeySignIn';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { PublicStackParams } from '@/lib/navigation/params';

export function SignInScreen({ navigation }: StackScreenProps<PublicStackParams, 'SignIn'>) {
  return (
    <Screen hasGradient contentClassName="gap-4 px-6 pt-16">
      <AppLogo />
      <View className="gap-2 pb-3 pt-2">
        <Text role="heading" variant="screenTitle">
          Sign in to Yardlight
        </Text>
        <Text variant="bodyLarge" color="muted">
          Know what happens on your property, the moment it happens.
        </Text>
      </View>
      <EmailForm onCodeSent={(email) => navigation.navigate('SignInCode', { email })} />
      <PasskeySignIn />
      <Text color="muted" className="mt-auto pt-6 text-center">
        New here? Ask an owner to invite you.
      </Text>
    </Screen>
  );
}
