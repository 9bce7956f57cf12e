/** Every `code` of an error response, with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  invalid_input: 400,
  invalid_image: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  card_declined: 402,
  forbidden: 403,
  photo_url_invalid: 403,
  not_found: 404,
  email_taken: 409,
  zip_not_served: 409,
  stale_version: 409,
  limit_reached: 409,
  onboarding_incomplete: 409,
  cutoff_passed: 409,
  destination_cutoff_passed: 409,
  last_address: 409,
  sold_out: 409,
  dish_ineligible: 409,
  no_safe_meal: 409,
  menu_not_published: 409,
  invalid_state: 409,
  photo_required: 409,
  already_rated: 409,
  payments_unavailable: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** The values of an error response's `fields`, keyed by the path of the field. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_many',
  'out_of_range',
  'unknown',
  'taken',
  'not_served',
  'expired',
  'window_too_short',
  'outside_delivery_hours',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];
