import { expect, test } from 'vitest';
import { enqueueDueReminders } from '../src/modules/notifications/reminders';
import {
  createTestCustomers,
  createTestKitchen,
  expectSuccess,
  getTodayOrder,
  listMessages,
  LOS_ANGELES,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
} from './support';

const server = setUpTestServer();

const listReminders = () => listMessages(server, { kind: 'meal_reminder' });
const listRemindedUserIds = async () =>
  (await listReminders()).map(reminder => reminder.userId).sort();

async function createPlannedOrder() {
  await createTestKitchen(server, {
    dishes: [{ name: 'Lentil soup', priceCents: 1150 }],
  });
  const [customer] = await createTestCustomers(server, 1, {
    preferences: { mealsPerDay: 2 },
  });
  return { customer, order: await getTodayOrder(customer) };
}

test('a planned order is reminded once, at 08:30, with its dish and subtotal', async () => {
  const { customer, order } = await createPlannedOrder();
  await runJobsAt(server, '08:29:59');
  expect(await listReminders()).toEqual([]);

  await runJobsAt(server, '08:30');
  expect(await listReminders()).toMatchObject([
    {
      channel: 'push',
      orderId: order.id,
      text: expect.stringContaining('2 × Lentil soup, $23.00'),
    },
  ]);
  await expectSuccess(customer.post(`/orders/${order.id}/confirm`));
  await runJobsAt(server, '09:00');
  expect(await listReminders()).toHaveLength(1);

  await runJobsAt(server, '22:00');
  expect(
    await server.database.selectFrom('orderReminders').selectAll().execute(),
  ).toEqual([]);
});

test("the reminder time is in the address's zone", async () => {
  await createTestKitchen(server, { location: LOS_ANGELES });
  const [customer] = await createTestCustomers(server, 1, {
    zip: LOS_ANGELES.zip,
  });
  await runJobsAt(server, '08:30');
  expect(await listReminders()).toEqual([]);
  setLocalTime(server, '08:30', TODAY, LOS_ANGELES.timezone);
  await runJobs(server);
  expect(await listRemindedUserIds()).toEqual([customer.id]);
});

test('a skipped order is not reminded until the first pass after it is restored', async () => {
  const { customer, order } = await createPlannedOrder();
  const [otherCustomer] = await createTestCustomers(server, 1);
  await expectSuccess(customer.post(`/orders/${order.id}/skip`));
  await runJobsAt(server, '08:30');
  await expectSuccess(customer.post(`/orders/${order.id}/confirm`));
  await runJobsAt(server, '08:39');
  expect(await listRemindedUserIds()).toEqual([otherCustomer.id]);
  await runJobsAt(server, '08:40');
  expect(await listRemindedUserIds()).toEqual(
    [customer.id, otherCustomer.id].sort(),
  );
});

test('no reminder is created at the cutoff', async () => {
  await createPlannedOrder();
  setLocalTime(server, '09:30');
  expect(await enqueueDueReminders(server.context)).toBe(0);
});

test('a queued reminder is not pushed at the cutoff', async () => {
  await createPlannedOrder();
  setLocalTime(server, '09:29:59');
  expect(await enqueueDueReminders(server.context)).toBe(1);
  await runJobsAt(server, '09:30');
  expect(await listReminders()).toEqual([]);
});

test('two workers remind each order once across batches and states', async () => {
  await createTestKitchen(server, { dates: [TODAY] });
  const customers = await createTestCustomers(server, 12);
  for (const customer of [customers[0], customers[7], customers[11]])
    await expectSuccess(
      customer.post(`/orders/${(await getTodayOrder(customer)).id}/confirm`),
    );
  setLocalTime(server, '08:30');

  async function runWorker() {
    const batchSize = await enqueueDueReminders(server.context, 3);
    return batchSize === 0 ? [] : [batchSize, ...(await runWorker())];
  }
  expect((await Promise.all([runWorker(), runWorker()])).flat()).toEqual([
    3, 3, 3, 3,
  ]);
  await runJobsAt(server, '09:00');
  expect(await listRemindedUserIds()).toEqual(
    customers.map(({ id }) => id).sort(),
  );
});
