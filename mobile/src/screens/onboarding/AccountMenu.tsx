import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/base/IconButton';
import { SettingsRow } from '@/components/base/SettingsRow';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useSignOut } from '@/hooks/useAuth';
import { useCurrentUser } from '@/hooks/useCurrentUser';

interface AccountMenuProps {
  /** Omitted until the onboarding stack is mounted. */
  onOpenSettings?: () => void;
}

/** Replaces the Account tab until onboarding is complete. */
export function AccountMenu({
  onOpenSettings,
}: AccountMenuProps): ReactElement {
  const { email } = useCurrentUser().data;
  const signOut = useSignOut();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="user"
        label="Your account"
        onPress={() => setIsVisible(true)}
      />
      <ModalSheet
        isVisible={isVisible}
        title="Your account"
        subtitle={email}
        isDismissible={!signOut.isPending}
        onClose={() => setIsVisible(false)}>
        {onOpenSettings && (
          <SettingsRow
            icon="settings"
            title="Settings"
            subtitle="Fix your name or email, or delete your account"
            isDisabled={signOut.isPending}
            onPress={() => {
              setIsVisible(false);
              onOpenSettings();
            }}
          />
        )}
        <SettingsRow
          icon="log-out"
          title={signOut.isPending ? 'Signing out…' : 'Sign out'}
          subtitle="Nothing is ordered or charged until you finish"
          trailing={null}
          isDisabled={signOut.isPending}
          onPress={signOut.mutate}
        />
      </ModalSheet>
    </>
  );
}
