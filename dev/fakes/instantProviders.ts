// A PROVIDERS_MODULE whose calls succeed at once, so that a benchmark measures the server alone.
// CHARGE_LATENCY_MS delays each charge.
import { setTimeout as delay } from 'node:timers/promises';
import type {
  PaymentGateway,
  Push,
  SmsSender,
} from '@noonplate/server/providers/types';
import { decodeCardToken } from './fakeCardTokens';

const chargeLatencyMs = Number(process.env.CHARGE_LATENCY_MS ?? 0);

export const paymentGateway: PaymentGateway = {
  getCard: providerToken => Promise.resolve(decodeCardToken(providerToken)),
  async charge(_providerToken, _amountCents, idempotencyKey) {
    if (chargeLatencyMs > 0) await delay(chargeLatencyMs);
    return { status: 'succeeded', chargeId: idempotencyKey };
  },
  findCharge: () => Promise.resolve(null),
  refund: () => Promise.resolve({ status: 'succeeded' }),
};

export const smsSender: SmsSender = { send: () => Promise.resolve() };

export const push: Push = { send: () => Promise.resolve() };
