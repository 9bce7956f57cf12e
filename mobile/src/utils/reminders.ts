import type { Order } from '@noonplate/contracts';
import {
  CUTOFF_LOCAL_TIME,
  formatReminder,
  PLANNED_STATES,
  REMINDER_LEAD_TIME_MS,
} from '@noonplate/contracts/constants';
import type { LocalReminder } from '@/platform/types';
import { formatLocalDate } from './localDate';
import { formatLocalTime } from './localTime';
import { formatCents } from './money';

/** One reminder per planned order. `clockOffsetMs` is server time minus device time. */
export function buildReminders(
  orders: (Order | null)[],
  clockOffsetMs: number,
): LocalReminder[] {
  return orders.flatMap(order => {
    if (!order?.dish || !PLANNED_STATES.includes(order.state)) {
      return [];
    }
    return {
      orderId: order.id,
      ...formatReminder({
        weekday: formatLocalDate(order.date, 'weekday'),
        dishName: order.dish.name,
        quantity: order.quantity,
        subtotal: formatCents(order.subtotalCents),
        cutoffTime: formatLocalTime(CUTOFF_LOCAL_TIME),
      }),
      deviceTimeMs:
        Date.parse(order.cutoffAt) - REMINDER_LEAD_TIME_MS - clockOffsetMs,
    };
  });
}
