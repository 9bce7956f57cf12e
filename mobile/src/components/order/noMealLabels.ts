import type { Order } from '@noonplate/contracts';
import type { SkipReason } from '@noonplate/contracts/constants';
import type { IconName } from '@/components/base/Icon';
import { SKIP_REASON_MESSAGES } from '@/constants/orderLabels';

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

/** `order` must be skipped or cancelled. */
export function getNoMealMessage({
  hasAvailableDish,
  skipReason,
  quantity,
}: Order): string {
  if (hasAvailableDish) {
    return "The menu now has a dish that suits you. There's no charge unless you add it.";
  }
  if (skipReason === 'sold_out' && quantity > 1) {
    return "No dish that suits you had enough portions left. There's no charge.";
  }
  return `${skipReason ? SKIP_REASON_MESSAGES[skipReason] : 'You canceled this meal.'} There's no charge.`;
}
