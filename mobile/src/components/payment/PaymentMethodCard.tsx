import type { PaymentMethod } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';

export function PaymentMethodCard({
  paymentMethod: { brand, last4, expMonth, expYear },
}: {
  paymentMethod: PaymentMethod;
}): ReactElement {
  return (
    <Card padding="compact">
      <SettingsRow
        icon="credit-card"
        title={`${brand} ending in ${last4}`}
        subtitle={`Expires ${expMonth}/${expYear}`}
        trailing={<Badge tone="success" label="Saved" />}
      />
    </Card>
  );
}
