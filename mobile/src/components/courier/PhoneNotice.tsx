import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsSmsAvailable } from '@/hooks/useServerConfig';

/** Renders only if the courier has no phone number and the server can verify one. */
export function PhoneNotice({
  onAddPhone,
}: {
  onAddPhone: () => void;
}): ReactNode {
  const { phone } = useCurrentUser().data;
  const isSmsAvailable = useIsSmsAvailable();
  return (
    isSmsAvailable &&
    !phone && (
      <Notice
        icon="phone"
        message="Add your phone number so dispatch can call you."
        action={{ label: 'Add', onPress: onAddPhone }}
      />
    )
  );
}
