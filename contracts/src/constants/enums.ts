export const ROLES = ['customer', 'chef', 'courier', 'admin'] as const;
export type Role = (typeof ROLES)[number];
export const STAFF_ROLES = ['chef', 'courier', 'admin'] as const;

export const ONBOARDING_STEPS = [
  'preferences',
  'address',
  'payment',
  'consent',
] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export const ALLERGENS = [
  'milk',
  'eggs',
  'fish',
  'shellfish',
  'tree_nuts',
  'peanuts',
  'wheat',
  'soy',
  'sesame',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const DIETS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'keto',
  'halal',
  'gluten_free',
] as const;
export type Diet = (typeof DIETS)[number];

export const ADDRESS_LABELS = ['home', 'office', 'other'] as const;
export type AddressLabel = (typeof ADDRESS_LABELS)[number];

export const ORDER_STATES = [
  'recommended',
  'confirmed',
  'skipped',
  'cancelled',
  'locked',
  'preparing',
  'out_for_delivery',
  'delivered',
  'failed',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

export const SKIP_REASONS = [
  'customer',
  'day_off',
  'paused',
  'no_safe_meal',
  'sold_out',
  'metro_inactive',
  'service_outage',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const COURIER_FAIL_REASONS = [
  'customer_unavailable',
  'address_not_found',
  'access_denied',
  'damaged',
  'other',
] as const;
export type CourierFailReason = (typeof COURIER_FAIL_REASONS)[number];

export const DELIVERY_PROBLEMS = [
  'access_denied',
  'customer_unavailable',
  'address_not_found',
  'meal_missing',
  'damaged',
  'running_late',
  'cannot_continue',
] as const;
export type DeliveryProblem = (typeof DELIVERY_PROBLEMS)[number];

export const PAYMENT_FAIL_REASONS = [
  'card_declined',
  'no_card',
  'payment_timeout',
  'payments_unavailable',
] as const;

export const FAIL_REASONS = [
  ...COURIER_FAIL_REASONS,
  ...PAYMENT_FAIL_REASONS,
  'not_delivered',
  'allergen_conflict',
  'kitchen_shortage',
] as const;
export type FailReason = (typeof FAIL_REASONS)[number];

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** Why a dish was assigned to an order. `liked_tag` comes with a `reasonTag`. */
export const PICK_REASONS = [
  'favorite',
  'rated_highly',
  'liked_tag',
  'popular',
  'calorie_match',
  'variety',
  'preference_match',
  'chef_choice',
  'customer_choice',
] as const;
export type PickReason = (typeof PICK_REASONS)[number];

export const RATING_TAGS = ['loved_it', 'too_spicy', 'portion_small'] as const;
export type RatingTag = (typeof RATING_TAGS)[number];

export const WALLET_TRANSACTION_TYPES = [
  'topup',
  'spend',
  'refund',
  'coin_earn',
  'coin_spend',
  'coin_expire',
] as const;
export type WalletTransactionType = (typeof WALLET_TRANSACTION_TYPES)[number];

export const COIN_SOURCES = ['referral', 'loyalty'] as const;
export type CoinSource = (typeof COIN_SOURCES)[number];

export const NOTIFICATION_KINDS = [
  'meal_reminder',
  'order_paid',
  'payment_failed',
  'order_skipped',
  'preparing',
  'out_for_delivery',
  'delivered',
  'delivery_failed',
  'dish_replaced',
  'dish_available',
  'allergen_alert',
  'schedule_paused',
  'service_resumed',
  'top_up_completed',
  'top_up_failed',
  'card_refunded',
  'coins_earned',
  'courier_arrived',
  'run_updated',
  'support_reply',
  'support_urgent',
  'delivery_problem',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NOTIFICATION_CATEGORIES = [
  'reminders',
  'orderUpdates',
  'deliveryUpdates',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const PAUSE_REASONS = [
  'customer',
  'payment_failed',
  'metro_inactive',
] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

/**
 * `do_not_eat`: an order past its cutoff conflicts with an allergy. `planned`: a skipped day got a dish.
 * `dish_available`: the day stays skipped, but can now be ordered.
 */
export const ORDER_CHANGE_KINDS = [
  'do_not_eat',
  'skipped',
  'planned',
  'dish_replaced',
  'dish_available',
  'quantity_changed',
  'address_changed',
] as const;
export type OrderChangeKind = (typeof ORDER_CHANGE_KINDS)[number];

export const REFERRAL_STATES = [
  'pending',
  'qualified',
  'expired_unqualified',
] as const;
export type ReferralState = (typeof REFERRAL_STATES)[number];

export const REFERRAL_END_REASONS = [
  'self_referral',
  'account_deleted',
] as const;
export type ReferralEndReason = (typeof REFERRAL_END_REASONS)[number];

/** `expiring`: the card expires within CARD_EXPIRY_NOTICE_DAYS. */
export const CARD_EXPIRY_STATUSES = ['valid', 'expiring', 'expired'] as const;
export type CardExpiryStatus = (typeof CARD_EXPIRY_STATUSES)[number];

/**
 * `card_declined`: the default card's latest charge was declined.
 * `payments_unavailable`: the server has no payment gateway.
 */
export const PAYMENT_WARNINGS = [
  'no_card',
  'card_expired',
  'card_declined',
  'payments_unavailable',
] as const;
export type PaymentWarning = (typeof PAYMENT_WARNINGS)[number];

export const REVIEW_FILTERS = ['all', 'no_meal', 'allergies'] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];
