import Type, { type Static } from 'typebox';

export const Health = Type.Object({ status: Type.Literal('ok') });

/** Which operator-supplied providers this server has. */
export const ServerConfig = Type.Object({
  isCardPaymentAvailable: Type.Boolean(),
  isPushAvailable: Type.Boolean(),
});
export type ServerConfig = Static<typeof ServerConfig>;
