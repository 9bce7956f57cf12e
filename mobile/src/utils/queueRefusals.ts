import type { CourierOrder } from '@noonplate/contracts';
import type { ApiErrorCode } from '@/types/ApiError';
import type { CourierAction, QueueEntry } from '@/types/courierQueue';
import { hasAllergenConflict } from './stops';

interface Refusal {
  orderId: string;
  title: string;
  message: string;
}

const OUTCOME_TEXTS: Record<CourierAction['type'], string> = {
  start: "wasn't started",
  arrive: "wasn't marked as arrived",
  photo: "didn't get your photo",
  deliver: "wasn't marked delivered",
  fail: "wasn't marked as failed",
  report: "wasn't reported to dispatch",
};

const PHOTO_ERROR_CODES: (ApiErrorCode | undefined)[] = [
  'invalid_image',
  'payload_too_large',
  'photo_required',
];

function describeCause(entry: QueueEntry, order?: CourierOrder): string {
  if (!order || entry.refusalCode === 'not_found') {
    return 'Dispatch took it off your run. Check your notifications for what to do with the meal.';
  }
  // The server alerts the admins when it refuses the delivery of a failed order.
  const advice =
    entry.action.type === 'deliver'
      ? "We've told dispatch that you handed it over."
      : 'If you have it, take it back to the kitchen.';
  if (hasAllergenConflict(order)) {
    return `It was recalled for an allergy, and must not be eaten. ${advice}`;
  }
  if (order.state === 'failed') {
    return `It had already been canceled and refunded. ${advice}`;
  }
  if (order.state === 'delivered') {
    return "It's recorded as delivered, so there's nothing more to do.";
  }
  return PHOTO_ERROR_CODES.includes(entry.refusalCode)
    ? `We couldn't use the photo. Open ${order.address.street} and take another.`
    : `Open ${order.address.street} and try again.`;
}

/** Returns one refusal per order, for its latest refused entry. */
export function describeRefusals(
  refusedEntries: QueueEntry[],
  runOrders: CourierOrder[],
): Refusal[] {
  const latestEntries = new Map(
    refusedEntries.map(entry => [entry.orderId, entry]),
  );
  return [...latestEntries].map(([orderId, entry]) => ({
    orderId,
    title: `Order ${entry.orderCode} ${OUTCOME_TEXTS[entry.action.type]}`,
    message: describeCause(
      entry,
      runOrders.find(({ id }) => id === orderId),
    ),
  }));
}
