import type { Order } from '@noonplate/contracts';
import { formatLocalTime } from './localTime';
import { formatCents } from './money';

/** "Delivered at 12:14 PM". */
export function formatDeliveredTitle({ deliveredLocalTime }: Order): string {
  return deliveredLocalTime
    ? `Delivered at ${formatLocalTime(deliveredLocalTime)}`
    : 'Delivered';
}

/** `order` must be failed or credited. */
export function formatRefundMessage({ refundedCents }: Order): string {
  return refundedCents > 0
    ? `We put ${formatCents(refundedCents)} back in your wallet.`
    : "You weren't charged, and you keep your coins and wallet cash.";
}
