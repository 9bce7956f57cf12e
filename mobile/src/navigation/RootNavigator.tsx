import type { Role } from '@noonplate/contracts/constants';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useCourierQueueCleanup } from '@/hooks/useCourierQueue';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { usePushNotifications } from '@/hooks/usePushNotifications';
import { useSession, useSessionEndReason } from '@/hooks/useSession';
import { AccountDeletedScreen } from '@/screens/auth/AccountDeletedScreen';
import { navigationTheme } from '@/theme';
import { AdminNavigator } from './AdminNavigator';
import { AuthNavigator } from './AuthNavigator';
import { ChefNavigator } from './ChefNavigator';
import { CourierNavigator } from './CourierNavigator';
import { CustomerNavigator } from './CustomerNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { useInviteLink } from './useInviteLink';
import { usePendingLink } from './usePendingLink';
import { useStaffInvitationLink } from './useStaffInvitationLink';

type NavigatorName = Role | 'auth' | 'onboarding';

const NAVIGATORS: Record<NavigatorName, ComponentType> = {
  auth: AuthNavigator,
  onboarding: OnboardingNavigator,
  customer: CustomerNavigator,
  courier: CourierNavigator,
  chef: ChefNavigator,
  admin: AdminNavigator,
};

function NavigatorContainer({ name }: { name: NavigatorName }): ReactElement {
  const Navigator = NAVIGATORS[name];
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const role = name === 'auth' || name === 'onboarding' ? null : name;
  usePendingLink(navigationRef, isReady ? role : null);
  const linkState = { isReady, isSignedIn: name !== 'auth' };
  useInviteLink(navigationRef, linkState);
  useStaffInvitationLink(navigationRef, linkState);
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
  useCourierQueueCleanup(user);
  const name = user.onboardingStep === null ? user.role : 'onboarding';
  // The key discards the previous navigator's state.
  return <NavigatorContainer key={name} name={name} />;
}

export function RootNavigator(): ReactElement {
  const session = useSession();
  const sessionEndReason = useSessionEndReason();
  if (session) {
    return <SignedInNavigator />;
  }
  return sessionEndReason === 'account_deleted' ? (
    <AccountDeletedScreen />
  ) : (
    <NavigatorContainer name="auth" />
  );
}
