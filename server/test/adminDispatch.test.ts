import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { insertRows } from '../src/database/batchWrites';
import {
  getOrderCode,
  listOrderIdsWithCode,
} from '../src/modules/orders/orderCodes';
import {
  collectStatuses,
  createDispatchedOrder,
  createTestCustomer,
  createTestKitchen,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  getWallet,
  LOS_ANGELES,
  NEW_YORK,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
  TODAY,
  TOMORROW,
  uploadProofPhoto,
} from './support';

const server = setUpTestServer();

async function createScenario() {
  const scenario = await createDispatchedOrder(server);
  return {
    ...scenario,
    admin: await createTestStaff(server, 'admin'),
    otherCourier: await createTestStaff(server, 'courier', scenario.metro),
  };
}

const listItems = async (user, path) =>
  (await expectSuccess(user.get(path))).items;
const reassignOrder = (admin, order, courier) =>
  admin.post(`/admin/orders/${order.id}/reassign`, { courierId: courier.id });
const listLoggedActions = async () =>
  (
    await server.database
      .selectFrom('adminLogEntries')
      .select('action')
      .execute()
  ).map(entry => entry.action);

test('reassignment inserts the order by its window, notifies both couriers and is idempotent', async () => {
  const { metro, courier } = await createTestKitchen(server);
  const noonCustomer = await createTestCustomer(server);
  const eveningCustomer = await createTestCustomer(server, {
    address: { street: '9 Elm St', windowStart: '18:00', windowEnd: '19:00' },
  });
  await runJobsAt(server, '09:30');
  const admin = await createTestStaff(server, 'admin');
  const otherCourier = await createTestStaff(server, 'courier', metro);
  const noonOrder = await getTodayOrder(noonCustomer);
  const eveningOrder = await getTodayOrder(eveningCustomer);
  for (const order of [eveningOrder, noonOrder, noonOrder])
    await expectSuccess(reassignOrder(admin, order, otherCourier));

  expect(await listItems(courier, '/courier/run')).toEqual([]);
  expect(
    await listItems(admin, `/admin/couriers/${otherCourier.id}/run`),
  ).toMatchObject([
    { id: noonOrder.id, stopNumber: 1, tripNumber: 1 },
    { id: eveningOrder.id, stopNumber: 2, tripNumber: 2 },
  ]);
  for (const user of [courier, otherCourier])
    expect((await listItems(user, '/notifications'))[0].text).toContain(
      noonOrder.code,
    );
  expect(await listLoggedActions()).toEqual([
    'order_reassigned',
    'order_reassigned',
  ]);
});

test('only the new courier can finish a started order after its reassignment', async () => {
  const { admin, order, courier, otherCourier } = await createScenario();
  await startTestDelivery(courier, order.id);
  await expectSuccess(reassignOrder(admin, order, otherCourier));
  await expectError(uploadProofPhoto(courier, order.id), 'not_found');
  expect((await deliverTestOrder(otherCourier, order.id)).state).toBe(
    'delivered',
  );
  await expectError(reassignOrder(admin, order, courier), 'invalid_state');
});

test('reassignment rejects a courier who is off duty or in another metro', async () => {
  const { admin, order, metro, customer, courier } = await createScenario();
  const offDutyCourier = await createTestStaff(server, 'courier', metro, {
    isOnDuty: false,
  });
  const otherKitchen = await createTestKitchen(server, {
    location: LOS_ANGELES,
  });
  await expectError(
    reassignOrder(admin, order, offDutyCourier),
    'stale_version',
  );
  await expectError(
    reassignOrder(admin, order, otherKitchen.courier),
    'invalid_input',
  );
  expect((await getTodayOrder(customer)).courierId).toBe(courier.id);
});

