import { expect, test } from 'vitest';
import { listDates, shiftDate } from '../src/utils/time';
import {
  addTestAddress,
  createTestCustomer,
  createTestKitchen,
  createTestStaff,
  expectError,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listCharges,
  listMessages,
  listWeekOrders,
  LOS_ANGELES,
  NEW_YORK,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

async function changeMetro(metro, action: 'deactivate' | 'reactivate') {
  const admin = await createTestStaff(server, 'admin');
  await expectSuccess(admin.post(`/admin/metros/${metro.id}/${action}`));
}

async function getLatestNoticeText(customer) {
  const { items } = await expectSuccess(customer.get('/notifications'));
  return items[0].text;
}

test('deactivation skips 7 open orders and frees their portions, with one notice, no charge and no new order', async () => {
  const { metro, dishes } = await createTestKitchen(server, {
    dates: listDates(TODAY, 12),
  });
  const customer = await createTestCustomer(server, { startDate: TOMORROW });
  const [order] = await listWeekOrders(customer);
  await expectSuccess(customer.post(`/orders/${order.id}/confirm`));

  await changeMetro(metro, 'deactivate');
  await runJobs(server);
  await expectError(
    customer.post(`/orders/${order.id}/confirm`),
    'zip_not_served',
  );
  for (const time of ['09:30', '18:00'])
    await runJobsAt(server, time, TOMORROW);

  expect(
    await server.database.selectFrom('orders').select('skipReason').execute(),
  ).toEqual(Array(7).fill({ skipReason: 'metro_inactive' }));
  expect(await getPortionsTaken(server, dishes[0], shiftDate(TODAY, 3))).toBe(
    0,
  );
  expect(
    await listMessages(server, { channel: 'push', userId: customer.id }),
  ).toMatchObject([{ kind: 'schedule_paused' }]);
  expect(await getLatestNoticeText(customer)).toContain(
    "we'll tell you when we're back",
  );
  expect(await listCharges(server)).toEqual([]);
});

test('after reactivation the schedule stays paused until the customer resumes', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  for (const action of ['deactivate', 'reactivate'] as const) {
    await changeMetro(metro, action);
    await runJobs(server);
  }
  expect((await getTodayOrder(customer)).skipReason).toBe('paused');
  expect(
    await listMessages(server, { channel: 'push', kind: 'service_resumed' }),
  ).toHaveLength(1);

  await expectSuccess(customer.post('/schedule/resume'));
  expect((await getTodayOrder(customer)).state).toBe('recommended');
});

test('a deactivation that is applied after the reactivation pauses only the earlier customers', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await changeMetro(metro, 'deactivate');
  await changeMetro(metro, 'reactivate');
  const newCustomer = await createTestCustomer(server);
  await runJobs(server);
  expect((await getTodayOrder(newCustomer)).state).toBe('recommended');
  expect(
    await listMessages(server, { channel: 'push', kind: 'schedule_paused' }),
  ).toMatchObject([{ userId: customer.id }]);
  expect(await getLatestNoticeText(customer)).toContain("We're back now");
  expect((await getTodayOrder(customer)).skipReason).toBe('paused');
  await expectSuccess(customer.post('/schedule/resume'));
  expect((await getTodayOrder(customer)).state).toBe('recommended');
});

test('a reactivation that is queued between two deactivations serves and announces nothing', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await changeMetro(metro, 'deactivate');
  await runJobs(server);
  await changeMetro(metro, 'reactivate');
  const newCustomer = await createTestCustomer(server);
  await changeMetro(metro, 'deactivate');
  await runJobs(server);
  for (const user of [customer, newCustomer])
    expect((await getTodayOrder(user)).skipReason).toBe('metro_inactive');
  // One notice per deactivation and customer.
  expect(await listMessages(server, { channel: 'push' })).toMatchObject(
    Array(3).fill({ kind: 'schedule_paused' }),
  );
});

test('a queued deactivation pauses the customers of a ZIP that is removed before the job runs', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const admin = await createTestStaff(server, 'admin');
  await changeMetro(metro, 'deactivate');
  await expectSuccess(
    admin.post(`/admin/metros/${metro.id}/zips/remove`, {
      zips: [NEW_YORK.zip],
    }),
  );
  await changeMetro(metro, 'reactivate');
  await runJobs(server);
  expect((await getTodayOrder(customer)).skipReason).toBe('metro_inactive');
  expect(
    await listMessages(server, { channel: 'push', userId: customer.id }),
  ).toMatchObject([{ kind: 'schedule_paused' }]);
});

test('a deactivation just before the cutoff is not charged when no job runs in between', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  setLocalTime(server, '09:29:59');
  await changeMetro(metro, 'deactivate');
  await runJobsAt(server, '09:30');
  expect((await getTodayOrder(customer)).skipReason).toBe('metro_inactive');
  expect(await listCharges(server)).toEqual([]);
});

test("a visitor's one order is skipped with a notice, and their schedule keeps running", async () => {
  await createTestKitchen(server);
  const { metro } = await createTestKitchen(server, { location: LOS_ANGELES });
  const customer = await createTestCustomer(server);
  const addressId = await addTestAddress(customer, { zip: LOS_ANGELES.zip });
  await expectSuccess(
    customer.post(`/orders/${(await listWeekOrders(customer))[0].id}/address`, {
      addressId,
    }),
  );

  await changeMetro(metro, 'deactivate');
  await runJobs(server);

  expect(
    (await listWeekOrders(customer)).map(order => order.skipReason),
  ).toEqual(['metro_inactive', ...Array(6).fill(null)]);
  expect(await listMessages(server, { channel: 'push' })).toMatchObject([
    { kind: 'order_skipped' },
  ]);
});

test('an unserved address is refused as replacementId, and the fallback prefers a served one', async () => {
  await createTestKitchen(server);
  const { metro } = await createTestKitchen(server, { location: LOS_ANGELES });
  const customer = await createTestCustomer(server);
  const unservedId = await addTestAddress(customer, { zip: LOS_ANGELES.zip });
  const servedId = await addTestAddress(customer, { label: 'office' });
  await changeMetro(metro, 'deactivate');
  const path = `/addresses/${customer.addressId}`;

  await expectError(
    customer.delete(`${path}?replacementId=${unservedId}`),
    'zip_not_served',
  );
  await expectSuccess(customer.delete(path));

  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'recommended',
    addressId: servedId,
  });
});
