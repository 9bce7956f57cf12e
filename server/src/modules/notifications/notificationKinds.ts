import type {
  NotificationCategory,
  NotificationKind,
} from '@noonplate/contracts';

/** The toggle that mutes each kind's push. A `mandatory` kind cannot be muted and is also mailed. */
export const CATEGORY_BY_KIND: Record<
  NotificationKind,
  NotificationCategory | 'mandatory'
> = {
  meal_reminder: 'reminders',
  order_paid: 'orderUpdates',
  order_skipped: 'orderUpdates',
  dish_replaced: 'orderUpdates',
  dish_available: 'orderUpdates',
  out_for_delivery: 'deliveryUpdates',
  delivered: 'deliveryUpdates',
  delivery_failed: 'deliveryUpdates',
  payment_failed: 'mandatory',
  allergen_alert: 'mandatory',
};
