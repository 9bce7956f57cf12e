import { LIMITS } from '@noonplate/contracts';
import { expect, test } from 'vitest';
import {
  addMenuDish,
  addTestAddress,
  createDispatchedOrder,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  creditTestWallet,
  expectError,
  expectSuccess,
  getTodayOrder,
  getWallet,
  listCharges,
  listMessages,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
} from './support';

const server = setUpTestServer();

test('without jobs, an order is open at 09:29:59 and rejects every change at 09:30:00', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const addressId = await addTestAddress(customer, { label: 'office' });
  const newDish = await addMenuDish(server, metro);
  const path = `/orders/${(await getTodayOrder(customer)).id}`;

  setLocalTime(server, '09:29:59');
  const order = await expectSuccess(
    customer.post(`${path}/swap`, { dishId: newDish.id }),
  );
  expect(order.state).toBe('confirmed');

  setLocalTime(server, '09:30:00');
  for (const action of ['swap', 'skip', 'cancel', 'confirm', 'address'])
    await expectError(
      customer.post(`${path}/${action}`, { dishId: dishes[0].id, addressId }),
      'cutoff_passed',
    );
  await expectError(customer.post(`/days/${TODAY}/skip`), 'cutoff_passed');
  expect(await getTodayOrder(customer)).toEqual({ ...order, state: 'locked' });
});

test('the job charges a recommended order at 09:30:00 and not before', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server, {
    preferences: { mealsPerDay: 3 },
  });
  await runJobsAt(server, '09:29:59');
  expect(await listCharges(server)).toEqual([]);
  await runJobsAt(server, '09:30:00');
  const charges = await listCharges(server);
  expect(charges).toMatchObject([{ amountCents: 3600, last4: '4242' }]);
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'locked',
    paymentStatus: 'paid',
    paymentIntentId: charges[0].id,
  });
});

test('a charged order stays closed for a process whose clock is behind', async () => {
  const { customer, order } = await createDispatchedOrder(server);
  setLocalTime(server, '09:29:58');
  await expectError(customer.post(`/orders/${order.id}/skip`), 'cutoff_passed');
});

test('two concurrent workers charge, debit, notify and dispatch each of 520 orders once', async () => {
  const { courier } = await createTestKitchen(server);
  // One building, since solving 520 stops twice would take most of the suite's time.
  const customers = await createTestCustomers(server, 520, {
    address: { street: '1 Main St' },
  });
  await creditTestWallet(server, customers[0], { cashCents: 3000 });
  setLocalTime(server, '09:30');
  await Promise.all([runJobs(server), runJobs(server)]);
  expect(await listCharges(server)).toHaveLength(519);
  expect(await getWallet(customers[0])).toMatchObject({ cashCents: 1800 });
  const pushes = await listMessages(server, { kind: 'order_paid' });
  expect(pushes.map(push => push.userId).sort()).toEqual(
    customers.map(({ id }) => id).sort(),
  );
  expect((await courier.get('/courier/run')).body.items).toHaveLength(520);
});

test.each([
  ['12:00:00', { state: 'locked', skipReason: null }, 1, 'order_paid'],
  [
    '12:00:01',
    { state: 'skipped', skipReason: 'service_outage' },
    0,
    'order_skipped',
  ],
])(
  'a job that resumes at %s with windowEnd 13:00 leaves the order %j',
  async (localTime, expectedOrder, chargeCount, kind) => {
    await createTestKitchen(server);
    const customer = await createTestCustomer(server);
    await runJobsAt(server, localTime);
    expect(await getTodayOrder(customer)).toMatchObject(expectedOrder);
    expect(await listCharges(server)).toHaveLength(chargeCount);
    expect(
      await listMessages(server, { channel: 'push', userId: customer.id }),
    ).toMatchObject([{ kind }]);
  },
);

test('the job skips an order whose dish was removed while its revalidation was queued', async () => {
  const { metro } = await createTestKitchen(server, { dates: [TODAY] });
  const customers = await createTestCustomers(
    server,
    LIMITS.immediateRevalidationCount + 1,
  );
  const substitute = await addMenuDish(server, metro, {}, { dates: [TODAY] });
  setLocalTime(server, '09:29:59');
  await expectSuccess(
    metro.chef.put(`/chef/menus/${TODAY}`, {
      items: [{ dishId: substitute.id, portionCap: 1000 }],
    }),
  );

  await runJobsAt(server, '09:30');
  const orders = await Promise.all(customers.map(getTodayOrder));
  const unreplacedOrders = orders.filter(
    order => order.dishId !== substitute.id,
  );
  expect(unreplacedOrders).toMatchObject([
    { state: 'skipped', skipReason: 'sold_out' },
  ]);
  expect(await listCharges(server)).toHaveLength(
    LIMITS.immediateRevalidationCount,
  );
  expect(
    await listMessages(server, { channel: 'push', kind: 'order_skipped' }),
  ).toMatchObject([
    {
      userId: unreplacedOrders[0].userId,
      text: expect.stringContaining('off the menu'),
    },
  ]);
});

test('the job skips an order whose dish conflicts with the stored preferences', async () => {
  await createTestKitchen(server, { dishes: [{ allergens: ['soy'] }] });
  const customer = await createTestCustomer(server);
  // A direct write, so that only the check at the cutoff can find the conflict.
  await server.database
    .updateTable('preferences')
    .set({ allergens: '["soy"]' })
    .execute();
  await runJobsAt(server, '09:30');
  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'skipped',
    skipReason: 'no_safe_meal',
  });
  expect(await listCharges(server)).toEqual([]);

  // The direct write leaves the later orders in conflict, which the data audit reports.
  await server.database
    .updateTable('preferences')
    .set({ allergens: '[]' })
    .execute();
});
