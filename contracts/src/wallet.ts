import Type, { type Static } from 'typebox';
import { Id, Instant, LocalDate, Nullable } from './common';
import {
  COIN_SOURCES,
  FAIL_REASONS,
  TOP_UP_AMOUNTS_CENTS,
  WALLET_TRANSACTION_TYPES,
} from './constants';

export const Wallet = Type.Object({
  cashCents: Type.Integer(),
  coins: Type.Integer(),
  /** Lots that expire within COIN_EXPIRY_NOTICE_DAYS, earliest first. */
  expiringCoins: Type.Array(
    Type.Object({
      coins: Type.Integer(),
      expiresAt: Instant,
      expiryDate: LocalDate,
    }),
  ),
  /** Deliveries of the last LOYALTY_PERIOD_DAYS that count toward the next loyalty reward. */
  loyaltyOrderCount: Type.Integer(),
  /** A top-up whose charge has no known result yet. */
  pendingTopUpCents: Nullable(Type.Integer()),
});
export type Wallet = Static<typeof Wallet>;

export const TopUpRequest = Type.Object({
  amountCents: Type.Enum(TOP_UP_AMOUNTS_CENTS),
});

/** `amountCents` and `coins` are signed: a debit is negative. */
export const WalletTransaction = Type.Object({
  id: Id,
  userId: Id,
  type: Type.Enum(WALLET_TRANSACTION_TYPES),
  amountCents: Nullable(Type.Integer()),
  coins: Nullable(Type.Integer()),
  orderId: Nullable(Id),
  createdAt: Instant,
  /** `createdAt` in the customer's zone. */
  date: LocalDate,
  dishName: Nullable(Type.String()),
  failReason: Nullable(Type.Enum(FAIL_REASONS)),
  coinSource: Nullable(Type.Enum(COIN_SOURCES)),
  coinExpiryDate: Nullable(LocalDate),
});
export type WalletTransaction = Static<typeof WalletTransaction>;
