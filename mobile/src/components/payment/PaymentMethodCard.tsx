import type { PaymentMethod } from '@noonplate/contracts';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';
import { formatCardExpiry, formatCardName } from '@/utils/paymentMethod';

interface PaymentMethodCardProps {
  paymentMethod: PaymentMethod;
  trailing: ReactNode;
}

export function PaymentMethodCard({
  paymentMethod,
  trailing,
}: PaymentMethodCardProps): ReactElement {
  return (
    <Card padding="compact">
      <SettingsRow
        icon="credit-card"
        title={formatCardName(paymentMethod)}
        subtitle={formatCardExpiry(paymentMethod)}
        trailing={trailing}
      />
    </Card>
  );
}
