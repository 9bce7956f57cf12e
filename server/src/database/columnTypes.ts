import type {
  Allergen,
  AllergenDismissal,
  DeliveryAddress,
  Diet,
  Dish,
  NotificationKind,
  PauseReason,
  RatingTag,
  ScheduleDay,
} from '@noonplate/contracts';
import type { JSONColumnType } from 'kysely';
import type { Coordinates } from '../utils/geo';

export type {
  AdminAction,
  CoinSource,
  DeliveryProblem,
  DispatchReply,
  FailReason,
  NotificationKind,
  OrderState,
  PauseReason,
  PaymentStatus,
  PickReason,
  ReferralEndReason,
  ReferralState,
  Role,
  SkipReason,
  SupportRole,
  SupportStatus,
  SupportTopic,
  WalletTransactionType,
} from '@noonplate/contracts';

/** The immutable content of one dish revision. */
export interface DishContent extends Omit<
  Dish,
  'id' | 'chefId' | 'photoUrl' | 'thumbnailUrl' | 'active' | 'version'
> {
  photoKey: string | null;
}

/**
 * `abandoned`: the order ended while the result was unknown, so the charge is looked up but never sent again.
 * `void`: an abandoned attempt for which no charge appeared.
 * `reversed`: an abandoned attempt whose charge appeared, and is refunded in full.
 */
export type PaymentAttemptStatus =
  'pending' | 'succeeded' | 'declined' | 'abandoned' | 'void' | 'reversed';
export type PaymentPurpose = 'order' | 'top_up';
export type AutomaticPauseReason = Exclude<PauseReason, 'customer'>;
export type CardRefundStatus = 'pending' | 'succeeded' | 'rejected';
export type MessageChannel = 'push' | 'mail' | 'sms';
export type MessageKind =
  | NotificationKind
  | 'receipt'
  | 'account_deleted'
  | 'security_notice'
  | 'schedule_terms'
  | 'phone_code'
  | 'reauthentication_code'
  | 'password_reset_code'
  | 'staff_invitation'
  | 'waitlist_opened'
  | 'waitlist_confirmation';

/** One row of a mail's table of amounts. */
export interface LineItem {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

/** An omitted value follows the schedule or the household size. */
export interface DateOverride {
  date: string;
  addressId?: string;
  quantity?: number;
}

export type AddressColumn = JSONColumnType<DeliveryAddress>;
export type AllergensColumn = JSONColumnType<Allergen[]>;
export type CoordinatesColumn = JSONColumnType<
  Coordinates | null,
  string | null,
  string | null
>;
export type DateOverridesColumn = JSONColumnType<
  DateOverride[] | null,
  string | null,
  string | null
>;
export type DietsColumn = JSONColumnType<Diet[]>;
export type DishColumn = JSONColumnType<DishContent>;
export type LineItemsColumn = JSONColumnType<LineItem[]>;
export type DismissalsColumn = JSONColumnType<AllergenDismissal[]>;
export type NumbersColumn = JSONColumnType<number[]>;
export type RatingTagsColumn = JSONColumnType<RatingTag[]>;
export type ScheduleDaysColumn = JSONColumnType<ScheduleDay[]>;
export type StringsColumn = JSONColumnType<string[]>;
