import type { Order } from '@noonplate/contracts';
import { isPaymentFailure } from '@noonplate/contracts/constants';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { FAIL_REASON_MESSAGES } from '@/constants/orderLabels';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useHasTimePassed } from '@/hooks/useServerNow';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { computeWindowEndMs } from '@/utils/cutoff';
import { formatTimeWindow } from '@/utils/localTime';
import { formatCents } from '@/utils/money';
import { formatRefundMessage } from '@/utils/orderOutcome';
import { DeliveredCard } from './DeliveredCard';
import { RecallNotice } from './RecallNotice';

const LATE_TITLE = "Sorry, we're running late";

/** The progress of an order after its cutoff, with its next action. */
export function OrderStatus({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const openTracking = (): void =>
    navigation.navigate('Tracking', { orderId: order.id });
  const isPaid = order.paymentStatus === 'paid';
  const isOnline = useIsOnline();
  // Offline, the cached order may since have been delivered.
  const isLate = useHasTimePassed(computeWindowEndMs(order)) && isOnline;
  const timeWindow = formatTimeWindow(
    order.address.windowStart,
    order.address.windowEnd,
  );
  const arrivalMessage = isLate
    ? `It was due ${timeWindow}. If it doesn't arrive, we'll refund you.`
    : `Arrives ${timeWindow}`;

  if (order.isRecalled) {
    return <RecallNotice order={order} />;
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
      <DeliveredCard
        order={order}
        onOpenTracking={openTracking}
        onRate={() => navigation.navigate('RateMeal', { orderId: order.id })}
      />
    );
  }
  if (order.state === 'out_for_delivery') {
    return (
      <>
        <Notice
          tone={isLate ? 'warning' : 'info'}
          icon="truck"
          title={isLate ? LATE_TITLE : 'Your courier is heading over'}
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
  const kitchenTitle =
    order.state === 'preparing'
      ? 'The chef is making your meal'
      : 'Paid and sent to the kitchen';
  return (
    <Notice
      tone={isLate ? 'warning' : 'success'}
      title={isLate ? LATE_TITLE : kitchenTitle}
      message={arrivalMessage}
      action={{ label: 'Track', onPress: openTracking }}
    />
  );
}
