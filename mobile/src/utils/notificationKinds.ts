import type { Notification } from '@noonplate/contracts';
import type { NotificationKind } from '@noonplate/contracts/constants';
import type { FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { Tone } from '@/theme';

interface KindConfig {
  icon: FeatherIconName;
  tone: Tone;
  /** A path of `navigation/links.ts`. */
  path: string;
}

const DAY = 'orders/:orderId/day';
const DETAIL = 'orders/:orderId';
const TRACKING = 'orders/:orderId/tracking';
const WALLET = 'wallet';
const WEEK = 'week';

const CONFIG_BY_KIND: Record<NotificationKind, KindConfig> = {
  meal_reminder: { icon: 'clock', tone: 'warning', path: DAY },
  order_paid: { icon: 'lock', tone: 'info', path: DAY },
  order_skipped: { icon: 'skip-forward', tone: 'neutral', path: DAY },
  dish_replaced: { icon: 'repeat', tone: 'info', path: DAY },
  dish_available: { icon: 'plus-circle', tone: 'success', path: DAY },
  preparing: { icon: 'thermometer', tone: 'info', path: TRACKING },
  out_for_delivery: { icon: 'truck', tone: 'info', path: TRACKING },
  courier_arrived: { icon: 'map-pin', tone: 'info', path: TRACKING },
  run_updated: { icon: 'list', tone: 'info', path: 'run' },
  delivered: { icon: 'check-circle', tone: 'success', path: TRACKING },
  delivery_failed: { icon: 'x-circle', tone: 'error', path: DETAIL },
  payment_failed: { icon: 'credit-card', tone: 'error', path: DETAIL },
  allergen_alert: { icon: 'alert-triangle', tone: 'error', path: DETAIL },
  schedule_paused: { icon: 'pause-circle', tone: 'error', path: WEEK },
  service_resumed: { icon: 'play-circle', tone: 'success', path: WEEK },
  top_up_completed: { icon: 'plus-circle', tone: 'success', path: WALLET },
  top_up_failed: { icon: 'credit-card', tone: 'error', path: WALLET },
  card_refunded: { icon: 'rotate-ccw', tone: 'info', path: WALLET },
  support_reply: { icon: 'message-circle', tone: 'info', path: 'support' },
  support_urgent: { icon: 'alert-triangle', tone: 'error', path: 'support' },
  coins_earned: { icon: 'award', tone: 'success', path: WALLET },
};

/** For a kind that the server added after this version of the app was installed. */
const DEFAULT_CONFIG: KindConfig = {
  icon: 'bell',
  tone: 'neutral',
  path: 'notifications',
};

export function getKindConfig(kind: NotificationKind): KindConfig {
  return kind in CONFIG_BY_KIND ? CONFIG_BY_KIND[kind] : DEFAULT_CONFIG;
}

export function getNotificationPath({
  kind,
  orderId,
}: Pick<Notification, 'kind' | 'orderId'>): string {
  const { path } = getKindConfig(kind);
  if (orderId !== null) {
    return path.replace(':orderId', orderId);
  }
  // A notification about several orders has no `orderId`.
  return path.includes(':orderId') ? 'week' : path;
}
