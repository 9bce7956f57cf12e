import { expect, test, vi } from 'vitest';
import {
  advanceClock,
  createTestCustomer,
  createTestKitchen,
  creditTestWallet,
  deliverTestOrder,
  expectSuccess,
  getTodayOrder,
  listCharges,
  postTopUp,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setUpTestServer,
} from './support';
import { deleteAccount, listRemainders } from './support/accountDeletions';

const server = setUpTestServer();

test("after a $50 top-up and a $12 meal, exactly $38 is refunded, although the refund's response is lost", async () => {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await expectSuccess(postTopUp(customer, 5000));
  await runJobsAt(server, '09:30');
  await deliverTestOrder(courier, (await getTodayOrder(customer)).id);

  await deleteAccount(customer);
  await setGatewayFailureMode(server, 'timeout_after_charge');
  await runJobs(server);
  await setGatewayFailureMode(server, 'none');
  advanceClock(server, { minutes: 5 });
  await Promise.all([runJobs(server), runJobs(server)]);

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 5000, refundedCents: 3800 },
  ]);
});

test('deletion waits for a locked order, and refunds its failed delivery', async () => {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await runJobsAt(server, '09:30');
  await deleteAccount(customer);
  await runJobs(server);

  const [order] = (await expectSuccess(courier.get('/courier/run'))).items;
  expect(order.address.street).toBe('1 Main St');
  await expectSuccess(
    courier.post(`/courier/orders/${order.id}/fail`, { reason: 'damaged' }),
  );
  await runJobs(server);

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 1200, refundedCents: 1200 },
  ]);
});

test('the part of the balance that exceeds the earlier charges is stored for the admin', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server, { startDate: null });
  await expectSuccess(postTopUp(customer, 2500));
  await creditTestWallet(server, customer, { cashCents: 700 });
  await deleteAccount(customer);
  await runJobs(server);

  expect(await listCharges(server)).toMatchObject([{ refundedCents: 2500 }]);
  expect(await listRemainders(server)).toEqual([{ unrefundedCents: 700 }]);
});

test('the balance is refunded against the newest charge first', async () => {
  const { courier } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  for (const amountCents of [5000, 10_000, 2500]) {
    await expectSuccess(postTopUp(customer, amountCents, `key-${amountCents}`));
    advanceClock(server, { minutes: 1 });
  }
  await runJobsAt(server, '09:30');
  await deliverTestOrder(courier, (await getTodayOrder(customer)).id);
  await deleteAccount(customer);
  await runJobs(server);

  expect(await listCharges(server)).toMatchObject([
    { amountCents: 5000, refundedCents: 3800 },
    { amountCents: 10_000, refundedCents: 10_000 },
    { amountCents: 2500, refundedCents: 2500 },
  ]);
});

test('a rejected refund is added to the remainder once, although two workers receive the rejection', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server, { startDate: null });
  await expectSuccess(postTopUp(customer, 2500));
  await creditTestWallet(server, customer, { cashCents: 700 });
  await deleteAccount(customer);

  const refund = vi.fn().mockResolvedValue({ status: 'rejected' });
  const paymentGateway = { ...server.context.paymentGateway, refund };
  refund.mockImplementationOnce(async () => {
    // The lease expires during the call, so a second worker repeats it.
    advanceClock(server, { minutes: 3 });
    await runJobs(server, { paymentGateway });
    return { status: 'rejected' };
  });
  await runJobs(server, { paymentGateway });

  expect(refund).toHaveBeenCalledTimes(2);
  expect(await listRemainders(server)).toEqual([{ unrefundedCents: 3200 }]);
});
