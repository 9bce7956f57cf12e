import type { Order } from '@noonplate/contracts';
import { isPaymentFailure } from '@noonplate/contracts/constants';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { FAIL_REASON_MESSAGES } from '@/constants/orderLabels';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { formatTimeWindow } from '@/utils/localTime';
import { formatCents } from '@/utils/money';
import { DeliveredCard } from './DeliveredCard';
import { DeliveredRecallNotice, RecallNotice } from './RecallNotice';

function formatRefundMessage({ refundedCents }: Order): string {
  return refundedCents > 0
    ? `We put ${formatCents(refundedCents)} back in your wallet.`
    : "You weren't charged, and you keep your coins and wallet cash.";
}

/** The progress of an order after its cutoff, with its next action. */
export function OrderStatus({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const openTracking = (): void =>
    navigation.navigate('Tracking', { orderId: order.id });
  const isPaid = order.paymentStatus === 'paid';
  const arrivalMessage = `Delivery window: ${formatTimeWindow(order.address.windowStart, order.address.windowEnd)}`;

  if (order.failReason === 'allergen_conflict') {
    return (
      <RecallNotice
        orderId={order.id}
        message={`It contains something you're allergic to, so we stopped the order. ${formatRefundMessage(order)}`}
      />
    );
  }
  if (order.state === 'failed') {
    const cardAction =
      isPaymentFailure(order.failReason) &&
      order.failReason !== 'payments_unavailable'
        ? { label: 'See cards', onPress: () => navigation.navigate('Cards') }
        : undefined;
    return (
      <Notice
        tone="error"
        title={isPaid ? "This meal didn't reach you" : 'No meal is coming'}
        message={`${FAIL_REASON_MESSAGES[order.failReason ?? 'not_delivered']} ${formatRefundMessage(order)}`}
        action={
          isPaid ? { label: 'Details', onPress: openTracking } : cardAction
        }
      />
    );
  }
  if (order.state === 'delivered') {
    return (
      <>
        <DeliveredRecallNotice order={order} />
        <DeliveredCard
          order={order}
          onOpenTracking={openTracking}
          onRate={() => navigation.navigate('RateMeal', { orderId: order.id })}
        />
      </>
    );
  }
  if (order.state === 'out_for_delivery') {
    return (
      <>
        <Notice
          icon="truck"
          title="Your courier is heading over"
          message={arrivalMessage}
        />
        <AppButton
          icon="navigation"
          label="Track delivery"
          onPress={openTracking}
        />
      </>
    );
  }
  if (!isPaid) {
    return (
      <Notice
        icon="clock"
        title="Payment in progress"
        message={`We're charging ${formatCents(order.subtotalCents)}. Cooking starts once it goes through.`}
      />
    );
  }
  return (
    <Notice
      tone="success"
      title={
        order.state === 'preparing'
          ? 'The chef is making your meal'
          : 'Paid and sent to the kitchen'
      }
      message={arrivalMessage}
      action={{ label: 'Track', onPress: openTracking }}
    />
  );
}
