import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { showToast } from '@/store/toasts';

function callEmergencyNumber(): void {
  Linking.openURL('tel:911').catch(() =>
    showToast({
      message: "We couldn't start the call. Dial 911 on any phone.",
    }),
  );
}

/** Needs no connection. */
export function EmergencyNotice(): ReactElement {
  return (
    <Notice
      tone="error"
      title="Trouble breathing, swelling or feeling faint?"
      message="Use your epinephrine if you have it and call 911. Don't wait for us."
      action={{ label: 'Call 911', onPress: callEmergencyNumber }}
    />
  );
}
