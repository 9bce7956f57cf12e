export const DISPATCH_REPLIES = [
  'continue',
  'wait',
  'return_later',
  'leave_at_entrance',
  'await_handover',
] as const;
export type DispatchReply = (typeof DISPATCH_REPLIES)[number];

/** Fixed, because free text could put a customer's data in a notification that outlasts their account. */
export const DISPATCH_REPLY_TEXTS: Record<DispatchReply, string> = {
  continue: 'Got it. Keep going.',
  wait: "Wait there. We're contacting the customer.",
  return_later: 'Go to your next stop, and come back later.',
  leave_at_entrance: 'Leave it at the entrance or front desk.',
  await_handover: 'Stay there. Another courier will take over.',
};

export const ADMIN_ORDER_FILTERS = [
  'unassigned',
  'late',
  'failed',
  'refunded',
  'complaint',
] as const;
export type AdminOrderFilter = (typeof ADMIN_ORDER_FILTERS)[number];

export const COMPLAINT_MAX_STARS = 2;
