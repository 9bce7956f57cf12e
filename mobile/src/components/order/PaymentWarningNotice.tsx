import type { Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { PaymentsUnavailableNotice } from '@/components/payment/PaymentsUnavailableNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCheckoutQuote } from '@/hooks/useOrders';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { formatCutoffTime } from '@/utils/cutoff';
import { formatCents } from '@/utils/money';

const WARNING_TITLES = {
  no_card: 'This meal needs a card',
  card_expired: 'Your card is out of date',
  card_declined: 'Your card was declined last time',
};

/** Renders nothing unless the payment of the open `order` is likely to fail. */
export function PaymentWarningNotice({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation<CustomerNavigation>();
  const isOnline = useIsOnline();
  const { data: quote } = useCheckoutQuote(order);

  if (!quote?.paymentWarning) {
    return null;
  }
  if (quote.paymentWarning === 'payments_unavailable') {
    return (
      <PaymentsUnavailableNotice
        message={`Your wallet is ${formatCents(quote.cardCents)} short. Unless card payments are back by ${formatCutoffTime(order)}, this meal won't be sent.`}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={WARNING_TITLES[quote.paymentWarning]}
      message={`If we can't charge ${formatCents(quote.cardCents)} at ${formatCutoffTime(order)}, this meal won't be sent.`}
      action={{
        label: quote.card ? 'Fix card' : 'Add card',
        isDisabled: !isOnline,
        onPress: () => navigation.navigate(quote.card ? 'Cards' : 'AddCard'),
      }}
    />
  );
}
