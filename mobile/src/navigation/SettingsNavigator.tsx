import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { ForgotPasswordScreen } from '@/screens/settings/ForgotPasswordScreen';
import { PasswordScreen } from '@/screens/settings/PasswordScreen';
import { PhoneScreen } from '@/screens/settings/PhoneScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { RemovePhoneScreen } from '@/screens/settings/RemovePhoneScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import type { SettingsStackParams } from './settingsRoutes';

const Stack = createStackNavigator<SettingsStackParams>();

/** Every signed-in stack registers this as `Settings`. */
export function SettingsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SettingsMenu" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="Phone" component={PhoneScreen} />
      <Stack.Screen name="RemovePhone" component={RemovePhoneScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
