import type { ReactElement } from 'react';
import { PartialErrorNotice } from '@/components/feedback/PartialErrorNotice';
import { useServerConfig } from '@/hooks/useServerConfig';

/** Accompanies a control that depends on `useIsSmsAvailable`, which is false after a failed request. */
export function PhoneOptionErrorNotice(): ReactElement {
  return (
    <PartialErrorNotice
      queries={[useServerConfig()]}
      message="We couldn't load phone sign-in."
    />
  );
}
