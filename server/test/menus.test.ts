import { expect, test } from 'vitest';
import { shiftDate } from '../src/utils/time';
import {
  createTestCustomer,
  createTestDish,
  createTestKitchen,
  expectError,
  expectSuccess,
  listMessages,
  listWeekOrders,
  runJobs,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

const PATH = `/chef/menus/${TOMORROW}`;
const buildMenu = (dishes, portionCap = 10) => ({
  items: dishes.map(dish => ({ dishId: dish.id, portionCap })),
});

test('publishing a menu plans its date', async () => {
  const { metro, dishes } = await createTestKitchen(server, { dates: [] });
  const customer = await createTestCustomer(server, {
    preferences: { mealsPerDay: 3 },
  });

  await expectSuccess(metro.chef.put(PATH, buildMenu(dishes)));
  await runJobs(server);

  expect((await listWeekOrders(customer))[0].state).toBe('recommended');
  expect((await expectSuccess(metro.chef.get(PATH))).items).toMatchObject([
    { portionCap: 10, portionsTaken: 3 },
  ]);
});

test('a publish with a stale version is refused, and a reservation does not change the version', async () => {
  const { metro, dishes } = await createTestKitchen(server, {
    dishes: [{}, {}],
  });
  const { version } = await expectSuccess(metro.chef.get(PATH));
  await createTestCustomer(server);

  const saved = await expectSuccess(
    metro.chef.put(PATH, { ...buildMenu(dishes, 20), version }),
  );
  await expectError(
    metro.chef.put(PATH, { ...buildMenu(dishes, 30), version }),
    'stale_version',
  );
  expect(await expectSuccess(metro.chef.get(PATH))).toMatchObject({
    version: saved.version,
    items: [{ portionCap: 20 }, { portionCap: 20 }],
  });

  await expectSuccess(
    metro.chef.patch(`/chef/dishes/${dishes[1].id}`, { active: false }),
  );
  await expectError(
    metro.chef.put(PATH, { ...buildMenu([dishes[0]]), version: saved.version }),
    'stale_version',
  );
});

test('removing a dish moves its orders, and it can no longer be swapped to', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const newDish = await createTestDish(server, metro);

  expect(
    (
      await expectSuccess(
        metro.chef.post(`${PATH}/preview`, buildMenu([newDish])),
      )
    ).replacedOrderCount,
  ).toBe(1);
  await expectSuccess(metro.chef.put(PATH, buildMenu([newDish])));

  const [order] = await listWeekOrders(customer);
  expect(order.dishId).toBe(newDish.id);
  await expectError(
    customer.post(`/orders/${order.id}/swap`, { dishId: dishes[0].id }),
    'dish_ineligible',
  );
});

test('coverage counts the scheduled customers without a safe meal, and adding the suggestion tells them once', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  const veganDish = await createTestDish(server, metro, {
    dietTags: ['vegan'],
  });
  const vegan = await createTestCustomer(server, {
    preferences: { diets: ['vegan'] },
  });
  await createTestCustomer(server, {
    preferences: { diets: ['vegan'] },
    weekdays: [1],
  });
  await expectSuccess(
    (await createTestCustomer(server)).post('/schedule/pause', {}),
  );
  await createTestCustomer(server, { preferences: { mealsPerDay: 2 } });

  expect(
    await expectSuccess(metro.chef.post(`${PATH}/preview`, buildMenu(dishes))),
  ).toMatchObject({
    customerCount: 2,
    portionCount: 3,
    uncoveredCustomerCount: 1,
    suggestion: { dish: { id: veganDish.id }, customerCount: 1 },
  });

  for (const portionCap of [10, 20])
    await expectSuccess(
      metro.chef.put(PATH, buildMenu([...dishes, veganDish], portionCap)),
    );
  await runJobs(server);
  expect((await listWeekOrders(vegan))[0]).toMatchObject({
    skipReason: 'no_safe_meal',
    hasAvailableDish: true,
  });
  expect(
    await expectSuccess(
      metro.chef.get(`/chef/review/${TOMORROW}?filter=no_meal`),
    ),
  ).toMatchObject({ items: [{ hasAvailableDish: true }] });
  expect(await listMessages(server, { kind: 'dish_available' })).toHaveLength(
    1,
  );
});

test('copying a week fills only the unpublished dates', async () => {
  const { metro } = await createTestKitchen(server);
  const { publishedDates } = await expectSuccess(
    metro.chef.post('/chef/menu-copies', {
      sourceDate: TODAY,
      targetDate: shiftDate(TODAY, 7),
      dayCount: 7,
    }),
  );
  expect(publishedDates).toEqual(
    [8, 9, 10, 11, 12, 13].map(dayCount => shiftDate(TODAY, dayCount)),
  );
  const { days } = await expectSuccess(metro.chef.get('/chef/menus'));
  expect(days.filter(day => day.dishCount === 1)).toHaveLength(14);
});

test('a copy gets the cap from before a shortage, and a cap that was lowered without one', async () => {
  const { metro, dishes } = await createTestKitchen(server, {
    portionCap: 150,
  });
  await createTestCustomer(server, { preferences: { mealsPerDay: 6 } });
  await expectSuccess(
    metro.chef.put(`/chef/menus/${TODAY}`, {
      ...buildMenu(dishes, 5),
      isShortage: true,
    }),
  );
  await expectSuccess(metro.chef.put(PATH, buildMenu(dishes, 100)));

  const { publishedDates } = await expectSuccess(
    metro.chef.post('/chef/menu-copies', {
      sourceDate: TODAY,
      targetDate: shiftDate(TODAY, 14),
      dayCount: 2,
    }),
  );

  expect(
    await Promise.all(
      publishedDates.map(date =>
        expectSuccess(metro.chef.get(`/chef/menus/${date}`)),
      ),
    ),
  ).toMatchObject([
    { items: [{ portionCap: 150 }] },
    { items: [{ portionCap: 100 }] },
  ]);
});

test('usualPortionCap lasts until a cap reaches it or is lowered without isShortage', async () => {
  const { metro, dishes } = await createTestKitchen(server, {
    portionCap: 150,
  });
  for (const [portionCap, isShortage, expectedUsualCap] of [
    [60, true, 150],
    [40, true, 150],
    [40, false, 150],
    [90, false, 150],
    [200, false, 200],
    [0, true, 200],
    [80, true, 200],
    [70, false, 70],
  ] as const) {
    const { items } = await expectSuccess(
      metro.chef.put(PATH, { ...buildMenu(dishes, portionCap), isShortage }),
    );
    expect(items).toMatchObject([
      { portionCap, usualPortionCap: expectedUsualCap },
    ]);
  }
});

test('a menu refuses a past date, a repeated dish and an inactive dish', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  await expectError(
    metro.chef.put(`/chef/menus/${shiftDate(TODAY, -1)}`, buildMenu(dishes)),
    'invalid_input',
  );
  await expectError(
    metro.chef.put(PATH, buildMenu([...dishes, ...dishes])),
    'invalid_input',
  );
  await expectSuccess(
    metro.chef.patch(`/chef/dishes/${dishes[0].id}`, { active: false }),
  );
  await expectError(metro.chef.put(PATH, buildMenu(dishes)), 'dish_inactive');
});
