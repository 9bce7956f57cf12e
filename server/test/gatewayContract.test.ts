import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { checkGatewayContract } from '../src/providers/gatewayContract';
import type { PaymentGateway } from '../src/providers/types';
import { createCardToken, setUpTestServer, TEST_CARD_NUMBERS } from './support';

const server = setUpTestServer();

async function listFailedRequirements(overrides: Partial<PaymentGateway>) {
  const results = await checkGatewayContract(
    { ...server.context.paymentGateway, ...overrides },
    {
      approved: createCardToken(TEST_CARD_NUMBERS.approved),
      sameCard: createCardToken(TEST_CARD_NUMBERS.approved),
      declined: createCardToken(TEST_CARD_NUMBERS.declined),
    },
  );
  return results
    .filter(result => result.failure !== null)
    .map(result => result.requirement);
}

test('the fake gateway meets the contract', async () => {
  expect(await listFailedRequirements({})).toEqual([]);
});

test('a gateway that ignores idempotency keys fails the contract', async () => {
  const { charge, refund } = server.context.paymentGateway;
  expect(
    await listFailedRequirements({
      charge: (token, amountCents) => charge(token, amountCents, randomUUID()),
    }),
  ).toEqual([
    'charge creates one charge per idempotency key',
    'charge creates one charge for concurrent calls with one key',
    'findCharge returns the charge of a key, or null',
  ]);
  expect(
    await listFailedRequirements({
      refund: (chargeId, amountCents) =>
        refund(chargeId, amountCents, randomUUID()),
    }),
  ).toEqual(['refund creates one refund per idempotency key']);
});
