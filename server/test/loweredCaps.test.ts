import { expect, test } from 'vitest';
import {
  collectStatuses,
  createTestCustomer,
  createTestCustomers,
  createTestDish,
  createTestKitchen,
  expectError,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listMessages,
  runJobs,
  setLocalTime,
  setUpTestServer,
  TODAY,
} from './support';

const server = setUpTestServer();

const PATH = `/chef/menus/${TODAY}`;
const buildMenu = (...entries) => ({
  items: entries.map(([dish, portionCap]) => ({ dishId: dish.id, portionCap })),
});

test('a lowered cap replaces unconfirmed orders before confirmed ones, at the lower price, and notifies once', async () => {
  const {
    metro,
    dishes: [dish],
  } = await createTestKitchen(server);
  const customers = [
    await createTestCustomer(server),
    await createTestCustomer(server),
    await createTestCustomer(server),
  ];
  const { id: confirmedOrderId } = await getTodayOrder(customers[2]);
  await expectSuccess(customers[2].post(`/orders/${confirmedOrderId}/confirm`));
  const substitute = await createTestDish(server, metro, {
    name: 'Steak',
    priceCents: 1900,
  });
  const menu = buildMenu([dish, 2], [substitute, 10]);

  expect(
    await expectSuccess(metro.chef.post(`${PATH}/preview`, menu)),
  ).toMatchObject({ replacedOrderCount: 1 });
  expect(await expectSuccess(metro.chef.put(PATH, menu))).toMatchObject({
    replacedOrderCount: 1,
    changedOrders: [{ change: 'dish_replaced', dishName: 'Steak' }],
    items: [{ portionCap: 2, portionsTaken: 2 }, { portionsTaken: 1 }],
  });
  await runJobs(server);
  expect(await Promise.all(customers.map(getTodayOrder))).toMatchObject([
    { dishId: dish.id, state: 'recommended' },
    { dishId: substitute.id, subtotalCents: 1200 },
    { dishId: dish.id, state: 'confirmed' },
  ]);
  expect(await listMessages(server, { kind: 'dish_replaced' })).toHaveLength(1);

  await expectSuccess(
    metro.chef.put(PATH, buildMenu([dish, 0], [substitute, 10])),
  );
  expect(await getTodayOrder(customers[2])).toMatchObject({
    dishId: substitute.id,
    state: 'recommended',
  });
});

test('a lowered cap keeps the customers without another eligible dish, and skips the excess of them as sold_out', async () => {
  const {
    metro,
    dishes: [veganDish],
  } = await createTestKitchen(server, {
    dishes: [{ dietTags: ['vegan'] }],
  });
  const customers = [
    await createTestCustomer(server, { preferences: { mealsPerDay: 2 } }),
    await createTestCustomer(server, {
      preferences: { diets: ['vegan'], mealsPerDay: 4 },
    }),
    await createTestCustomer(server, {
      preferences: { diets: ['vegan'], mealsPerDay: 2 },
    }),
  ];
  const substitute = await createTestDish(server, metro);

  await expectSuccess(
    metro.chef.put(PATH, buildMenu([veganDish, 3], [substitute, 10])),
  );

  expect(await Promise.all(customers.map(getTodayOrder))).toMatchObject([
    { dishId: substitute.id, quantity: 2 },
    { state: 'skipped', skipReason: 'sold_out' },
    { dishId: veganDish.id, quantity: 2 },
  ]);
  await runJobs(server);
  expect(await listMessages(server, { kind: 'order_skipped' })).toHaveLength(1);
});

test('a cap that is lowered during confirmations and skips is never exceeded', async () => {
  const {
    metro,
    dishes: [dish],
  } = await createTestKitchen(server);
  const customers = await createTestCustomers(server, 12);
  const orders = await Promise.all(customers.map(getTodayOrder));
  const substitute = await createTestDish(server, metro);

  const statuses = await collectStatuses([
    metro.chef.put(PATH, buildMenu([dish, 3], [substitute, 20])),
    ...customers.map((customer, index) =>
      customer.post(
        `/orders/${orders[index].id}/${index % 3 === 0 ? 'skip' : 'confirm'}`,
      ),
    ),
  ]);

  expect(new Set(statuses)).toEqual(new Set([200]));
  const portionsTaken = await getPortionsTaken(server, dish);
  expect(portionsTaken).toBeLessThanOrEqual(3);
  expect(await getPortionsTaken(server, substitute)).toBe(8 - portionsTaken);
});

test('from the cutoff on, a cap below the portions taken is refused', async () => {
  const {
    metro,
    dishes: [dish],
  } = await createTestKitchen(server);
  await createTestCustomer(server, { preferences: { mealsPerDay: 3 } });
  setLocalTime(server, '09:29:59');
  expect((await expectSuccess(metro.chef.get(PATH))).isPastCutoff).toBe(false);

  setLocalTime(server, '09:30');

  await expectError(
    metro.chef.put(PATH, buildMenu([dish, 2])),
    'cap_below_taken',
    {
      'items.0.portionCap': 'out_of_range',
    },
  );
  expect(await expectSuccess(metro.chef.get(PATH))).toMatchObject({
    isPastCutoff: true,
    items: [{ portionCap: 1000, portionsTaken: 3 }],
  });
});
