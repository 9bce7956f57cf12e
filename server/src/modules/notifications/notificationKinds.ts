import type {
  NotificationCategory,
  NotificationKind,
} from '@noonplate/contracts';

/** The toggle that mutes each kind's push. An `unmutable` kind has none; a `mandatory` kind has none and is also mailed. */
export const CATEGORY_BY_KIND: Record<
  NotificationKind,
  NotificationCategory | 'mandatory' | 'unmutable'
> = {
  meal_reminder: 'reminders',
  order_paid: 'orderUpdates',
  order_skipped: 'orderUpdates',
  dish_replaced: 'orderUpdates',
  dish_available: 'orderUpdates',
  preparing: 'orderUpdates',
  out_for_delivery: 'deliveryUpdates',
  courier_arrived: 'deliveryUpdates',
  run_updated: 'deliveryUpdates',
  delivered: 'deliveryUpdates',
  delivery_failed: 'deliveryUpdates',
  top_up_completed: 'orderUpdates',
  coins_earned: 'orderUpdates',
  support_reply: 'unmutable',
  support_urgent: 'mandatory',
  delivery_problem: 'unmutable',
  top_up_failed: 'mandatory',
  card_refunded: 'mandatory',
  schedule_paused: 'mandatory',
  service_resumed: 'mandatory',
  payment_failed: 'mandatory',
  allergen_alert: 'mandatory',
};
