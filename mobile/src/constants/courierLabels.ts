import type {
  CourierFailReason,
  FailReason,
} from '@noonplate/contracts/constants';

/** Addressed to the courier. Only the reasons that a courier can choose have a label. */
export const COURIER_FAIL_REASON_LABELS: Record<CourierFailReason, string> &
  Partial<Record<FailReason, string>> = {
  customer_unavailable: 'Customer not available',
  address_not_found: "Couldn't find the address",
  access_denied: "Couldn't get into the building",
  damaged: 'Meal was damaged',
  other: 'Something else',
};
