import Type, { type Static } from 'typebox';
import { DeliveryAddress } from './addresses';
import { Id, Instant, LocalDate, Nullable, Quantity } from './common';
import {
  FAIL_REASONS,
  ORDER_STATES,
  PAYMENT_STATUSES,
  PAYMENT_WARNINGS,
  PICK_REASONS,
  SKIP_REASONS,
} from './constants';
import { Dish } from './dishes';
import { PaymentMethod } from './paymentMethods';
import { Rating } from './ratings';

export const Order = Type.Object({
  id: Id,
  userId: Id,
  /** Short code that identifies the order on its label and at the door. */
  code: Type.String(),
  date: LocalDate,
  state: Type.Enum(ORDER_STATES),
  skipReason: Nullable(Type.Enum(SKIP_REASONS)),
  /** True on a `no_safe_meal` or `sold_out` day for which a dish has since become available. */
  hasAvailableDish: Type.Boolean(),
  failReason: Nullable(Type.Enum(FAIL_REASONS)),
  /** True once the customer was told not to eat the meal. A delivered order keeps its `state`. */
  isRecalled: Type.Boolean(),
  /** The customer's current allergies that a recalled meal conflicts with, such as "tree nuts". Never sent to a courier. */
  recallAllergyNames: Type.Optional(Type.Array(Type.String())),
  cutoffAt: Instant,
  /** Abbreviation of the address's zone, such as "ET". */
  timezoneLabel: Type.String(),
  /** Null on a skipped order that never had a dish. */
  dishId: Nullable(Id),
  dish: Nullable(Dish),
  reason: Nullable(Type.Enum(PICK_REASONS)),
  reasonTag: Nullable(Type.String()),
  quantity: Quantity,
  addressId: Id,
  address: DeliveryAddress,
  unitPriceCents: Type.Integer(),
  subtotalCents: Type.Integer(),
  /** Null until the cutoff job has processed the order. */
  paymentStatus: Nullable(Type.Enum(PAYMENT_STATUSES)),
  coinsUsed: Type.Integer(),
  walletCents: Type.Integer(),
  cardCents: Type.Integer(),
  paymentIntentId: Nullable(Type.String()),
  /** Amount of a paid order that was returned as wallet cash. */
  refundedCents: Type.Integer(),
  courierId: Nullable(Id),
  /** Signed URL that expires. */
  proofPhotoUrl: Nullable(Type.String()),
  proofThumbnailUrl: Nullable(Type.String()),
  deliveredAt: Nullable(Instant),
  /** `deliveredAt` as HH:mm in the address's zone. */
  deliveredLocalTime: Nullable(Type.String()),
  rating: Nullable(Rating),
});
export type Order = Static<typeof Order>;

/** `order` is null while the date is not planned. */
export const Day = Type.Object({ date: LocalDate, order: Nullable(Order) });
export type Day = Static<typeof Day>;

export const Today = Type.Object({
  ...Day.properties,
  serverTime: Instant,
  /** When `date` changes: midnight at the order's address, or without an order at the default address. */
  dayEndsAt: Instant,
});
export type Today = Static<typeof Today>;

export const Week = Type.Object({ days: Type.Array(Day) });
export type Week = Static<typeof Week>;

export const Alternative = Type.Object({
  dish: Dish,
  reason: Type.Enum(PICK_REASONS),
  reasonTag: Nullable(Type.String()),
  averageStars: Nullable(Type.Number()),
});
export type Alternative = Static<typeof Alternative>;

export const SwapRequest = Type.Object({ dishId: Id });
export const OrderQuantityRequest = Type.Object({ quantity: Quantity });
export const OrderAddressRequest = Type.Object({ addressId: Id });

/** How the order would be paid with the current balances. */
export const CheckoutQuote = Type.Object({
  subtotalCents: Type.Integer(),
  coinsUsed: Type.Integer(),
  walletCents: Type.Integer(),
  cardCents: Type.Integer(),
  /** Coins that are still valid at the order's cutoff. */
  coinBalance: Type.Integer(),
  cashBalanceCents: Type.Integer(),
  card: Nullable(PaymentMethod),
  /** Why the card part is likely to fail. */
  paymentWarning: Nullable(Type.Enum(PAYMENT_WARNINGS)),
});
export type CheckoutQuote = Static<typeof CheckoutQuote>;
