import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useSessionEndReason } from '@/hooks/useSession';
import { AcceptInvitationScreen } from '@/screens/auth/AcceptInvitationScreen';
import { PhoneSignInScreen } from '@/screens/auth/PhoneSignInScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WaitlistScreen } from '@/screens/auth/WaitlistScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import type { AuthStackParams } from './authRoutes';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

const Stack = createStackNavigator<AuthStackParams>();

export function AuthNavigator(): ReactElement {
  const hasSessionEnded = useSessionEndReason() !== null;
  return (
    <Stack.Navigator
      initialRouteName={hasSessionEnded ? 'SignIn' : 'Welcome'}
      screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen
        name="AcceptInvitation"
        component={AcceptInvitationScreen}
      />
      <Stack.Screen name="Waitlist" component={WaitlistScreen} />
    </Stack.Navigator>
  );
}
