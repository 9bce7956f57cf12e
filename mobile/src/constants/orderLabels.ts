import type {
  FailReason,
  OrderState,
  PauseReason,
  SkipReason,
} from '@noonplate/contracts/constants';

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  recommended: 'Picked for you',
  confirmed: 'Confirmed',
  skipped: 'Skipped',
  cancelled: 'Canceled',
  locked: 'Locked',
  preparing: 'Cooking',
  out_for_delivery: 'On the way',
  delivered: 'Delivered',
  failed: 'Failed',
};

export const SKIP_REASON_MESSAGES: Record<SkipReason, string> = {
  customer: 'You skipped this day.',
  day_off: "This isn't one of your delivery days.",
  paused: 'This day is part of your pause.',
  no_safe_meal: 'Nothing on the menu fits your diet, allergies and dislikes.',
  sold_out: 'Every dish that suits you has sold out.',
  metro_inactive: "We aren't delivering in your area right now.",
  service_outage:
    "A problem on our end kept this meal from being made in time. We're sorry.",
};

export const PAUSE_REASON_TITLES: Record<PauseReason, string> = {
  customer: 'You paused your meals',
  payment_failed: 'We paused your meals after two declined payments',
  metro_inactive:
    'We paused your meals when we stopped delivering to your area',
};

/** Addressed to the customer. */
export const FAIL_REASON_MESSAGES: Record<FailReason, string> = {
  customer_unavailable: "Your courier couldn't reach you.",
  address_not_found: "Your courier couldn't find the address.",
  access_denied: "Your courier couldn't get into the building.",
  damaged: 'Your meal was damaged on the way.',
  other: "Your courier couldn't complete this delivery.",
  card_declined: 'Your card was declined.',
  no_card: 'There was no card on your account to charge.',
  payment_timeout: "We couldn't confirm your payment in time.",
  payments_unavailable:
    "We couldn't take card payments, and your wallet didn't cover this meal.",
  allergen_conflict: 'This meal was recalled.',
  kitchen_shortage: "The kitchen ran out of this dish. We're sorry.",
  not_delivered: "This meal wasn't delivered.",
};
