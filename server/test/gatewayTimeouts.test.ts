import { expect, test } from 'vitest';
import { lockDueOrders } from '../src/modules/billing/lockDueOrders';
import { leaseAttempts } from '../src/modules/payments/attemptRepository';
import {
  advanceClock,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  creditTestWallet,
  getTodayOrder,
  getWallet,
  listCharges,
  listMessages,
  listTransactions,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setLocalTime,
  setUpTestServer,
  TEST_CARD_NUMBERS,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

const INITIAL_BALANCES = { coins: 300, cashCents: 500 };

async function createOrderAtCutoff() {
  const { courier } = await createTestKitchen(server, { dates: [TODAY] });
  const customer = await createTestCustomer(server);
  await creditTestWallet(server, customer, INITIAL_BALANCES);
  setLocalTime(server, '09:30');
  return { customer, courier };
}

test.each(['timeout_before_charge', 'timeout_after_charge'] as const)(
  '%s leaves the order pending and undispatched until a retry with the same key succeeds',
  async failureMode => {
    const { customer, courier } = await createOrderAtCutoff();
    await setGatewayFailureMode(server, failureMode);
    await runJobs(server);
    const { idempotencyKey } = await server.database
      .selectFrom('paymentAttempts')
      .select('idempotencyKey')
      .executeTakeFirstOrThrow();
    expect(await getTodayOrder(customer)).toMatchObject({
      state: 'locked',
      paymentStatus: 'pending',
    });
    expect((await courier.get('/courier/run')).body.items).toEqual([]);

    await setGatewayFailureMode(server, 'none');
    await runJobsAt(server, '09:31');
    expect(await getTodayOrder(customer)).toMatchObject({
      paymentStatus: 'paid',
      courierId: courier.id,
    });
    expect(await listCharges(server)).toHaveLength(1);
    expect(
      await server.context.paymentGateway.findCharge(idempotencyKey),
    ).toMatchObject({ amountCents: 400 });
  },
);

test.each([
  ['timeout_before_charge', []],
  ['timeout_after_charge', [{ amountCents: 400, refundedCents: 400 }]],
] as const)(
  '45 minutes of %s fail the order, restore the wallet and leave the charges %j',
  async (failureMode, expectedCharges) => {
    const { customer } = await createOrderAtCutoff();
    await setGatewayFailureMode(server, failureMode);
    await runJobs(server);
    await runJobsAt(server, '10:14:59');
    expect((await getTodayOrder(customer)).paymentStatus).toBe('pending');
    await runJobsAt(server, '10:15:00');
    expect(await getTodayOrder(customer)).toMatchObject({
      state: 'failed',
      paymentStatus: 'failed',
      failReason: 'payment_timeout',
    });

    await setGatewayFailureMode(server, 'none');
    await runJobsAt(server, '10:30');
    await runJobsAt(server, '10:30', TOMORROW);
    expect(await listCharges(server)).toMatchObject(expectedCharges);
    expect(await getWallet(customer)).toMatchObject(INITIAL_BALANCES);
    expect(await listMessages(server, { channel: 'push' })).toMatchObject([
      { kind: 'payment_failed' },
      ...expectedCharges.map(() => ({ kind: 'card_refunded' })),
    ]);
  },
);

test('a charge whose worker crashed before storing it is not repeated by two other workers', async () => {
  const { customer } = await createOrderAtCutoff();
  await lockDueOrders(server.context);
  const [attempt] = await leaseAttempts(
    server.database,
    { status: 'pending' },
    server.clock.now(),
    1,
  );
  await server.context.paymentGateway.charge(
    attempt.providerToken,
    attempt.amountCents,
    attempt.idempotencyKey,
  );

  advanceClock(server, { minutes: 2 });
  await Promise.all([runJobs(server), runJobs(server)]);

  expect((await getTodayOrder(customer)).paymentStatus).toBe('paid');
  expect(await listCharges(server)).toMatchObject([
    { amountCents: 400, refundedCents: 0 },
  ]);
  expect(
    (await listTransactions(customer)).filter(({ type }) => type === 'spend'),
  ).toHaveLength(1);
});

test('one decline and one timeout do not delay the rest of a batch', async () => {
  await createTestKitchen(server);
  await createTestCustomers(server, 30);
  const declinedCustomer = await createTestCustomer(server, {
    cardNumber: TEST_CARD_NUMBERS.declined,
  });
  const pendingCustomer = await createTestCustomer(server, {
    preferences: { mealsPerDay: 2 },
  });
  const gateway = server.context.paymentGateway;
  setLocalTime(server, '09:30');

  await runJobs(server, {
    paymentGateway: {
      ...gateway,
      charge: (token, amountCents, key) =>
        amountCents === 2400
          ? Promise.reject(new Error('timeout'))
          : gateway.charge(token, amountCents, key),
    },
  });

  expect(await listMessages(server, { kind: 'order_paid' })).toHaveLength(30);
  expect((await getTodayOrder(declinedCustomer)).paymentStatus).toBe('failed');
  expect((await getTodayOrder(pendingCustomer)).paymentStatus).toBe('pending');
  await runJobsAt(server, '09:31');
  expect(await listCharges(server)).toHaveLength(31);
});
