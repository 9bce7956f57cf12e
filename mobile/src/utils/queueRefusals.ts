import type { CourierOrder } from '@noonplate/contracts';
import type { ApiErrorCode } from '@/types/ApiError';
import type { CourierAction, QueueEntry } from '@/types/courierQueue';
import { hasAllergenConflict } from './stops';

interface Refusal {
  orderIds: string[];
  title: string;
  message: string;
}

/** Each follows "wasn't" or "weren't". */
const OUTCOME_TEXTS: Record<CourierAction['type'], string> = {
  start: 'started',
  arrive: 'marked as arrived',
  photo: 'updated with your photo',
  deliver: 'marked delivered',
  fail: 'marked as failed',
  report: 'reported to dispatch',
};

const PHOTO_ERROR_CODES: (ApiErrorCode | undefined)[] = [
  'invalid_image',
  'payload_too_large',
  'photo_required',
];

/** `order` is undefined if it was reassigned or is from an earlier date. Each text suits one order or several. */
function describeCause(entry: QueueEntry, order?: CourierOrder): string {
  if (entry.refusalCode === 'not_found') {
    return 'Dispatch had changed your run. Check your notifications for what to do with the food.';
  }
  // The server alerts the admins when it refuses the delivery of a failed order.
  const advice =
    entry.action.type === 'deliver'
      ? "We've told dispatch that you handed the food over."
      : 'If you have the food, take it back to the kitchen.';
  if (!order) {
    return entry.action.type === 'deliver' &&
      entry.refusalCode === 'invalid_state'
      ? `Your update reached us after the refund. ${advice}`
      : "That run has ended, so there's nothing more to do.";
  }
  if (hasAllergenConflict(order)) {
    return `The dish was recalled for an allergy, and must not be eaten. ${advice}`;
  }
  if (order.state === 'failed') {
    return `Already canceled and refunded. ${advice}`;
  }
  if (order.state === 'delivered') {
    return "Already recorded as delivered, so there's nothing more to do.";
  }
  return PHOTO_ERROR_CODES.includes(entry.refusalCode)
    ? `We couldn't use the photo. Open ${order.address.street} and take another.`
    : `Open ${order.address.street} and try again.`;
}

function formatTitle(entries: [QueueEntry, ...QueueEntry[]]): string {
  const codes = entries.map(entry => entry.orderCode).join(', ');
  const outcome = OUTCOME_TEXTS[entries[0].action.type];
  return entries.length > 1
    ? `Orders ${codes} weren't ${outcome}`
    : `Order ${codes} wasn't ${outcome}`;
}

/** Describes each order's latest refused entry. Orders with the same action and cause share a refusal. */
export function describeRefusals(
  refusedEntries: QueueEntry[],
  runOrders: CourierOrder[],
): Refusal[] {
  const latestEntries = new Map(
    refusedEntries.map(entry => [entry.orderId, entry]),
  );
  const groups = new Map<
    string,
    { message: string; entries: [QueueEntry, ...QueueEntry[]] }
  >();
  for (const entry of latestEntries.values()) {
    const message = describeCause(
      entry,
      runOrders.find(({ id }) => id === entry.orderId),
    );
    const key = entry.action.type + message;
    const group = groups.get(key);
    if (group) {
      group.entries.push(entry);
    } else {
      groups.set(key, { message, entries: [entry] });
    }
  }
  return [...groups.values()].map(({ message, entries }) => ({
    orderIds: entries.map(entry => entry.orderId),
    title: formatTitle(entries),
    message,
  }));
}
