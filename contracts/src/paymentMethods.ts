import Type, { type Static } from 'typebox';
import { Id, RequiredText } from './common';
import { CARD_EXPIRY_STATUSES, LIMITS } from './constants';

export const PaymentMethodRequest = Type.Object({
  providerToken: RequiredText(LIMITS.providerTokenLength),
});
export type PaymentMethodRequest = Static<typeof PaymentMethodRequest>;

export const PaymentMethod = Type.Object({
  id: Id,
  /** Display name, such as "Visa". */
  brand: Type.String(),
  last4: Type.String(),
  expMonth: Type.Integer(),
  expYear: Type.Integer(),
  expiryStatus: Type.Enum(CARD_EXPIRY_STATUSES),
  isDefault: Type.Boolean(),
});
export type PaymentMethod = Static<typeof PaymentMethod>;
