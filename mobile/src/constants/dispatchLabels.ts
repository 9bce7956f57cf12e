import type { FailReason, OrderState, SkipReason } from '@noonplate/contracts';
import { COURIER_FAIL_REASON_LABELS } from './courierLabels';
import { ORDER_STATE_LABELS } from './orderLabels';

/** Addressed to the admin. */
export const ADMIN_STATE_LABELS: Record<OrderState, string> = {
  ...ORDER_STATE_LABELS,
  recommended: 'Planned',
};

export const ADMIN_FAIL_REASON_LABELS: Record<FailReason, string> = {
  ...COURIER_FAIL_REASON_LABELS,
  other: "Delivery couldn't be completed",
  kitchen_shortage: 'Kitchen shortage',
  card_declined: 'Card was declined',
  no_card: 'No card on the account',
  payment_timeout: "Payment wasn't confirmed in time",
  payments_unavailable: 'No card processor was set up',
  allergen_conflict: 'Stopped for an allergen',
  not_delivered: 'Deliveries were stopped, or the day ended',
};

export const ADMIN_SKIP_REASON_LABELS: Record<SkipReason, string> = {
  customer: 'The customer skipped this day',
  day_off: "Not one of the customer's delivery days",
  paused: "The customer's deliveries are paused",
  no_safe_meal: "No dish fit the customer's preferences",
  sold_out: 'Every dish that fit was sold out',
  metro_inactive: "We weren't delivering to this address",
  service_outage: 'Deliveries were stopped, or an outage delayed the cutoff',
};
