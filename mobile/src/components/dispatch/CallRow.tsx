import type { ReactNode } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { formatPhone } from '@/utils/phone';
import { startPhoneCall } from '@/utils/phoneCalls';

/** Renders nothing when `phone` is null. */
export function CallRow({
  phone,
  subtitle,
}: {
  phone: string | null;
  subtitle?: string;
}): ReactNode {
  return (
    phone !== null && (
      <SettingsRow
        icon="phone"
        title={`Call ${formatPhone(phone)}`}
        subtitle={subtitle}
        onPress={() => startPhoneCall(phone)}
      />
    )
  );
}
