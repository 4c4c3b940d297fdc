import { createStackNavigator } from '@react-navigation/stack';

import { SignInCodeScreen } from '@/app/public/SignInCodeScreen';
import { SignInScreen } from '@/app/public/SignInScreen';
import type { PublicStackParams } from '@/lib/navigation/params';

import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<PublicStackParams>();

export function PublicNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
