import { expect, test } from 'vitest';
import {
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  runJobsAt,
  setUpTestServer,
  TEST_CARD_NUMBERS,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

test("yesterday's failures, refunds and complaints are listed and totaled", async () => {
  const { metro, courier } = await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  const customers = [
    ...(await createTestCustomers(server, 4)),
    await createTestCustomer(server, {
      cardNumber: TEST_CARD_NUMBERS.declined,
    }),
  ];
  await runJobsAt(server, '09:30');
  const [ratedId, attachedId, creditedId, overdueId, declinedId] = (
    await Promise.all(customers.map(getTodayOrder))
  ).map(order => order.id);
  for (const orderId of [ratedId, attachedId, creditedId])
    await deliverTestOrder(courier, orderId);
  await expectSuccess(
    customers[0].post('/ratings', { orderId: ratedId, stars: 2 }),
  );
  await expectSuccess(
    customers[2].post('/ratings', { orderId: creditedId, stars: 3 }),
  );
  const thread = await expectSuccess(
    customers[1].post('/support/threads', {
      text: 'It was cold.',
      orderId: attachedId,
    }),
  );
  await expectSuccess(
    admin.send({
      method: 'POST',
      url: `/admin/orders/${creditedId}/credits`,
      payload: { amountCents: 300 },
      headers: { 'idempotency-key': 'credit-1' },
    }),
  );
  await runJobsAt(server, '07:00', TOMORROW);

  const path = `/admin/metros/${metro.id}`;
  const listOrders = async query =>
    (await expectSuccess(admin.get(`${path}/orders?${query}`))).items;
  for (const [filter, expectedIds] of Object.entries({
    failed: [overdueId, declinedId],
    refunded: [creditedId, overdueId],
    complaint: [ratedId, attachedId],
  })) {
    const orders = await listOrders(`date=${TODAY}&filter=${filter}`);
    expect(orders.map(order => order.id).sort(), filter).toEqual(
      expectedIds.sort(),
    );
    expect(await listOrders(`filter=${filter}`), filter).toEqual([]);
  }
  expect(await listOrders(`date=${TODAY}`)).toContainEqual(
    expect.objectContaining({
      id: overdueId,
      courierName: 'Test courier',
      failReason: 'not_delivered',
      refundedCents: 1200,
    }),
  );
  await expectError(
    admin.get(`${path}/orders?date=2027-02-30`),
    'invalid_input',
  );

  const { days } = await expectSuccess(admin.get(`${path}/overview`));
  expect(days.at(-2)).toMatchObject({
    orderCount: 4,
    failedCount: 2,
    refundedCents: 1500,
    revenueCents: 3300,
  });
  const getThreadId = async orderId =>
    (await expectSuccess(admin.get(`/admin/orders/${orderId}`))).threadId;
  expect(await getThreadId(attachedId)).toBe(thread.id);
  expect(await getThreadId(creditedId)).toBeNull();
});
