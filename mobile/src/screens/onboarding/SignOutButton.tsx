import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/base/IconButton';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useSignOut } from '@/hooks/useAuth';

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="log-out"
        label="Sign out"
        size={20}
        color="textSecondary"
        onPress={() => setIsConfirmVisible(true)}
      />
      <ConfirmSheet
        isVisible={isConfirmVisible}
        title="Finish later?"
        message="Sign in again whenever you're ready. Nothing is ordered or charged until you finish."
        confirmLabel="Sign out"
        cancelLabel="Keep going"
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirmVisible(false)}
      />
    </>
  );
}
