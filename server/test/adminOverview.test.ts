import { expect, test, vi } from 'vitest';
import { listJobLags } from '../src/jobs/jobPolls';
import { JOBS } from '../src/jobs/jobs';
import { startScheduler } from '../src/jobs/scheduler';
import { createLogger } from '../src/logger';
import {
  advanceClock,
  collectStatuses,
  createDispatchedOrder,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  createTestStaff,
  creditTestWallet,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  listMessages,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setLocalTime,
  setUpTestServer,
  TEST_PASSWORD,
  TODAY,
  TOMORROW,
  UNSERVED_ZIP,
} from './support';

const server = setUpTestServer();
const logger = createLogger('silent');

const getOverview = (admin, metro) =>
  expectSuccess(admin.get(`/admin/metros/${metro.id}/overview`));
const listItems = async (admin, path) =>
  (await expectSuccess(admin.get(path))).items;

test('totals exclude refunds, count on-time deliveries and gain later ratings', async () => {
  const { metro, courier } = await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  const customers = await createTestCustomers(server, 3);
  await runJobsAt(server, '09:30');
  const orders = await Promise.all(customers.map(getTodayOrder));
  setLocalTime(server, '13:00');
  await deliverTestOrder(courier, orders[0].id);
  setLocalTime(server, '13:01');
  await deliverTestOrder(courier, orders[1].id);
  await expectSuccess(
    admin.post(`/admin/orders/${orders[2].id}/fail`, { reason: 'damaged' }),
  );
  const expectedTotal = {
    date: TODAY,
    orderCount: 3,
    revenueCents: 2400,
    refundedCents: 1200,
    failedCount: 1,
    deliveredCount: 2,
    onTimeCount: 1,
  };
  const overview = await getOverview(admin, metro);
  expect(overview.days).toHaveLength(14);
  expect(overview.days.at(-1)).toMatchObject(expectedTotal);
  expect(overview.stateCounts).toEqual([
    { state: 'delivered', orderCount: 2 },
    { state: 'failed', orderCount: 1 },
  ]);

  await runJobsAt(server, '07:00', TOMORROW);
  await expectSuccess(
    customers[0].post('/ratings', {
      orderId: orders[0].id,
      stars: 4,
      tags: [],
    }),
  );
  await runJobsAt(server, '07:30', TOMORROW);
  const { days, attention } = await getOverview(admin, metro);
  expect(days.at(-2)).toEqual({ ...expectedTotal, ratingCount: 1, starSum: 4 });
  expect(attention.missingMenuDates).toEqual(['2027-03-16']);
});

test("a metro's attention reports a missing courier from 08:30, then its unassigned and late orders", async () => {
  const { metro, courier } = await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  await createTestCustomer(server);
  const setDuty = isOnDuty =>
    expectSuccess(courier.put('/courier/duty', { isOnDuty }));
  const expectAttention = async attention => {
    expect((await getOverview(admin, metro)).attention).toMatchObject(
      attention,
    );
    expect(
      await expectSuccess(admin.get(`/admin/metros/${metro.id}/attention`)),
    ).toMatchObject(attention);
  };
  await setDuty(false);
  setLocalTime(server, '08:29');
  await expectAttention({ needsCourier: false });
  setLocalTime(server, '08:30');
  await expectAttention({ needsCourier: true, unassignedCount: 0 });
  await runJobsAt(server, '09:30');
  await expectAttention({
    needsCourier: true,
    unassignedCount: 1,
    lateCount: 0,
  });
  await setDuty(true);
  await runJobsAt(server, '13:01');
  await expectAttention({
    needsCourier: false,
    unassignedCount: 0,
    lateCount: 1,
  });
});

test("a pickup is overdue 10 minutes after the next stop's planned time, without an order out or a delivery in 30 minutes", async () => {
  const { metro, courier } = await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  await createTestCustomer(server);
  await createTestCustomer(server, {
    address: { windowStart: '17:00', windowEnd: '18:00' },
  });
  await runJobsAt(server, '09:30');
  const [lunch, dinner] = await listItems(courier, '/courier/run');
  const expectOverduePickup = async isPickupOverdue => {
    expect((await getOverview(admin, metro)).attention).toMatchObject({
      overduePickupCount: Number(isPickupOverdue),
      lateCount: 0,
    });
    expect(
      await expectSuccess(admin.get(`/admin/metros/${metro.id}/dispatch`)),
    ).toMatchObject({ couriers: [{ isPickupOverdue }] });
  };

  setLocalTime(server, lunch.plannedLocalTime);
  advanceClock(server, { minutes: 9 });
  await expectOverduePickup(false);
  advanceClock(server, { minutes: 1 });
  await expectOverduePickup(true);
  setLocalTime(server, '17:00');
  await deliverTestOrder(courier, lunch.id);
  setLocalTime(server, '17:29');
  await expectOverduePickup(false);
  setLocalTime(server, '17:30');
  await expectOverduePickup(true);
  await expectSuccess(courier.post(`/courier/orders/${dinner.id}/start`));
  await expectOverduePickup(false);
});

