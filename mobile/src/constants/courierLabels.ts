import type {
  CourierFailReason,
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
};
