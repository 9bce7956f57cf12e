import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { startPhoneCall } from '@/utils/phoneCalls';

/** Needs no connection. */
export function EmergencyNotice(): ReactElement {
  return (
    <Notice
      tone="error"
      title="Trouble breathing, swelling or feeling faint?"
      message="Use your epinephrine if you have it and call 911. Don't wait for us."
      action={{ label: 'Call 911', onPress: () => startPhoneCall('911') }}
    />
  );
}
