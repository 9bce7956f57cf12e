import { type FailReason, isPaymentFailure } from '@noonplate/contracts';
import { compact } from 'es-toolkit';
import { formatDate, formatMoney, formatWeekday } from '../../utils/format';
import type { NewNotification } from '../notifications/enqueue';
import { getSubtotalCents, type OrderRecord } from '../orders/orderRepository';

export type CutoffSkipReason = keyof typeof CUTOFF_SKIP_SENTENCES;

const CUTOFF_SKIP_SENTENCES = {
  no_safe_meal: 'The dish no longer fits your diet and allergies.',
  sold_out:
    "The kitchen took your dish off the menu too late for us to replace it. We're sorry.",
  metro_inactive: "We've stopped delivering to your area for now.",
  service_outage:
    "A problem on our side means we couldn't deliver it on time. We're sorry.",
};

const FAIL_SENTENCES: Record<FailReason, string> = {
  card_declined: 'Your card was declined.',
  no_card: "You have no card on file, and your wallet didn't cover the meal.",
  payment_timeout:
    "We couldn't get an answer from your bank. If a charge appears, we'll refund it.",
  payments_unavailable:
    "We couldn't take card payments, and your wallet didn't cover the meal. You weren't charged.",
  customer_unavailable: "The courier couldn't reach you.",
  address_not_found: "The courier couldn't find your address.",
  access_denied: "The courier couldn't get into the building.",
  damaged: 'Your meal was damaged on the way.',
  other: 'Something went wrong on the way.',
  not_delivered: "Your meal didn't reach you.",
  kitchen_shortage: "The kitchen ran out of your dish. We're sorry.",
  allergen_conflict:
    "We stopped the delivery because of your allergy. If it still reaches you, don't eat it.",
};

export function formatRefundSentence(amountCents: number): string {
  return `We put ${formatMoney(amountCents)} back in your wallet.`;
}

export function buildPaidNotification(order: OrderRecord): NewNotification {
  return {
    userId: order.userId,
    orderId: order.id,
    kind: 'order_paid',
    title: `${formatWeekday(order.date)}'s meal is locked in`,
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

export function buildDoNotEatNotification(
  order: OrderRecord,
  text: string,
): NewNotification {
  return {
    userId: order.userId,
    orderId: order.id,
    kind: 'allergen_alert',
    title: `Do not eat ${formatWeekday(order.date)}'s meal`,
    text,
  };
}

export function buildFailureNotification(
  order: OrderRecord,
  reason: FailReason,
  causeSentence?: string,
): NewNotification {
  const recipient = { userId: order.userId, orderId: order.id };
  if (isPaymentFailure(reason)) {
    return {
      ...recipient,
      kind: 'payment_failed',
      title: "Your payment didn't go through",
      text: `${FAIL_SENTENCES[reason]} No meal is coming on ${formatDate(order.date)}.`,
    };
  }
  const refundSentence =
    order.paymentStatus === 'paid'
      ? formatRefundSentence(getSubtotalCents(order))
      : "You weren't charged.";
  const text = compact([
    causeSentence,
    FAIL_SENTENCES[reason],
    refundSentence,
  ]).join(' ');
  return reason === 'allergen_conflict'
    ? buildDoNotEatNotification(order, text)
    : {
        ...recipient,
        kind: 'delivery_failed',
        title: "We couldn't deliver your meal",
        text,
      };
}
