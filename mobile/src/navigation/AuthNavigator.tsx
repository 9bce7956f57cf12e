import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import type { AuthStackParams } from './authRoutes';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

const Stack = createStackNavigator<AuthStackParams>();

export function AuthNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
