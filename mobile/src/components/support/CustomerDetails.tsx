import type { SupportCardCharge, SupportCustomer } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { TitledSection } from '@/components/layout/TitledSection';
import { PaymentSplit } from '@/components/order/PaymentSplit';
import { ALLERGEN_LABELS } from '@/constants/labels';
import { formatLocalDate } from '@/utils/localDate';
import { formatCents } from '@/utils/money';
import { OrderRow } from './OrderRow';

const CHARGE_STATUS_LABELS: Record<SupportCardCharge['status'], string> = {
  paid: 'Paid',
  pending: 'Not confirmed yet',
  refunded: 'Refunded',
  failed: "Didn't go through",
};

interface CustomerDetailsProps {
  customer: SupportCustomer;
  onOpenOrder: (orderId: string) => void;
}

export function CustomerDetails({
  customer: { order, cashCents, cardCharges },
  onOpenOrder,
}: CustomerDetailsProps): ReactElement {
  return (
    <>
      {order && (
        <OrderRow order={order} onPress={() => onOpenOrder(order.id)} />
      )}
      {order?.dish && (
        <AppText selectable color="textSecondary">
          {`Ingredients: ${order.dish.ingredients.join(', ')}.\nDeclared allergens: ${order.dish.allergens.map(allergen => ALLERGEN_LABELS[allergen]).join(', ') || 'none'}.`}
        </AppText>
      )}
      {order?.paymentStatus === 'paid' && (
        <PaymentSplit title="Paid with" split={order} />
      )}
      {!!order?.refundedCents && (
        <Notice
          tone="success"
          message={`${formatCents(order.refundedCents)} of this order went back to the wallet.`}
        />
      )}
      <TitledSection title="Wallet and latest card charges">
        <SettingsRow
          icon="pocket"
          title="Cash balance"
          trailing={
            <AppText variant="bodyStrong">{formatCents(cashCents)}</AppText>
          }
        />
        {cardCharges.map(({ id, date, status, orderCode, amountCents }) => (
          <SettingsRow
            key={id}
            icon="credit-card"
            title={orderCode ? `Order ${orderCode}` : 'Top-up'}
            subtitle={`${formatLocalDate(date, 'monthDay')} · ${CHARGE_STATUS_LABELS[status]}`}
            trailing={
              <AppText variant="bodyStrong">{formatCents(amountCents)}</AppText>
            }
          />
        ))}
      </TitledSection>
    </>
  );
}
