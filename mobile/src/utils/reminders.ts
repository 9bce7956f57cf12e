import type { Order } from '@noonplate/contracts';
import {
  CUTOFF_LOCAL_TIME,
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
    const { dish, quantity } = order;
    const meal = quantity > 1 ? `${quantity} × ${dish.name}` : dish.name;
    return {
      orderId: order.id,
      title: `${formatLocalDate(order.date, 'weekday')}'s meal`,
      text: `${meal}, ${formatCents(order.subtotalCents)}. Swap or skip until ${formatLocalTime(CUTOFF_LOCAL_TIME)}.`,
      deviceTimeMs:
        Date.parse(order.cutoffAt) - REMINDER_LEAD_TIME_MS - clockOffsetMs,
    };
  });
}
