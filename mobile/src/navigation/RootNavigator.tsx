import type { Role } from '@noonplate/contracts/constants';
import { NavigationContainer } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { usePushNotifications } from '@/hooks/usePushNotifications';
import { useSession } from '@/hooks/useSession';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { navigationTheme } from '@/theme';
import { AuthNavigator } from './AuthNavigator';
import { CourierNavigator } from './CourierNavigator';
import { CustomerNavigator } from './CustomerNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

type NavigatorName = Role | 'auth' | 'onboarding';

const NAVIGATORS: Record<NavigatorName, ComponentType> = {
  auth: AuthNavigator,
  onboarding: OnboardingNavigator,
  customer: CustomerNavigator,
  courier: CourierNavigator,
  chef: AccountScreen,
  admin: AccountScreen,
};

function NavigatorContainer({ name }: { name: NavigatorName }): ReactElement {
  const Navigator = NAVIGATORS[name];
  // The key discards the previous navigator's state.
  return (
    <NavigationContainer
      key={name}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}>
      <Navigator />
    </NavigationContainer>
  );
}

function SignedInNavigator(): ReactElement {
  const { data: user } = useCurrentUser();
  const isOnboarded = user.onboardingStep === null;
  usePushNotifications(isOnboarded);
  return <NavigatorContainer name={isOnboarded ? user.role : 'onboarding'} />;
}

export function RootNavigator(): ReactElement {
  return useSession() ? (
    <SignedInNavigator />
  ) : (
    <NavigatorContainer name="auth" />
  );
}
