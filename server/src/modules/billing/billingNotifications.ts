import type { FailReason } from '@noonplate/contracts';
import { formatDate, formatMoney } from '../../utils/format';
import type { NewNotification } from '../notifications/enqueue';
import { getSubtotalCents, type OrderRecord } from '../orders/orderRepository';

export type CutoffSkipReason = keyof typeof CUTOFF_SKIP_SENTENCES;

const CUTOFF_SKIP_SENTENCES = {
  no_safe_meal: 'The dish no longer fits your diet and allergies.',
  service_outage:
    "A problem on our side means we couldn't deliver it on time. We're sorry.",
};

const FAIL_SENTENCES: Record<FailReason, string> = {
  card_declined: 'Your card was declined.',
  no_card: "You have no card on file, and your wallet didn't cover the meal.",
  payment_timeout:
    "We couldn't get an answer from your bank. If a charge appears, we'll refund it.",
  customer_unavailable: "The courier couldn't reach you.",
  address_not_found: "The courier couldn't find your address.",
  access_denied: "The courier couldn't get into the building.",
  damaged: 'Your meal was damaged on the way.',
  other: 'Something went wrong on the way.',
  not_delivered: "Your meal didn't reach you.",
};

export function buildPaidNotification(order: OrderRecord): NewNotification {
  return {
    userId: order.userId,
    orderId: order.id,
    kind: 'order_paid',
    title: "Today's meal is locked in",
    text: `You paid ${formatMoney(getSubtotalCents(order))}. We'll tell you when it's on the way.`,
  };
}

export function buildCutoffSkipNotification(
  order: OrderRecord,
  reason: CutoffSkipReason,
): NewNotification {
  return {
    userId: order.userId,
    orderId: order.id,
    kind: 'order_skipped',
    title: `No meal on ${formatDate(order.date)}`,
    text: `${CUTOFF_SKIP_SENTENCES[reason]} You weren't charged.`,
  };
}

export function buildFailureNotification(
  order: OrderRecord,
  reason: FailReason,
  isPaymentFailure: boolean,
): NewNotification {
  const refundSentence =
    order.paymentStatus === 'paid'
      ? `We put ${formatMoney(getSubtotalCents(order))} back in your wallet.`
      : "You weren't charged.";
  return {
    userId: order.userId,
    orderId: order.id,
    kind: isPaymentFailure ? 'payment_failed' : 'delivery_failed',
    title: isPaymentFailure
      ? "Your payment didn't go through"
      : "We couldn't deliver your meal",
    text: `${FAIL_SENTENCES[reason]} ${isPaymentFailure ? `No meal is coming on ${formatDate(order.date)}.` : refundSentence}`,
  };
}
