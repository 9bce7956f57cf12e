import type { Order } from '@noonplate/contracts';
import type { SkipReason } from '@noonplate/contracts/constants';
import type { IconName } from '@/components/base/Icon';

interface NoMealLabel {
  icon: IconName;
  title: string;
}

export const UNPLANNED_LABEL: NoMealLabel = {
  icon: 'calendar',
  title: 'Not planned yet',
};

const NO_MEAL_LABELS: Record<SkipReason | 'cancelled', NoMealLabel> = {
  customer: { icon: 'skip-forward', title: 'Meal skipped' },
  day_off: { icon: 'moon', title: 'Day off' },
  paused: { icon: 'pause', title: 'Paused' },
  no_safe_meal: { icon: 'shield', title: 'No safe meal today' },
  sold_out: { icon: 'slash', title: 'Sold out' },
  metro_inactive: { icon: 'map', title: 'No delivery' },
  service_outage: { icon: 'alert-triangle', title: 'We missed this meal' },
  cancelled: { icon: 'x', title: 'Meal canceled' },
};

/** `order` must be skipped or cancelled. */
export function getNoMealLabel(order: Order): NoMealLabel {
  return order.hasAvailableDish
    ? { icon: 'plus-circle', title: 'A dish is now available' }
    : NO_MEAL_LABELS[order.skipReason ?? 'cancelled'];
}
