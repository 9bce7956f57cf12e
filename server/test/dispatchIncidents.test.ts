import { expect, test } from 'vitest';
import {
  collectStatuses,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  getWallet,
  listMessages,
  listWeekOrders,
  LOS_ANGELES,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
} from './support';

const server = setUpTestServer();

/** One courier has a delivered, a started and an unstarted order in a departed trip, and an evening order. */
async function createDepartedRun() {
  const { metro, courier } = await createTestKitchen(server);
  const customers = [
    ...(await createTestCustomers(server, 3)),
    await createTestCustomer(server, {
      address: { street: '9 Elm St', windowStart: '18:00', windowEnd: '19:00' },
    }),
  ];
  await runJobsAt(server, '09:30');
  const listOrders = () => Promise.all(customers.map(getTodayOrder));
  const orders = await listOrders();
  setLocalTime(server, '12:00');
  await deliverTestOrder(courier, orders[0].id);
  await startTestDelivery(courier, orders[1].id);
  return {
    metro,
    courier,
    customers,
    orders,
    listOrders,
    admin: await createTestStaff(server, 'admin'),
    otherCourier: await createTestStaff(server, 'courier', metro),
  };
}

const handOverRun = (admin, source, target) =>
  admin.post(`/admin/couriers/${source.id}/handover`, { courierId: target.id });
const getLatestNotification = async user =>
  (await expectSuccess(user.get('/notifications'))).items[0];
const listLogSummaries = async admin =>
  (await expectSuccess(admin.get('/admin/log'))).items.map(
    entry => entry.summary,
  );

test('a handover moves the carried orders once, ends the duty and returns later trips to dispatch', async () => {
  const { admin, courier, otherCourier, orders, listOrders } =
    await createDepartedRun();
  const getRun = () =>
    expectSuccess(admin.get(`/admin/couriers/${courier.id}/run`));
  expect((await getRun()).carriedOrderCount).toBe(2);

  expect(
    await collectStatuses([
      handOverRun(admin, courier, otherCourier),
      handOverRun(admin, courier, otherCourier),
    ]),
  ).toEqual([204, 409]);

  expect(await listOrders()).toMatchObject([
    { state: 'delivered', courierId: courier.id },
    { state: 'out_for_delivery', courierId: otherCourier.id },
    { state: 'locked', courierId: otherCourier.id },
    { state: 'locked', courierId: null },
  ]);
  expect(await getRun()).toMatchObject({
    isOnDuty: false,
    carriedOrderCount: 0,
  });
  expect((await getLatestNotification(courier)).text).toMatch(
    /^Hand the 2 orders/,
  );
  expect((await getLatestNotification(otherCourier)).text).toMatch(
    /^Pick up 2 orders from/,
  );
  expect(await listLogSummaries(admin)).toEqual([
    expect.stringContaining('handed 2 orders'),
  ]);
  await runJobs(server);
  for (const { id } of orders.slice(1))
    expect((await deliverTestOrder(otherCourier, id)).state).toBe('delivered');
});

test('a handover rejects the same courier, an off-duty courier and a courier of another metro', async () => {
  const { admin, metro, courier } = await createDepartedRun();
  const otherKitchen = await createTestKitchen(server, {
    location: LOS_ANGELES,
  });
  for (const target of [courier, otherKitchen.courier])
    await expectError(handOverRun(admin, courier, target), 'invalid_input', {
      courierId: 'invalid',
    });
  await expectError(
    handOverRun(
      admin,
      courier,
      await createTestStaff(server, 'courier', metro, { isOnDuty: false }),
    ),
    'stale_version',
  );
});

test('an unstarted order is picked up from its courier only if its trip has departed', async () => {
  const { admin, otherCourier, orders } = await createDepartedRun();
  for (const [order, expectedText] of [
    [orders[2], 'Pick it up from Test courier'],
    [orders[3], 'Pick it up at the kitchen'],
  ]) {
    await expectSuccess(
      admin.post(`/admin/orders/${order.id}/reassign`, {
        courierId: otherCourier.id,
      }),
    );
    expect((await getLatestNotification(otherCourier)).text).toContain(
      expectedText,
    );
  }
});

test("a courier's role changes only after the handover of their carried orders", async () => {
  const { admin, metro, courier, otherCourier } = await createDepartedRun();
  const changeRole = () =>
    admin.put(`/admin/staff/${courier.id}/role`, {
      role: 'chef',
      metroId: metro.id,
    });
  await expectError(changeRole(), 'handover_required');
  await expectSuccess(handOverRun(admin, courier, otherCourier));
  expect((await expectSuccess(changeRole())).role).toBe('chef');
});

test("stopping deliveries refunds one metro's undelivered orders of today, once", async () => {
  await createTestKitchen(server, { location: LOS_ANGELES });
  const otherCustomer = await createTestCustomer(server, {
    zip: LOS_ANGELES.zip,
  });
  const { admin, metro, courier, customers, listOrders } =
    await createDepartedRun();
  await runJobsAt(server, '12:30');
  const path = `/admin/metros/${metro.id}`;
  const countUndeliveredOrders = async () =>
    (await expectSuccess(admin.get(`${path}/dispatch`))).undeliveredCount;
  expect(await countUndeliveredOrders()).toBe(3);

  expect(
    await collectStatuses([
      admin.post(`${path}/stop-deliveries`),
      admin.post(`${path}/stop-deliveries`),
    ]),
  ).toEqual([204, 204]);
  await runJobs(server);

  expect(await countUndeliveredOrders()).toBe(0);
  expect((await listOrders()).map(order => order.state)).toEqual([
    'delivered',
    'failed',
    'failed',
    'failed',
  ]);
  expect(
    (await Promise.all(customers.map(getWallet))).map(
      wallet => wallet.cashCents,
    ),
  ).toEqual([0, 1200, 1200, 1200]);
  expect(
    await listMessages(server, { channel: 'push', kind: 'delivery_failed' }),
  ).toHaveLength(3);
  expect((await getLatestNotification(courier)).text).toContain(
    'deliveries are stopped',
  );
  expect((await getTodayOrder(otherCustomer)).state).toBe('locked');
  expect((await listWeekOrders(customers[3]))[0].state).toBe('recommended');
  expect(await listLogSummaries(admin)).toEqual([
    'Stopped 3 deliveries in New York',
  ]);
});
