import { countBy } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { JOBS } from '../src/jobs/jobs';
import { startScheduler } from '../src/jobs/scheduler';
import { failOrders } from '../src/modules/billing/failOrders';
import { lockDueOrders } from '../src/modules/billing/lockDueOrders';
import { settlePendingPayments } from '../src/modules/billing/settlePendingPayments';
import { lockOrders } from '../src/modules/orders/orderRepository';
import {
  advanceClock,
  createTestCustomers,
  createTestKitchen,
  creditTestWallet,
  getTodayOrder,
  getWallet,
  listCharges,
  listMessages,
  listTransactions,
  LOS_ANGELES,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TEST_CARD_NUMBERS,
  TODAY,
} from './support';

const server = setUpTestServer();

const INITIAL_BALANCES = { coins: 300, cashCents: 500 };
const POLL_OPTIONS = { timeout: 8000 };

/** Returns a context whose charges block until `unblock` is called. */
function createBlockedGateway(paymentConcurrency = 4) {
  const { paymentGateway, settings } = server.context;
  const calls = { activeCount: 0, peakCount: 0 };
  let unblock;
  const barrier = new Promise(resolve => {
    unblock = resolve;
  });
  onTestFinished(() => unblock());
  async function charge(token, amountCents, key) {
    calls.peakCount = Math.max(calls.peakCount, ++calls.activeCount);
    await barrier;
    const result = await paymentGateway.charge(token, amountCents, key);
    calls.activeCount--;
    return result;
  }
  return {
    calls,
    unblock,
    waitForCalls: callCount =>
      expect.poll(() => calls.activeCount, POLL_OPTIONS).toBe(callCount),
    context: {
      ...server.context,
      settings: { ...settings, paymentConcurrency },
      paymentGateway: { ...paymentGateway, charge },
    },
  };
}

/** Each $12 order has a pending card attempt of $4. */
async function createPendingOrders(orderCount) {
  await createTestKitchen(server, { dates: [TODAY] });
  const customers = await createTestCustomers(server, orderCount);
  for (const customer of customers)
    await creditTestWallet(server, customer, INITIAL_BALANCES);
  setLocalTime(server, '09:30');
  await lockDueOrders(server.context);
  return customers;
}

async function failTodayOrder(customer) {
  const { id } = await getTodayOrder(customer);
  await runTransaction(server.database, async transaction => {
    const [order] = await lockOrders(transaction, [id]);
    await failOrders(
      transaction,
      [{ order, reason: 'allergen_conflict' }],
      null,
      server.clock.now(),
    );
  });
}

async function countPaymentStatuses() {
  const orders = await server.database
    .selectFrom('orders')
    .select('paymentStatus')
    .where('date', '=', TODAY)
    .execute();
  return countBy(orders, order => order.paymentStatus);
}

test('a result that arrives after two other workers settled its expired lease changes nothing', async () => {
  const [customer] = await createPendingOrders(1);
  const gateway = createBlockedGateway();
  const settlement = settlePendingPayments(gateway.context);
  await gateway.waitForCalls(1);

  advanceClock(server, { minutes: 2 });
  await Promise.all([runJobs(server), runJobs(server)]);
  expect(await countPaymentStatuses()).toEqual({ paid: 1 });
  gateway.unblock();
  await settlement;
  await runJobsAt(server, '09:40');

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 400, refundedCents: 0 },
  ]);
  expect(
    countBy(await listTransactions(customer), entry => entry.type),
  ).toMatchObject({ spend: 1, coin_spend: 1 });
  expect(await listMessages(server, { kind: 'receipt' })).toHaveLength(1);
});

