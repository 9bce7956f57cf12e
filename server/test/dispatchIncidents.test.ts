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
  uploadProofPhoto,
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
const stopDeliveries = (admin, metro) =>
  admin.post(`/admin/metros/${metro.id}/stop-deliveries`);
const countUndeliveredOrders = async (admin, metro) =>
  (await expectSuccess(admin.get(`/admin/metros/${metro.id}/dispatch`)))
    .undeliveredCount;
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
    { state: 'out_for_delivery', courierId: otherCourier.id },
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

test.each([
  ['a handover', 'out_for_delivery'],
  ['a handover', 'locked'],
  ['a reassignment', 'out_for_delivery'],
])(
  "%s puts a carried %s order in its own trip, before the target's unstarted trip",
  async (operation, state) => {
    const { metro, courier } = await createTestKitchen(server);
    const customers = await createTestCustomers(server, 3);
    await runJobsAt(server, '09:30');
    const [deliveredOrder, carriedOrder, kitchenOrder] = await Promise.all(
      customers.map(getTodayOrder),
    );
    const admin = await createTestStaff(server, 'admin');
    const target = await createTestStaff(server, 'courier', metro);
    const reassignOrder = order =>
      admin.post(`/admin/orders/${order.id}/reassign`, {
        courierId: target.id,
      });
    await expectSuccess(reassignOrder(kitchenOrder));
    setLocalTime(server, '12:00');
    await deliverTestOrder(courier, deliveredOrder.id);
    if (state === 'out_for_delivery')
      await startTestDelivery(courier, carriedOrder.id);

    await expectSuccess(
      operation === 'a handover'
        ? handOverRun(admin, courier, target)
        : reassignOrder(carriedOrder),
    );

    const { items, carriedOrderCount } = await expectSuccess(
      admin.get(`/admin/couriers/${target.id}/run`),
    );
    expect(items).toMatchObject([
      {
        id: carriedOrder.id,
        state: 'out_for_delivery',
        tripNumber: 1,
        stopNumber: 1,
      },
      { id: kitchenOrder.id, state: 'locked', tripNumber: 2, stopNumber: 2 },
    ]);
    expect(items[1].plannedLocalTime > items[0].plannedLocalTime).toBe(true);
    expect(carriedOrderCount).toBe(1);
  },
);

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

test("a courier's role changes only after they deliver a photographed order", async () => {
  const { admin, courier, otherCourier, orders } = await createDepartedRun();
  const changeRole = () =>
    admin.put(`/admin/staff/${courier.id}/role`, { role: 'admin' });
  await expectSuccess(uploadProofPhoto(courier, orders[1].id));
  await expectSuccess(handOverRun(admin, courier, otherCourier));
  await expectError(changeRole(), 'handover_required');
  await expectSuccess(courier.post(`/courier/orders/${orders[1].id}/deliver`));
  expect((await expectSuccess(changeRole())).role).toBe('admin');
});

test('stopping deliveries leaves a photographed order to be delivered', async () => {
  const { admin, metro, courier, orders, listOrders } =
    await createDepartedRun();
  await expectSuccess(uploadProofPhoto(courier, orders[1].id));
  expect(await countUndeliveredOrders(admin, metro)).toBe(2);

  await expectSuccess(stopDeliveries(admin, metro));

  await expectSuccess(courier.post(`/courier/orders/${orders[1].id}/deliver`));
  expect(
    (await listOrders()).map(order => order.failReason ?? order.state),
  ).toEqual(['delivered', 'delivered', 'not_delivered', 'not_delivered']);
});

test('stopping deliveries skips an unlocked order only from its cutoff on, and it is never charged', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const admin = await createTestStaff(server, 'admin');
  setLocalTime(server, '09:29:59');
  await expectSuccess(stopDeliveries(admin, metro));
  expect((await getTodayOrder(customer)).state).toBe('recommended');

  setLocalTime(server, '09:30');
  expect(await countUndeliveredOrders(admin, metro)).toBe(1);
  await expectSuccess(stopDeliveries(admin, metro));
  expect((await getLatestNotification(customer)).kind).toBe('order_skipped');
  await runJobs(server);

  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'skipped',
    skipReason: 'service_outage',
    paymentStatus: null,
  });
  expect(await listLogSummaries(admin)).toEqual([
    'Stopped 1 delivery in New York',
  ]);
});

test("stopping deliveries refunds one metro's undelivered orders of today, once", async () => {
  await createTestKitchen(server, { location: LOS_ANGELES });
  const otherCustomer = await createTestCustomer(server, {
    zip: LOS_ANGELES.zip,
  });
  const { admin, metro, courier, customers, listOrders } =
    await createDepartedRun();
  await runJobsAt(server, '12:30');
  expect(await countUndeliveredOrders(admin, metro)).toBe(3);

  expect(
    await collectStatuses([
      stopDeliveries(admin, metro),
      stopDeliveries(admin, metro),
    ]),
  ).toEqual([204, 204]);
  await runJobs(server);

  expect(await countUndeliveredOrders(admin, metro)).toBe(0);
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
    'Deliveries for Monday, March 8 are stopped',
  );
  expect((await getTodayOrder(otherCustomer)).state).toBe('locked');
  expect((await listWeekOrders(customers[3]))[0].state).toBe('recommended');
  expect(await listLogSummaries(admin)).toEqual([
    'Stopped 3 deliveries in New York',
  ]);
});
