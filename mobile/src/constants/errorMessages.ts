import {
  CUTOFF_LOCAL_TIME,
  SUPPORT_LIMITS,
  type FieldErrorCode,
  LIMITS,
  RATING_EDIT_DAYS,
} from '@noonplate/contracts/constants';
import type { ApiErrorCode } from '@/types/ApiError';
import { formatLocalTime } from '@/utils/localTime';

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  network: "We can't reach Noonplate. Check your connection and try again.",
  timeout: 'That took too long. Please try again.',
  invalid_input:
    "Something you entered doesn't look right. Check it and try again.",
  invalid_image: "We couldn't read that photo. Please take another.",
  unauthenticated: "You've been signed out. Sign in again to continue.",
  invalid_credentials:
    "That email and password don't match. Check them and try again.",
  card_declined: 'Your card was declined. Try another card.',
  forbidden: "Your account doesn't have access to this.",
  photo_url_invalid: 'This photo link has expired. Refresh to see it again.',
  not_found: "We couldn't find that. It may have been removed.",
  email_taken: 'That email already has an account. Try signing in.',
  phone_taken: 'That number already has an account. Try signing in.',
  last_sign_in_method: 'Set a password first, so you can still sign in.',
  sms_unavailable: "We can't send text messages right now. Use your email.",
  zip_already_served: 'Good news: we deliver there now. Go back to sign up.',
  zip_not_served: "We don't deliver to that ZIP code yet.",
  zip_taken:
    'Another metro just took one of these ZIP codes. Check the list again.',
  invitation_not_accepted:
    'This courier needs to accept their invitation before going on duty.',
  last_admin: 'This is the only active admin. Add another one first.',
  handover_required:
    "This courier is still delivering meals. Hand them over in Dispatch, or wait until they're marked delivered.",
  account_deactivated:
    'This account has been deactivated. An admin can reactivate it.',
  stale_version:
    'This was changed on another device. Review the latest and save again.',
  limit_reached: "You can't add any more. Remove one first.",
  onboarding_incomplete: 'Finish setting up your account first.',
  cutoff_passed: `It's past ${formatLocalTime(CUTOFF_LOCAL_TIME)}, so this meal can't be changed.`,
  destination_cutoff_passed: `Today's meal would move to an address where it's already past ${formatLocalTime(CUTOFF_LOCAL_TIME)}. Skip today's meal first, or wait until it's locked.`,
  last_address: 'This is your only address. Add another before you delete it.',
  sold_out: 'That dish just sold out. Please pick another.',
  dish_ineligible:
    "That dish doesn't fit your diet, allergies or dislikes. Please pick another.",
  undeclared_allergen:
    "An ingredient may contain an allergen that isn't declared. Declare it, or say why it doesn't apply.",
  diet_contradiction:
    "A diet tag doesn't fit this dish's allergens. Check both and save again.",
  dish_inactive:
    'That dish is inactive. Make it active first, or pick another.',
  cap_below_taken:
    "Today's orders are final. If portions are missing, report a shortage under Kitchen.",
  shortage_changed:
    'These orders just changed. Check the new numbers and confirm again.',
  no_safe_meal:
    "Nothing on that day's menu fits your diet, allergies and dislikes.",
  menu_not_published: "That day's menu isn't ready yet. Check back soon.",
  invalid_state: "This order has changed, so that's no longer possible.",
  photo_required: 'Take a photo before you mark this delivered.',
  already_rated: "You've already rated this meal.",
  rating_edit_expired: `A rating can only be changed for ${RATING_EDIT_DAYS} days.`,
  payments_unavailable:
    "Card payments aren't available right now. Please try again later.",
  no_card: "There's no card on your account. Add one first.",
  top_up_pending:
    "We're still confirming your last top-up. You can add more once it's done.",
  top_up_failed:
    "That top-up didn't go through. Any charge for it goes back to your card.",
  too_many_waiting_threads: `You have ${SUPPORT_LIMITS.waitingThreadCount} conversations waiting for us. Add this to one of them.`,
  too_many_unanswered_messages: `We have your last ${SUPPORT_LIMITS.unansweredMessageCount} messages. You can send more once we reply.`,
  thread_full: 'This conversation is full. Please start a new one.',
  thread_changed: 'A new message just came in. Read it before you close this.',
  credit_exceeds_subtotal: "That's more than is left to credit on this order.",
  idempotency_conflict:
    "That doesn't match what you sent before. Please start again.",
  payload_too_large: "That's too large to send.",
  rate_limited: 'Too many attempts. Please try again later.',
  internal_error: 'Something went wrong on our end. Please try again.',
  service_unavailable:
    'Noonplate is briefly unavailable. Please try again in a moment.',
};

export const FIELD_ERROR_MESSAGES: Record<FieldErrorCode, string> = {
  required: 'Please fill this in.',
  invalid: "This doesn't look right. Please check it.",
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  too_many: "That's too many. Remove a few.",
  out_of_range: 'This is outside the allowed range.',
  unknown: "We don't recognize this. Check it for typos.",
  taken: 'This already belongs to an account.',
  not_served: "We don't deliver to this ZIP code yet.",
  expired: 'This has expired.',
  window_too_short: `Allow at least ${LIMITS.windowMinutes.min} minutes for delivery.`,
  outside_delivery_hours: 'This time is outside our delivery hours.',
};

const INVALID_CODE_MESSAGE =
  'That code is wrong or has expired. Check it, or get a new one.';

/** Replaces the general sentence for `invalid` on the fields of this name in every form. */
export const INVALID_FIELD_MESSAGES: Partial<Record<string, string>> = {
  code: INVALID_CODE_MESSAGE,
  invitationCode:
    'That code is wrong, used or expired. Check your latest invitation, or ask an admin for a new one.',
  phoneCode: INVALID_CODE_MESSAGE,
  phone: 'Enter a US mobile number, with its area code.',
  password: "That's not your current password.",
};
