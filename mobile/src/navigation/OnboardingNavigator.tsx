import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AccountScreen } from '@/screens/account/AccountScreen';
import type { OnboardingStackParams } from './onboardingRoutes';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

const Stack = createStackNavigator<OnboardingStackParams>();

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Account" component={AccountScreen} />
    </Stack.Navigator>
  );
}