test('of 800 orders with one decline and one timeout, 798 are paid at once and one is retried with its key', async () => {
  await createTestKitchen(server, { dates: [TODAY] });
  await createTestCustomers(server, 1, { preferences: { mealsPerDay: 2 } });
  const [declinedCustomer] = await createTestCustomers(server, 1, {
    cardNumber: TEST_CARD_NUMBERS.declined,
  });
  await createTestCustomers(server, 798, { address: { street: '1 Main St' } });
  const { paymentGateway, mailer } = server.context;
  const retriedKeys = [];
  const overrides = {
    mailer: { ...mailer, send: vi.fn().mockResolvedValue(undefined) },
    paymentGateway: {
      ...paymentGateway,
      async charge(token, amountCents, key) {
        const result = await paymentGateway.charge(token, amountCents, key);
        if (amountCents === 2400 && retriedKeys.push(key) === 1)
          throw new Error('timeout');
        return result;
      },
    },
  };

  setLocalTime(server, '09:30');
  await runJobs(server, overrides);
  expect(await countPaymentStatuses()).toEqual({
    paid: 798,
    failed: 1,
    pending: 1,
  });
  expect(
    await listMessages(server, { channel: 'push', kind: 'payment_failed' }),
  ).toMatchObject([{ userId: declinedCustomer.id }]);

  setLocalTime(server, '09:31');
  await runJobs(server, overrides);
  expect(await countPaymentStatuses()).toEqual({ paid: 799, failed: 1 });
  expect(retriedKeys).toEqual([retriedKeys[0], retriedKeys[0]]);
  expect(await listCharges(server)).toHaveLength(799);
  expect(
    countBy(
      overrides.mailer.send.mock.calls,
      ([mail]) => mail.headers['X-Noonplate-Kind'],
    ),
  ).toEqual({ receipt: 799, payment_failed: 1 });
});

test('concurrent charges reach paymentConcurrency and never exceed it', async () => {
  await createPendingOrders(10);
  const gateway = createBlockedGateway(3);
  const settlement = settlePendingPayments(gateway.context);
  await gateway.waitForCalls(3);
  gateway.unblock();
  await settlement;

  expect(gateway.calls.peakCount).toBe(3);
  expect(await countPaymentStatuses()).toEqual({ paid: 10 });
});

test('the scheduler locks due orders while a charge is blocked', async () => {
  await createTestKitchen(server, { location: LOS_ANGELES, dates: [TODAY] });
  await createTestCustomers(server, 2, { zip: LOS_ANGELES.zip });
  await createPendingOrders(1);
  const gateway = createBlockedGateway(1);
  const scheduler = startScheduler(
    gateway.context,
    JOBS.filter(job => ['lock-orders', 'settle-payments'].includes(job.name)),
  );
  try {
    await gateway.waitForCalls(1);
    setLocalTime(server, '09:30', TODAY, LOS_ANGELES.timezone);
    await expect
      .poll(countPaymentStatuses, POLL_OPTIONS)
      .toEqual({ pending: 3 });
    expect(await listCharges(server)).toEqual([]);
  } finally {
    gateway.unblock();
    await scheduler.stop();
  }
});

test('an order that ends during its charge gets exactly the charged amount back on the card', async () => {
  const [customer] = await createPendingOrders(1);
  const gateway = createBlockedGateway();
  const settlement = settlePendingPayments(gateway.context);
  await gateway.waitForCalls(1);
  await failTodayOrder(customer);
  // The first lookup precedes the charge and finds none.
  await runJobs(server);
  gateway.unblock();
  await settlement;
  await runJobsAt(server, '09:31');
  await runJobsAt(server, '09:45');

  expect(await countPaymentStatuses()).toEqual({ failed: 1 });
  expect(await listCharges(server)).toMatchObject([
    { amountCents: 400, refundedCents: 400 },
  ]);
  expect(await getWallet(customer)).toMatchObject(INITIAL_BALANCES);
  expect(await listMessages(server, { kind: 'receipt' })).toEqual([]);
});

test('an order that ends while its attempt waits behind a slow call is not charged', async () => {
  const customers = await createPendingOrders(2);
  const gateway = createBlockedGateway(1);
  const settlement = settlePendingPayments(gateway.context);
  await gateway.waitForCalls(1);
  for (const customer of customers) await failTodayOrder(customer);
  advanceClock(server, { seconds: 5 });
  gateway.unblock();
  await settlement;
  await runJobs(server);

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 400, refundedCents: 400 },
  ]);
});
