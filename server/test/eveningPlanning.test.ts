import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listDates } from '../src/utils/time';
import {
  addMenuDish,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  createTestMetro,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listCharges,
  listMessages,
  listWeekOrders,
  LOS_ANGELES,
  publishTestMenu,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

test('each metro is planned at its own 18:00', async () => {
  const eastMetro = await createTestMetro(server);
  const westMetro = await createTestMetro(server, LOS_ANGELES);
  const customers = [
    await createTestCustomer(server),
    await createTestCustomer(server, { zip: LOS_ANGELES.zip }),
  ];
  await addMenuDish(server, eastMetro);
  await addMenuDish(server, westMetro);
  for (const [newYorkTime, expectedCounts] of [
    ['17:59:59', [0, 0]],
    ['18:00', [7, 0]],
    ['21:00', [7, 7]],
  ] as const) {
    await runJobsAt(server, newYorkTime);
    const weeks = await Promise.all(customers.map(listWeekOrders));
    expect(weeks.map(orders => orders.filter(Boolean).length)).toEqual(
      expectedCounts,
    );
  }
});

test('planning catches up after three days of downtime', async () => {
  await createTestKitchen(server, { dates: listDates(TODAY, 14) });
  const customer = await createTestCustomer(server);
  await runJobsAt(server, '03:00', '2027-03-11');
  expect(await listWeekOrders(customer)).toMatchObject(
    listDates('2027-03-12', 7).map(date => ({ date, state: 'recommended' })),
  );
});

test('two concurrent jobs create one order per date and keep a skip, a cancellation and a swap', async () => {
  const { metro, dishes } = await createTestKitchen(server, {
    dates: listDates(TOMORROW, 3),
  });
  const customer = await createTestCustomer(server, {
    preferences: { mealsPerDay: 2 },
  });
  await createTestCustomers(server, 20);
  const [skippedOrder, cancelledOrder, swappedOrder] =
    await listWeekOrders(customer);
  const otherDish = await addMenuDish(
    server,
    metro,
    {},
    { dates: [swappedOrder.date] },
  );
  await customer.post(`/orders/${skippedOrder.id}/skip`);
  await customer.post(`/orders/${cancelledOrder.id}/cancel`);
  await customer.post(`/orders/${swappedOrder.id}/swap`, {
    dishId: otherDish.id,
  });
  const newDates = listDates('2027-03-12', 4);
  await publishTestMenu(server, dishes, { dates: newDates });

  setLocalTime(server, '18:00');
  await Promise.all([runJobs(server), runJobs(server)]);

  expect(await listWeekOrders(customer)).toMatchObject([
    { state: 'skipped' },
    { state: 'cancelled' },
    { state: 'confirmed', dishId: otherDish.id },
    ...newDates.map(date => ({ date, state: 'recommended', quantity: 2 })),
  ]);
  expect(await getPortionsTaken(server, dishes[0], newDates[0])).toBe(22);
});

test('the customer with the fewest eligible dishes gets the last portion', async () => {
  const metro = await createTestMetro(server);
  const unrestrictedCustomer = await createTestCustomer(server);
  const veganCustomer = await createTestCustomer(server, {
    preferences: { diets: ['vegan'] },
  });
  const veganDish = await addMenuDish(
    server,
    metro,
    { dietTags: ['vegan'] },
    { portionCap: 1 },
  );
  const otherDish = await addMenuDish(server, metro);
  await expectSuccess(unrestrictedCustomer.put(`/favorites/${veganDish.id}`));
  await runJobsAt(server, '18:00');
  expect((await listWeekOrders(veganCustomer))[0].dishId).toBe(veganDish.id);
  expect((await listWeekOrders(unrestrictedCustomer))[0].dishId).toBe(
    otherDish.id,
  );
});

test.each([
  ['no_safe_meal', { preferences: { allergens: ['peanuts'] } }],
  ['sold_out', { preferences: { mealsPerDay: 3 } }],
  ['day_off', { weekdays: [5] }],
])(
  'a date is skipped as %s, stays skipped when a dish is added, and is not charged',
  async (skipReason, options) => {
    const metro = await createTestMetro(server);
    const customer = await createTestCustomer(server, options);
    const date = '2027-03-10';
    await addMenuDish(
      server,
      metro,
      { allergens: ['peanuts'] },
      { dates: [date], portionCap: 2 },
    );
    await runJobsAt(server, '18:00');
    await addMenuDish(server, metro, {}, { dates: [date] });
    await runJobsAt(server, '18:00', TOMORROW);
    await runJobsAt(server, '09:30', date);
    expect(await getTodayOrder(customer)).toMatchObject({
      state: 'skipped',
      skipReason,
      dish: null,
      subtotalCents: 0,
    });
    expect(await listCharges(server)).toEqual([]);
  },
);

test('a week has no repeated dish when the menu has enough dishes', async () => {
  await createTestKitchen(server, { dishes: range(7).map(() => ({})) });
  const customer = await createTestCustomer(server, { startDate: TOMORROW });
  expect(
    new Set((await listWeekOrders(customer)).map(order => order.dishId)).size,
  ).toBe(7);
});

test('the evening run notifies a sold_out customer once of a portion that another customer released', async () => {
  await createTestKitchen(server, { dates: ['2027-03-12'], portionCap: 1 });
  const firstCustomer = await createTestCustomer(server);
  const soldOutCustomer = await createTestCustomer(server);
  const order = (await listWeekOrders(firstCustomer)).find(Boolean);
  await expectSuccess(firstCustomer.post(`/orders/${order.id}/skip`));

  await runJobsAt(server, '18:00');
  await runJobsAt(server, '18:00', TOMORROW);

  expect((await listWeekOrders(soldOutCustomer)).find(Boolean)).toMatchObject({
    skipReason: 'sold_out',
    hasAvailableDish: true,
  });
  expect(
    await listMessages(server, {
      channel: 'push',
      kind: 'dish_available',
      userId: soldOutCustomer.id,
    }),
  ).toHaveLength(1);
});
