import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createStackNavigator<{
  Account: undefined;
  Settings: undefined;
}>();

export function AccountNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Settings" component={SettingsNavigator} />
    </Stack.Navigator>
  );
}