test('an off-duty courier leaves the order unassigned, and it is late after its window', async () => {
  const { admin, order, metro, courier } = await createScenario();
  const path = `/admin/metros/${metro.id}`;
  expect(
    (await expectSuccess(admin.get(`${path}/dispatch`))).couriers[0],
  ).toMatchObject({
    id: courier.id,
    orderCount: 1,
    finishedCount: 0,
    lateCount: 0,
  });
  await expectSuccess(
    admin.put(`/admin/couriers/${courier.id}/duty`, { isOnDuty: false }),
  );
  expect(
    await listItems(admin, `${path}/orders?filter=unassigned`),
  ).toMatchObject([{ id: order.id }]);
  setLocalTime(server, '13:00');
  expect(await listItems(admin, `${path}/orders?filter=late`)).toEqual([]);
  setLocalTime(server, '13:00:01');
  expect(await listItems(admin, `${path}/orders?filter=late`)).toMatchObject([
    { id: order.id, isLate: true },
  ]);
  expect(await expectSuccess(admin.get(`${path}/dispatch`))).toMatchObject({
    unassignedCount: 1,
    lateCount: 1,
  });
  expect(await listLoggedActions()).toEqual(['duty_changed']);
});

test('concurrent failures refund once, and later proof reaches the admin', async () => {
  const { admin, order, customer, courier } = await createScenario();
  const failOrder = () =>
    admin.post(`/admin/orders/${order.id}/fail`, { reason: 'other' });
  expect(await collectStatuses([failOrder(), failOrder()])).toEqual([200, 409]);
  expect((await getWallet(customer)).cashCents).toBe(1200);
  await expectSuccess(uploadProofPhoto(courier, order.id));
  const detail = await expectSuccess(admin.get(`/admin/orders/${order.id}`));
  expect(detail.proofPhotoUrl).toContain('signature=');
  expect(detail.timeline.at(-1)).toMatchObject({
    state: 'failed',
    actorName: 'Test admin',
  });
  expect(await listLoggedActions()).toEqual(['order_failed']);
});

test('search matches a code, name or email in any case, and treats wildcards literally', async () => {
  const { admin, order, customer, metro } = await createScenario();
  const searchOrders = text =>
    listItems(
      admin,
      `/admin/metros/${metro.id}/orders?search=${encodeURIComponent(text)}`,
    );
  for (const text of [
    ` #${order.code.toLowerCase()} `,
    'test CUST',
    customer.email.toUpperCase(),
  ])
    expect(await searchOrders(text)).toMatchObject([{ id: order.id }]);
  expect(await searchOrders('%')).toEqual([]);
  expect(listOrderIdsWithCode(getOrderCode('7'), 1_000_000)).toEqual([
    7, 923_528,
  ]);
});

test("search finds today's skipped order in another metro, with either apostrophe", async () => {
  const { metro } = await createTestKitchen(server, { location: LOS_ANGELES });
  await createTestKitchen(server);
  const admin = await createTestStaff(server, 'admin');
  const customer = await createTestCustomer(server, {
    signUp: { name: 'Niamh O’Brien' },
  });
  const { id } = await getTodayOrder(customer);
  await expectSuccess(customer.post(`/orders/${id}/skip`));
  expect(
    await listItems(admin, `/admin/metros/${metro.id}/orders?search=o'brien`),
  ).toMatchObject([{ id, state: 'skipped' }]);
});

test("search pages through a customer's meals, newest first", async () => {
  const { admin, customer, metro } = await createScenario();
  await runJobsAt(server, '09:30', TOMORROW);
  const path = `/admin/metros/${metro.id}/orders?limit=1&search=${encodeURIComponent(customer.email)}`;
  const { items, nextCursor } = await expectSuccess(admin.get(path));
  expect(items).toMatchObject([{ date: TOMORROW }]);
  expect(
    await expectSuccess(admin.get(`${path}&cursor=${nextCursor}`)),
  ).toMatchObject({ items: [{ date: TODAY }], nextCursor: null });
});

test('a search that matches over 1,000 users finds the order of the last one', async () => {
  await insertRows(
    server.database,
    'users',
    range(1000).map(index => ({
      role: 'customer',
      email: `namesake${index}@example.com`,
      name: 'Test customer',
      referralCode: `N${index}`,
      timezone: NEW_YORK.timezone,
      createdAt: server.clock.now(),
    })),
  );
  const { admin, order, metro } = await createScenario();
  expect(
    await listItems(admin, `/admin/metros/${metro.id}/orders?search=test+cust`),
  ).toMatchObject([{ id: order.id }]);
});