test('a job is late while no worker polls it', async () => {
  const { metro } = await createDispatchedOrder(server);
  const admin = await createTestStaff(server, 'admin');
  expect((await getOverview(admin, metro)).attention.lateJobs).toEqual([]);
  advanceClock(server, { minutes: 10 });
  expect((await getOverview(admin, metro)).attention.lateJobs).toContainEqual({
    name: 'lock-orders',
    lagSeconds: 599,
  });
});

test('the scheduler records only successful polls', async () => {
  await startScheduler({ ...server.context, logger }, [
    { ...JOBS[0], runBatch: vi.fn().mockResolvedValue(0) },
    {
      ...JOBS[1],
      runBatch: vi.fn().mockRejectedValue(new Error('batch failed')),
    },
  ]).stop();
  expect((await listJobLags(server.context)).slice(0, 2)).toMatchObject([
    { lagSeconds: 0 },
    { lagSeconds: null },
  ]);
});

test('an undeliverable message can be retried or discarded', async () => {
  const { metro } = await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  for (const email of ['first@example.com', 'second@example.com'])
    await expectSuccess(
      server.anonymous.post('/waitlist', { email, zip: UNSERVED_ZIP }),
    );
  advanceClock(server, { hours: 73 });
  await runJobs(server, {
    logger,
    mailer: {
      ...server.context.mailer,
      send: vi.fn().mockRejectedValue(new Error('SMTP timeout')),
    },
  });
  expect(
    (await getOverview(admin, metro)).attention.undeliverableMessageCount,
  ).toBe(2);

  const path = '/admin/undeliverable-messages';
  const [second, first] = await listItems(admin, path);
  expect(second).toMatchObject({ recipient: 'second@example.com', ageDays: 3 });
  await expectSuccess(
    admin.post(`${path}/resolve`, {
      action: 'retry',
      minId: first.id,
      maxId: first.id,
    }),
  );
  await expectSuccess(
    admin.post(`${path}/resolve`, { action: 'discard', maxId: second.id }),
  );
  await runJobs(server);
  expect(await listItems(admin, path)).toEqual([]);
  expect(
    await listMessages(server, { kind: 'waitlist_confirmation' }),
  ).toHaveLength(1);
});

test('a deletion remainder has the mailed reference, and is marked as paid once, for its exact amount', async () => {
  const { metro } = await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  const customer = await createTestCustomer(server, { startDate: null });
  await creditTestWallet(server, customer, { cashCents: 700 });
  await expectSuccess(customer.delete('/me', { password: TEST_PASSWORD }));
  await runJobs(server);
  expect((await getOverview(admin, metro)).attention.manualRefundCount).toBe(1);
  const [{ payoutReference }] = await listItems(admin, '/admin/manual-refunds');
  expect(payoutReference).toMatch(/^[2-9A-Z]{8}$/);
  const [mail] = await listMessages(server, { kind: 'account_deleted' });
  expect(mail.text).toContain(`reference ${payoutReference}.`);

  const markPaid = amountCents =>
    admin.post('/admin/manual-refunds/payouts', {
      source: 'account_deletion',
      sourceId: customer.id,
      amountCents,
    });
  await expectError(markPaid(600), 'stale_version');
  expect(await collectStatuses([markPaid(700), markPaid(700)])).toEqual([
    204, 409,
  ]);
  expect(await listItems(admin, '/admin/manual-refunds')).toEqual([]);
});

test('an unknown payment becomes a manual refund when the gateway rejects its reversal', async () => {
  await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  const order = await getTodayOrder(await createTestCustomer(server));
  await setGatewayFailureMode(server, 'timeout_after_charge');
  await runJobsAt(server, '09:30');
  setLocalTime(server, '09:33');
  expect(await listItems(admin, '/admin/unknown-payments')).toMatchObject([
    { orderId: order.id, isAbandoned: false },
  ]);

  await expectSuccess(
    admin.post(`/admin/orders/${order.id}/fail`, { reason: 'other' }),
  );
  await setGatewayFailureMode(server, 'none');
  setLocalTime(server, '10:00');
  await runJobs(server, {
    paymentGateway: {
      ...server.context.paymentGateway,
      refund: vi.fn().mockResolvedValue({ status: 'rejected' }),
    },
  });
  expect(await listItems(admin, '/admin/unknown-payments')).toEqual([]);
  const [refund] = await listItems(admin, '/admin/manual-refunds');
  const payout = {
    source: 'late_charge',
    sourceId: refund.sourceId,
    amountCents: 1200,
  };
  expect(refund).toMatchObject({ ...payout, payoutReference: null });
  await expectSuccess(admin.post('/admin/manual-refunds/payouts', payout));
  expect(await listItems(admin, '/admin/manual-refunds')).toEqual([]);
});
