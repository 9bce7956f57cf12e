import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createApp } from '../src/app';
import { runTransaction } from '../src/database/transaction';
import { PUBLIC } from '../src/http/access';
import { deleteExpiredRows } from '../src/jobs/deleteExpiredRows';
import { collectDatabaseGauges } from '../src/metrics/databaseGauges';
import { getCheckoutQuote } from '../src/modules/billing/getCheckoutQuote';
import {
  advanceClock,
  createApiClient,
  createTestCustomer,
  createTestKitchen,
  creditTestWallet,
  expectError,
  expectSuccess,
  getTodayOrder,
  getWallet,
  insertTestUser,
  listMessages,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setLocalTime,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

/** Inserts one queued and one undeliverable mail. */
function insertOutboxMessages() {
  const now = server.clock.now();
  return server.database
    .insertInto('outboxMessages')
    .values(
      [now, null].map(dueAt => ({
        channel: 'mail',
        kind: 'receipt',
        title: 'Receipt',
        text: 'Paid',
        dueAt,
        createdAt: now,
      })),
    )
    .execute();
}

function listAttempts() {
  return server.database
    .selectFrom('paymentAttempts')
    .select('status')
    .execute();
}

test('every response is uncacheable and has security headers and a request id that is unique across apps', async () => {
  const requestIds = new Set();
  for (const app of [
    await createApp(server.context),
    await createApp(server.context),
  ]) {
    for (const path of ['/health', '/today', '/missing', '/zips/%zz']) {
      const { headers } = await app.inject(path);
      expect(headers).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': "default-src 'none'",
        'x-content-type-options': 'nosniff',
      });
      requestIds.add(headers['x-request-id']);
    }
    await app.close();
  }
  expect(requestIds.size).toBe(8);
});

test('a connection that is lost inside a transaction answers 503', async () => {
  const app = await createApp(server.context);
  app.get('/disconnect', { config: PUBLIC, logLevel: 'silent' }, () =>
    runTransaction(server.database, async transaction => {
      await sql`KILL CONNECTION_ID()`.execute(transaction).catch(noop);
      await sql`SELECT 1`.execute(transaction);
    }),
  );
  const client = createApiClient(app);
  await expectError(client.get('/disconnect'), 'service_unavailable');
  await expectSuccess(client.get('/health'));
  await app.close();
});

test('without a gateway, a card order has a warning and fails at the cutoff with no attempt, and a wallet order is paid', async () => {
  await createTestKitchen(server);
  const cardCustomer = await createTestCustomer(server);
  const walletCustomer = await createTestCustomer(server);
  await creditTestWallet(server, cardCustomer, { cashCents: 500 });
  await creditTestWallet(server, walletCustomer, { cashCents: 1200 });

  const context = { ...server.context, paymentGateway: null };
  for (const [customer, paymentWarning] of [
    [cardCustomer, 'payments_unavailable'],
    [walletCustomer, null],
  ] as const) {
    const order = await getTodayOrder(customer);
    expect(
      await getCheckoutQuote(context, customer.id, order.id),
    ).toMatchObject({ paymentWarning });
  }

  setLocalTime(server, '09:30');
  await runJobs(server, { paymentGateway: null });

  expect(await getTodayOrder(cardCustomer)).toMatchObject({
    state: 'failed',
    paymentStatus: 'failed',
    failReason: 'payments_unavailable',
  });
  expect(await listAttempts()).toEqual([]);
  expect(await getWallet(cardCustomer)).toEqual({ cashCents: 500, coins: 0 });
  expect(
    await listMessages(server, { kind: 'payment_failed', channel: 'push' }),
  ).toMatchObject([
    {
      userId: cardCustomer.id,
      text: expect.stringContaining("We couldn't take card payments"),
    },
  ]);
  expect(await listMessages(server, { kind: 'receipt' })).toMatchObject([
    { userId: walletCustomer.id },
  ]);
});

test('an attempt that was pending when the gateway was removed is kept for reconciliation', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await runJobsAt(server, '09:30');

  advanceClock(server, { minutes: 5 });
  await runJobs(server, { paymentGateway: null });

  expect((await getTodayOrder(customer)).failReason).toBe('payment_timeout');
  expect(await listAttempts()).toEqual([{ status: 'abandoned' }]);
});

test('the gauges report job lag, queued and undeliverable messages and unknown payments', async () => {
  await createTestKitchen(server);
  await createTestCustomer(server);
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await runJobsAt(server, '09:30');
  await insertOutboxMessages();
  advanceClock(server, { minutes: 5 });

  const metrics = await (await collectDatabaseGauges(server.context)).metrics();
  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'noonplate_database_up 1',
      'noonplate_job_lag_seconds{job_name="lock-orders"} 299',
      'noonplate_outbox_depth{channel="mail"} 1',
      'noonplate_undeliverable_messages 1',
      'noonplate_unknown_payments 1',
    ]),
  );
});

test('undeliverable messages are deleted after 30 days and notifications after 90, but no queued message', async () => {
  const { database, clock, context } = server;
  const { id: userId } = await insertTestUser(server, 'customer');
  await database.deleteFrom('authTokens').execute();
  await insertOutboxMessages();
  await database
    .insertInto('notifications')
    .values({
      userId,
      kind: 'order_paid',
      title: 'Paid',
      text: 'Paid',
      sentAt: clock.now(),
    })
    .execute();

  const deletedRowCounts = [];
  for (const days of [29, 1, 59, 1]) {
    advanceClock(server, { days });
    deletedRowCounts.push(await deleteExpiredRows(context));
  }
  expect(deletedRowCounts).toEqual([0, 1, 0, 1]);
  expect(
    await database.selectFrom('outboxMessages').select('dueAt').execute(),
  ).toEqual([{ dueAt: expect.any(Date) }]);
});
