/** Local time at the delivery address at which an order closes. */
export const CUTOFF_LOCAL_TIME = '09:30';
/** Local time on the following day at which an undelivered order fails. */
export const OVERDUE_LOCAL_TIME = '06:00';
/** The morning reminder precedes the cutoff by this duration. */
export const REMINDER_LEAD_TIME_MS = 3_600_000;
export const PLANNING_DAY_COUNT = 7;
export const MAX_ALTERNATIVE_COUNT = 3;
/** Counted in 24-hour periods from the rating's `createdAt`. */
export const RATING_EDIT_DAYS = 7;

/** One coin pays one cent, up to this share of the subtotal. */
export const MAX_COIN_SHARE = 0.5;
export const COIN_VALIDITY_DAYS = 180;
export const COIN_EXPIRY_NOTICE_DAYS = 30;
export const CARD_EXPIRY_NOTICE_DAYS = 45;
export const TOP_UP_AMOUNTS_CENTS = [2500, 5000, 10_000] as const;

export const REFERRAL_REWARD_COINS = 200;
export const LOYALTY_REWARD_COINS = 100;
export const LOYALTY_ORDER_COUNT = 10;
export const LOYALTY_PERIOD_DAYS = 30;

export const PING_INTERVAL_MS = 15_000;
export const LOCATION_DELAY_THRESHOLD_MS = 120_000;

export const VERIFICATION_CODE_MINUTES = 10;
export const INVITATION_VALIDITY_DAYS = 14;
