import { createStackNavigator } from '@react-navigation/stack';

import { PlanLockScreen } from '@/app/modals/PlanLockScreen';

import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<{ PlanLock: undefined }>();

export function PlanLockNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="PlanLock" component={PlanLockScreen} />
    </Stack.Navigator>
  );
}
