// The behavior that billing requires of a PaymentGateway, as executable checks.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import pTimeout from 'p-timeout';
import type { PaymentGateway } from './types';

interface ContractTokens {
  approved: string;
  /** A second token of the approved card's number. */
  sameCard: string;
  /** A card that can be saved, but whose charges are declined. */
  declined: string;
}

interface CheckResult {
  requirement: string;
  /** Null when the gateway meets the requirement. */
  failure: string | null;
}

type Check = (gateway: PaymentGateway, tokens: ContractTokens) => Promise<void>;

const AMOUNT_CENTS = 300;
const CHECK_TIMEOUT_MS = 60_000;

/** Returns the charge id. */
async function createCharge(
  gateway: PaymentGateway,
  providerToken: string,
  idempotencyKey = randomUUID(),
): Promise<string> {
  const result = await gateway.charge(
    providerToken,
    AMOUNT_CENTS,
    idempotencyKey,
  );
  assert.equal(result.status, 'succeeded');
  assert.match(result.chargeId, /^.{1,255}$/);
  return result.chargeId;
}

async function sendRefund(
  gateway: PaymentGateway,
  chargeId: string,
  amountCents: number,
  idempotencyKey = randomUUID(),
): Promise<string> {
  return (await gateway.refund(chargeId, amountCents, idempotencyKey)).status;
}

const CHECKS: Record<string, Check> = {
  'getCard returns the brand, last4 and expiry': async (gateway, tokens) => {
    const card = await gateway.getCard(tokens.approved);
    assert.ok(card, 'getCard returned no card');
    assert.match(card.brand, /^.{1,64}$/);
    assert.match(card.last4, /^\d{4}$/);
    assert.match(JSON.stringify(card.expMonth), /^([1-9]|1[0-2])$/);
    assert.match(JSON.stringify(card.expYear), /^2\d{3}$/);
  },
  'getCard returns null for an unknown token': async gateway => {
    assert.equal(await gateway.getCard(randomUUID()), null);
  },
  'getCard returns one fingerprint per card number': async (
    gateway,
    tokens,
  ) => {
    const [approved = '', sameCard, declined] = await pMap(
      [tokens.approved, tokens.sameCard, tokens.declined],
      async token => (await gateway.getCard(token))?.fingerprint,
    );
    assert.match(approved, /^.{1,255}$/);
    assert.equal(sameCard, approved);
    assert.notEqual(declined, approved);
  },
  'charge creates one charge per idempotency key': async (
    gateway,
    { approved },
  ) => {
    const key = randomUUID();
    const chargeId = await createCharge(gateway, approved, key);
    assert.equal(await createCharge(gateway, approved, key), chargeId);
    assert.notEqual(await createCharge(gateway, approved), chargeId);
  },
  'charge creates one charge for concurrent calls with one key': async (
    gateway,
    { approved },
  ) => {
    const key = randomUUID();
    // A concurrent call may reject: its result is then unknown, and it is repeated.
    const outcomes = await Promise.allSettled([
      gateway.charge(approved, AMOUNT_CENTS, key),
      gateway.charge(approved, AMOUNT_CENTS, key),
    ]);
    const chargeId = await createCharge(gateway, approved, key);
    for (const outcome of outcomes) {
      if (outcome.status === 'rejected') continue;
      assert.equal(outcome.value.status, 'succeeded');
      assert.equal(outcome.value.chargeId, chargeId);
    }
  },
  'charge resolves to declined for a declined card': async (
    gateway,
    { declined },
  ) => {
    const key = randomUUID();
    const { status } = await gateway.charge(declined, AMOUNT_CENTS, key);
    assert.equal(status, 'declined');
    assert.equal(await gateway.findCharge(key), null);
  },
  'findCharge returns the charge of a key, or null': async (
    gateway,
    { approved },
  ) => {
    const key = randomUUID();
    assert.equal(await gateway.findCharge(key), null);
    const chargeId = await createCharge(gateway, approved, key);
    const charge = await gateway.findCharge(key);
    assert.deepEqual(
      [charge?.id, charge?.amountCents],
      [chargeId, AMOUNT_CENTS],
    );
  },
  'refund creates one refund per idempotency key': async (
    gateway,
    { approved },
  ) => {
    const chargeId = await createCharge(gateway, approved);
    const repeatedKey = randomUUID();
    // The last refund fits only if the repeated one had no effect.
    for (const key of [repeatedKey, repeatedKey, randomUUID()])
      assert.equal(
        await sendRefund(gateway, chargeId, AMOUNT_CENTS / 2, key),
        'succeeded',
      );
  },
  'refund resolves to rejected beyond the charged amount': async (
    gateway,
    { approved },
  ) => {
    const chargeId = await createCharge(gateway, approved);
    assert.equal(
      await sendRefund(gateway, chargeId, AMOUNT_CENTS / 2),
      'succeeded',
    );
    assert.equal(await sendRefund(gateway, chargeId, AMOUNT_CENTS), 'rejected');
  },
};

/** Creates charges, so `gateway` must be in its processor's test mode. */
export function checkGatewayContract(
  gateway: PaymentGateway,
  tokens: ContractTokens,
): Promise<CheckResult[]> {
  return pMap(
    Object.entries(CHECKS),
    async ([requirement, runCheck]) => ({
      requirement,
      failure: await pTimeout(runCheck(gateway, tokens), {
        milliseconds: CHECK_TIMEOUT_MS,
      }).then(() => null, String),
    }),
    { concurrency: 1 },
  );
}
