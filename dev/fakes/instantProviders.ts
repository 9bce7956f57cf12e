// A PROVIDERS_MODULE whose calls succeed at once, so that a benchmark measures the server alone.
import type { PaymentGateway, Push } from '@noonplate/server/providers/types';
import { decodeCardToken } from './fakeCardTokens';

export const paymentGateway: PaymentGateway = {
  getCard: providerToken => Promise.resolve(decodeCardToken(providerToken)),
  charge: (_providerToken, _amountCents, idempotencyKey) =>
    Promise.resolve({ status: 'succeeded', chargeId: idempotencyKey }),
  findCharge: () => Promise.resolve(null),
  refund: () => Promise.resolve({ status: 'succeeded' }),
};

export const push: Push = { send: () => Promise.resolve() };
