import {
  CUTOFF_LOCAL_TIME,
  type Order,
  type Tracking,
} from '@noonplate/contracts';
import { subMinutes } from 'date-fns';
import {
  formatDate,
  formatList,
  formatLocalTime,
  formatMoney,
} from '../../utils/format';
import { splitWords } from '../../utils/text';
import type { MessageRecord } from './supportRepository';

const RECENT_MESSAGE_MINUTES = 30;
const EMERGENCY_ADVICE =
  'Stop eating the meal. If you have trouble breathing, swelling of the face or throat, or feel faint, use your epinephrine if you have it and call 911 now. Don’t wait for our reply.';
const REACTION_PATTERN =
  /\b(allergic reaction|anaphyla\w+|epi ?pen|hives|(cant|can ?not|trouble|difficulty|(hard|struggling) to|short(ness)? of) breath\w*|swollen (throat|lips?|tongue|face)|(throat|lips?|tongue|face) (\w+ ){0,2}(swell\w*|swollen|closing))\b/;

/** Detects a reaction that is reported under another topic. */
export function mentionsAllergicReaction(text: string): boolean {
  return REACTION_PATTERN.test(splitWords(text).join(' '));
}

function formatTimeRange(startTime: string, endTime: string): string {
  return `between ${formatLocalTime(startTime)} and ${formatLocalTime(endTime)}`;
}

function describeState(
  order: Order,
  { eta, hasCourierArrived }: Tracking,
): string {
  const deliveryWindow = formatTimeRange(
    order.address.windowStart,
    order.address.windowEnd,
  );
  switch (order.state) {
    case 'recommended':
    case 'confirmed':
      return `is planned to arrive ${deliveryWindow}. You can change or skip it until ${formatLocalTime(CUTOFF_LOCAL_TIME)} ${order.timezoneLabel} that day, and nothing is charged before then.`;
    case 'skipped':
      return 'was skipped, so there’s no charge.';
    case 'cancelled':
      return 'was canceled, so there’s no charge.';
    case 'locked':
      return order.paymentStatus === 'paid'
        ? `is paid and should arrive ${deliveryWindow}.`
        : 'is locked, and we’re still confirming the payment.';
    case 'preparing':
      return `is being cooked and should arrive ${deliveryWindow}.`;
    case 'out_for_delivery':
      return hasCourierArrived
        ? 'is with your courier, who has arrived at your address.'
        : `is on the way and should arrive ${eta ? formatTimeRange(eta.earliestLocalTime, eta.latestLocalTime) : deliveryWindow}.`;
    case 'delivered':
      return order.deliveredLocalTime
        ? `was delivered at ${formatLocalTime(order.deliveredLocalTime)}.`
        : 'was delivered.';
    case 'failed':
      return order.paymentStatus === 'failed'
        ? 'wasn’t sent, because the payment didn’t go through.'
        : 'couldn’t be delivered.';
  }
}

export function describeOrder(order: Order, tracking: Tracking): string {
  const recall = order.isRecalled
    ? ` Do not eat it: it contains ${formatList(order.recallAllergyNames ?? []) || 'an allergen'}.`
    : '';
  const refund =
    order.refundedCents > 0
      ? ` We returned ${formatMoney(order.refundedCents)} to your wallet.`
      : '';
  return `Your order ${order.dish ? `of ${order.dish.name} ` : ''}for ${formatDate(order.date)} ${describeState(order, tracking)}${recall}${refund}`;
}

/** Returns null for a reply that would repeat a recent one or, emergency advice aside, interrupt an agent. */
export function composeAutomaticReply(
  orderDescription: string | null,
  needsEmergencyAdvice: boolean,
  earlierMessages: MessageRecord[],
  now: Date,
): string | null {
  const recentSince = subMinutes(now, RECENT_MESSAGE_MINUTES);
  const recentMessages = earlierMessages.filter(
    message => message.createdAt > recentSince,
  );
  const isAgentActive = recentMessages.some(
    ({ fromRole, isAutomatic }) => fromRole === 'agent' && !isAutomatic,
  );
  if (isAgentActive && !needsEmergencyAdvice) return null;
  const text = [
    needsEmergencyAdvice && EMERGENCY_ADVICE,
    orderDescription,
    'We have your message, and someone on our team will answer here.',
  ]
    .filter(Boolean)
    .join('\n\n');
  const previousReply = recentMessages.findLast(message => message.isAutomatic);
  return previousReply?.text.endsWith(text) ? null : text;
}
