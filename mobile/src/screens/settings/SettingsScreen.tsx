import type { ReactElement } from 'react';
import { PhoneOptionErrorNotice } from '@/components/auth/PhoneOptionErrorNotice';
import { SettingsRow } from '@/components/base/SettingsRow';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsSmsAvailable } from '@/hooks/useServerConfig';
import type { SettingsScreenProps } from '@/navigation/settingsRoutes';
import { formatPhone } from '@/utils/phone';

export function SettingsScreen({
  navigation,
}: SettingsScreenProps<'SettingsMenu'>): ReactElement {
  const { data: user, refetch } = useCurrentUser();
  const isSmsAvailable = useIsSmsAvailable();
  const isCustomer = user.role === 'customer';

  return (
    <StackScreenLayout title="Settings" onRefresh={refetch}>
      <TitledSection title="Profile and sign-in">
        <SettingsRow
          icon="user"
          title="Profile"
          subtitle={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
        <SettingsRow
          icon="lock"
          title="Password"
          subtitle={user.hasPassword ? 'Change your password' : 'Not set'}
          onPress={() => navigation.navigate('Password')}
        />
        {(isSmsAvailable || !!user.phone) && (
          <SettingsRow
            icon="smartphone"
            title="Phone"
            subtitle={user.phone ? formatPhone(user.phone) : 'Not added'}
            onPress={() =>
              navigation.navigate(isSmsAvailable ? 'Phone' : 'RemovePhone')
            }
          />
        )}
        <PhoneOptionErrorNotice />
      </TitledSection>
      {isCustomer && user.onboardingStep === null && (
        <TitledSection title="Your meals">
          <SettingsRow
            icon="bell"
            title="Notifications"
            subtitle="Choose what we tell you about"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <SettingsRow
            icon="shield"
            title="Diet and allergies"
            subtitle="What we pick for you"
            onPress={() => navigation.navigate('Preferences')}
          />
          <SettingsRow
            icon="map-pin"
            title="Addresses"
            subtitle="Where and when we deliver"
            onPress={() => navigation.navigate('Addresses')}
          />
        </TitledSection>
      )}
      <TitledSection title="App">
        <SettingsRow
          icon="info"
          title="About"
          subtitle="Version, legal and credits"
          onPress={() => navigation.navigate('About')}
        />
      </TitledSection>
      {isCustomer && (
        <TitledSection title="Your data">
          <SettingsRow
            icon="trash-2"
            title="Delete account"
            subtitle="Close your account and remove your data"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </TitledSection>
      )}
    </StackScreenLayout>
  );
}
