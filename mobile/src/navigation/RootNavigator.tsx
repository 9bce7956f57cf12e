import type { Role } from '@noonplate/contracts/constants';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { usePushNotifications } from '@/hooks/usePushNotifications';
import { useSession } from '@/hooks/useSession';
import { navigationTheme } from '@/theme';
import { AccountNavigator } from './AccountNavigator';
import { AuthNavigator } from './AuthNavigator';
import { CourierNavigator } from './CourierNavigator';
import { CustomerNavigator } from './CustomerNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { usePendingLink } from './usePendingLink';

type NavigatorName = Role | 'auth' | 'onboarding';

const NAVIGATORS: Record<NavigatorName, ComponentType> = {
  auth: AuthNavigator,
  onboarding: OnboardingNavigator,
  customer: CustomerNavigator,
  courier: CourierNavigator,
  chef: AccountNavigator,
  admin: AccountNavigator,
};

function NavigatorContainer({ name }: { name: NavigatorName }): ReactElement {
  const Navigator = NAVIGATORS[name];
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const role = name === 'auth' || name === 'onboarding' ? null : name;
  usePendingLink(navigationRef, isReady ? role : null);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}>
      <Navigator />
    </NavigationContainer>
  );
}

function SignedInNavigator(): ReactElement {
  const { data: user } = useCurrentUser();
  usePushNotifications(user);
  const name = user.onboardingStep === null ? user.role : 'onboarding';
  // The key discards the previous navigator's state.
  return <NavigatorContainer key={name} name={name} />;
}

export function RootNavigator(): ReactElement {
  return useSession() ? (
    <SignedInNavigator />
  ) : (
    <NavigatorContainer name="auth" />
  );
}
