import Type, { type Static } from 'typebox';
import { Id, Instant, Nullable } from './common';
import { WALLET_TRANSACTION_TYPES } from './constants';

export const Wallet = Type.Object({
  cashCents: Type.Integer(),
  coins: Type.Integer(),
});
export type Wallet = Static<typeof Wallet>;

/** `amountCents` and `coins` are signed: a debit is negative. */
export const WalletTransaction = Type.Object({
  id: Id,
  userId: Id,
  type: Type.Enum(WALLET_TRANSACTION_TYPES),
  amountCents: Nullable(Type.Integer()),
  coins: Nullable(Type.Integer()),
  orderId: Nullable(Id),
  createdAt: Instant,
});
export type WalletTransaction = Static<typeof WalletTransaction>;
