import { REFERRAL_REWARD_COINS } from '@noonplate/contracts/constants';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { SettingsRow } from '@/components/base/SettingsRow';
import { ProfileHeader } from '@/components/layout/ProfileHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useSignOut } from '@/hooks/useAuth';
import { usePendingSummary } from '@/hooks/useCourierQueue';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatStaffRole } from '@/utils/staffRole';
import { MealSettingsSection } from './MealSettingsSection';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation<
    NavigationProp<{
      Settings: undefined;
      Referrals: undefined;
      Support: undefined;
    }>
  >();
  const queryClient = useQueryClient();
  const { data: user } = useCurrentUser();
  const signOut = useSignOut();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const isStaff = user.role !== 'customer';
  const pendingSummary = usePendingSummary();

  function getSignOutMessage(): string {
    if (pendingSummary) {
      return `You have ${pendingSummary} not sent yet. If you sign out now, customers and dispatch won't know until you sign in again on this phone.`;
    }
    return isStaff
      ? "You'll need to sign in again to use Noonplate on this phone."
      : "Signing out doesn't stop your meals. Planned days are still charged and delivered.";
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title="Account" />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <ProfileHeader
        name={user.name}
        badge={isStaff && <Badge tone="info" label={formatStaffRole(user)} />}>
        <AppText
          color="textSecondary"
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle">
          {user.email}
        </AppText>
      </ProfileHeader>
      {!isStaff && <MealSettingsSection />}
      <TitledSection title="More">
        {!isStaff && (
          <SettingsRow
            icon="gift"
            title="Invite friends"
            subtitle={`Earn ${REFERRAL_REWARD_COINS} coins each`}
            onPress={() => navigation.navigate('Referrals')}
          />
        )}
        {!isStaff && (
          <SettingsRow
            icon="message-circle"
            title="Support"
            subtitle="Chat with us"
            onPress={() => navigation.navigate('Support')}
          />
        )}
        <SettingsRow
          icon="settings"
          title="Settings"
          subtitle={
            isStaff
              ? 'Profile and sign-in'
              : 'Notifications, sign-in, your data'
          }
          onPress={() => navigation.navigate('Settings')}
        />
        <SettingsRow
          icon="log-out"
          title="Sign out"
          trailing={null}
          onPress={() => setIsSignOutVisible(true)}
        />
      </TitledSection>
      <ConfirmSheet
        isVisible={isSignOutVisible}
        title="Sign out?"
        message={getSignOutMessage()}
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsSignOutVisible(false)}
      />
    </ScreenLayout>
  );
}
