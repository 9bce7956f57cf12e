import type { Order } from '@noonplate/contracts';
import { formatLocalTime } from './localTime';

/** "Delivered at 12:14 PM". */
export function formatDeliveredTitle({ deliveredLocalTime }: Order): string {
  return deliveredLocalTime
    ? `Delivered at ${formatLocalTime(deliveredLocalTime)}`
    : 'Delivered';
}
