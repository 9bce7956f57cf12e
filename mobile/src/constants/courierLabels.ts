import type {
  CourierFailReason,
  DeliveryProblem,
  FailReason,
} from '@noonplate/contracts/constants';

/** Addressed to the courier. Every reason that a courier can choose has a label. */
export const COURIER_FAIL_REASON_LABELS: Record<CourierFailReason, string> &
  Partial<Record<FailReason, string>> = {
  customer_unavailable: 'Customer not available',
  address_not_found: "Couldn't find the address",
  access_denied: "Couldn't get into the building",
  damaged: 'Meal was damaged',
  other: 'Something else',
  kitchen_shortage: 'The kitchen ran out',
  not_delivered: 'Stopped by dispatch',
};

export const DELIVERY_PROBLEM_LABELS: Record<DeliveryProblem, string> = {
  access_denied: "I can't get in",
  customer_unavailable: "I can't reach the customer",
  address_not_found: "I can't find the address",
  meal_missing: 'The meal is missing',
  damaged: 'The meal is damaged',
  running_late: "I'm running late",
  cannot_continue: "I can't finish my run",
};
