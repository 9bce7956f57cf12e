/** What the audit log records. */
export const ADMIN_ACTIONS = [
  'metro_created',
  'metro_updated',
  'metro_deactivated',
  'metro_reactivated',
  'zips_added',
  'zips_removed',
  'staff_invited',
  'staff_updated',
  'staff_deactivated',
  'staff_reactivated',
  'duty_changed',
  'order_reassigned',
  'order_failed',
  'order_credited',
  'report_answered',
  'thread_answered',
  'thread_closed',
  'refund_paid',
  'messages_retried',
  'messages_discarded',
] as const;
export type AdminAction = (typeof ADMIN_ACTIONS)[number];
