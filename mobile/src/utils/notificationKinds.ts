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

const DAY_PATH = 'orders/:orderId/day';
const DETAIL_PATH = 'orders/:orderId';
const TRACKING_PATH = 'orders/:orderId/tracking';
const WALLET_PATH = 'wallet';
const WEEK_PATH = 'week';

const CONFIG_BY_KIND: Record<NotificationKind, KindConfig> = {
  meal_reminder: { icon: 'clock', tone: 'warning', path: DAY_PATH },
  order_paid: { icon: 'lock', tone: 'info', path: DAY_PATH },
  order_skipped: { icon: 'skip-forward', tone: 'neutral', path: DAY_PATH },
  dish_replaced: { icon: 'repeat', tone: 'info', path: DAY_PATH },
  dish_available: { icon: 'plus-circle', tone: 'success', path: DAY_PATH },
  preparing: { icon: 'thermometer', tone: 'info', path: TRACKING_PATH },
  out_for_delivery: { icon: 'truck', tone: 'info', path: TRACKING_PATH },
  courier_arrived: { icon: 'map-pin', tone: 'info', path: TRACKING_PATH },
  run_updated: { icon: 'list', tone: 'info', path: 'run' },
  delivered: { icon: 'check-circle', tone: 'success', path: TRACKING_PATH },
  delivery_failed: { icon: 'x-circle', tone: 'error', path: DETAIL_PATH },
  payment_failed: { icon: 'credit-card', tone: 'error', path: DETAIL_PATH },
  allergen_alert: { icon: 'alert-triangle', tone: 'error', path: DETAIL_PATH },
  schedule_paused: { icon: 'pause-circle', tone: 'error', path: WEEK_PATH },
  service_resumed: { icon: 'play-circle', tone: 'success', path: WEEK_PATH },
  top_up_completed: { icon: 'plus-circle', tone: 'success', path: WALLET_PATH },
  top_up_failed: { icon: 'credit-card', tone: 'error', path: WALLET_PATH },
  card_refunded: { icon: 'rotate-ccw', tone: 'info', path: WALLET_PATH },
  support_reply: {
    icon: 'message-circle',
    tone: 'info',
    path: 'support/reply',
  },
  support_urgent: { icon: 'alert-triangle', tone: 'error', path: 'support' },
  delivery_problem: {
    icon: 'alert-circle',
    tone: 'warning',
    path: DETAIL_PATH,
  },
  coins_earned: { icon: 'award', tone: 'success', path: WALLET_PATH },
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
  return path.includes(':orderId') ? WEEK_PATH : path;
}
