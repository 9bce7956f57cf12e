import Type, { type Static } from 'typebox';
import { Nullable } from './common';

export const Health = Type.Object({ status: Type.Literal('ok') });

/** Which operator-supplied providers this server has, and the operator's legal pages. */
export const ServerConfig = Type.Object({
  isCardPaymentAvailable: Type.Boolean(),
  isPushAvailable: Type.Boolean(),
  isSmsAvailable: Type.Boolean(),
  termsUrl: Nullable(Type.String()),
  privacyUrl: Nullable(Type.String()),
});
export type ServerConfig = Static<typeof ServerConfig>;
