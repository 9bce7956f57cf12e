import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { topUpWallet } from '../src/modules/payments/topUps';
import {
  advanceClock,
  collectStatuses,
  createTestCustomer,
  createTestMetro,
  expectError,
  expectSuccess,
  getWallet,
  listCharges,
  listMessages,
  runJobs,
  setGatewayFailureMode,
  setUpTestServer,
  TEST_CARD_NUMBERS,
  postTopUp,
} from './support';

const server = setUpTestServer();

async function createCustomer(options = {}) {
  await createTestMetro(server);
  return createTestCustomer(server, options);
}

test('50 concurrent top-ups with one key charge and credit once, and mail one receipt', async () => {
  const customer = await createCustomer();
  expect(
    await collectStatuses(range(50).map(() => postTopUp(customer, 5000))),
  ).toEqual(Array(50).fill(200));
  await runJobs(server);
  expect(await listCharges(server)).toMatchObject([{ amountCents: 5000 }]);
  expect((await getWallet(customer)).cashCents).toBe(5000);
  expect(await listMessages(server, { kind: 'receipt' })).toHaveLength(1);
});

test('a top-up needs a key, a preset amount, and the same amount for a repeated key', async () => {
  const customer = await createCustomer();
  await expectError(
    customer.post('/wallet/topup', { amountCents: 2500 }),
    'invalid_input',
  );
  await expectError(postTopUp(customer, 2600), 'invalid_input');
  await expectSuccess(postTopUp(customer, 2500));
  await expectError(postTopUp(customer, 5000), 'idempotency_conflict');
  expect(
    (await expectSuccess(postTopUp(customer, 5000, 'key-2'))).cashCents,
  ).toBe(7500);
});

test('without a gateway, a repeated key still returns its result and a new key is refused', async () => {
  const customer = await createCustomer();
  await expectSuccess(postTopUp(customer, 2500, 'key-1'));
  const context = { ...server.context, paymentGateway: null };
  expect(await topUpWallet(context, customer.id, 2500, 'key-1')).toBe(
    'succeeded',
  );
  await expect(
    topUpWallet(context, customer.id, 2500, 'key-2'),
  ).rejects.toMatchObject({ code: 'payments_unavailable' });
  expect((await getWallet(customer)).cashCents).toBe(2500);
});

test.each([
  [TEST_CARD_NUMBERS.declined, 'card_declined'],
  [null, 'no_card'],
])(
  'with card %s a top-up fails with %s and credits nothing',
  async (cardNumber, code) => {
    const customer = await createCustomer({ cardNumber });
    await expectError(postTopUp(customer, 2500), code);
    await expectError(postTopUp(customer, 2500), code);
    expect((await getWallet(customer)).cashCents).toBe(0);
  },
);

test.each([
  ['timeout_before_charge', 1, 2500],
  ['timeout_after_charge', 1, 2500],
  ['timeout_after_charge', 60, 2500],
  ['timeout_before_charge', 60, 0],
])(
  'after %s for %i minutes, the job settles the top-up at %i cents',
  async (failureMode, minutes, expectedCents) => {
    const customer = await createCustomer();
    await setGatewayFailureMode(server, failureMode);
    expect(await postTopUp(customer, 2500)).toMatchObject({
      status: 202,
      body: { cashCents: 0, pendingTopUpCents: 2500 },
    });
    await expectError(postTopUp(customer, 2500, 'key-2'), 'top_up_pending');

    advanceClock(server, { minutes });
    await setGatewayFailureMode(server, 'none');
    await runJobs(server);

    expect(await expectSuccess(customer.get('/wallet'))).toMatchObject({
      cashCents: expectedCents,
      pendingTopUpCents: null,
    });
    expect(await listCharges(server)).toHaveLength(expectedCents ? 1 : 0);
    expect(await listMessages(server, { channel: 'push' })).toMatchObject([
      { kind: expectedCents ? 'top_up_completed' : 'top_up_failed' },
    ]);
    expect((await postTopUp(customer, 2500)).status).toBe(
      expectedCents ? 200 : 409,
    );
  },
);

test('a charge that completes after its top-up failed is refunded to the card', async () => {
  const customer = await createCustomer();
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await postTopUp(customer, 2500);
  advanceClock(server, { minutes: 45 });
  await setGatewayFailureMode(server, 'none');
  await runJobs(server);
  await expectError(postTopUp(customer, 2500), 'top_up_failed');

  const { providerToken, idempotencyKey } = await server.database
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('purpose', '=', 'top_up')
    .executeTakeFirstOrThrow();
  await server.context.paymentGateway.charge(
    providerToken,
    2500,
    idempotencyKey,
  );
  advanceClock(server, { minutes: 5 });
  await runJobs(server);

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 2500, refundedCents: 2500 },
  ]);
  expect((await getWallet(customer)).cashCents).toBe(0);
});
