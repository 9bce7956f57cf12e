import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { openExternalUrl } from '@/utils/externalUrls';

/** Needs no connection. */
export function EmergencyNotice(): ReactElement {
  return (
    <Notice
      tone="error"
      title="Trouble breathing, swelling or feeling faint?"
      message="Use your epinephrine if you have it and call 911. Don't wait for us."
      action={{
        label: 'Call 911',
        onPress: () =>
          openExternalUrl(
            'tel:911',
            "We couldn't start the call. Dial 911 on any phone.",
          ),
      }}
    />
  );
}
