import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction';
import { streamRatingsByRater } from '../src/modules/planning/prediction/modelRepository';
import { trainDueModel } from '../src/modules/planning/prediction/trainDueModel';
import { planOrders } from '../src/modules/planning/planOrders';
import { shiftDate } from '../src/utils/time';
import {
  addMenuDish,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  deliverTestOrder,
  expectSuccess,
  getTodayOrder,
  listWeekOrders,
  publishTestMenu,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();
const LATER_DATE = shiftDate(TODAY, 3);

async function getPlannedOrder(customer, date = LATER_DATE) {
  return (await listWeekOrders(customer)).find(order => order?.date === date);
}

async function rateTodayOrder(customer, courier, rating) {
  const { id: orderId } = await getTodayOrder(customer);
  await deliverTestOrder(courier, orderId);
  await expectSuccess(customer.post('/ratings', { orderId, ...rating }));
}

function planDate(customers, date: string) {
  return runTransaction(server.database, transaction =>
    planOrders(
      transaction,
      customers.map(({ id }) => id),
      date,
      date,
      server.clock.now(),
    ),
  );
}

test('a week with seven eligible dishes repeats none, despite a favorite and a calorie target', async () => {
  const { dishes } = await createTestKitchen(server, {
    dishes: [
      ...range(7).map(index => ({ calories: 300 + index * 200 })),
      { allergens: ['peanuts'] },
    ],
  });
  const customer = await createTestCustomer(server, {
    startDate: TOMORROW,
    preferences: { allergens: ['peanuts'], calorieTarget: 300 },
  });
  const listDishIds = async () =>
    (await listWeekOrders(customer)).map(order => order.dish.id).sort();
  const expectedIds = dishes
    .slice(0, 7)
    .map(dish => dish.id)
    .sort();
  expect(await listDishIds()).toEqual(expectedIds);
  await expectSuccess(customer.put(`/favorites/${dishes[3].id}`));
  expect(await listDishIds()).toEqual(expectedIds);
});

test.each([
  ['1 star', ['thai'], { stars: 1 }, { flavorTags: ['thai'] }],
  [
    'too_spicy',
    [],
    { stars: 4, tags: ['too_spicy'] },
    { flavorTags: ['spicy'] },
  ],
  [
    'portion_small',
    [],
    { stars: 4, tags: ['portion_small'] },
    { calories: 560 },
  ],
])(
  'a rating with %s replaces a later pick at once',
  async (_, flavorTags, rating, initialContent) => {
    const { metro, courier } = await createTestKitchen(server, {
      dishes: [{ flavorTags }],
      dates: [TODAY],
    });
    const menu = { dates: [LATER_DATE] };
    const initialDish = await addMenuDish(server, metro, initialContent, menu);
    const expectedDish = await addMenuDish(
      server,
      metro,
      { calories: 660 },
      menu,
    );
    const customer = await createTestCustomer(server, {
      preferences: { calorieTarget: 600 },
    });
    await runJobsAt(server, '09:30');
    expect((await getPlannedOrder(customer)).dish.id).toBe(initialDish.id);
    await rateTodayOrder(customer, courier, rating);
    expect((await getPlannedOrder(customer)).dish.id).toBe(expectedDish.id);
  },
);

test('the dish nearest the calorie target is picked until another becomes a favorite', async () => {
  const { dishes } = await createTestKitchen(server, {
    dishes: [{ calories: 450 }, { calories: 600 }, { calories: 900 }],
    dates: [LATER_DATE],
  });
  const customer = await createTestCustomer(server, {
    preferences: { calorieTarget: 400 },
  });
  expect(await getPlannedOrder(customer)).toMatchObject({
    dish: { id: dishes[0].id },
    reason: 'calorie_match',
  });
  await expectSuccess(customer.put(`/favorites/${dishes[1].id}`));
  expect(await getPlannedOrder(customer)).toMatchObject({
    dish: { id: dishes[1].id },
    reason: 'favorite',
  });
});

test('after the nightly job, picks follow the ratings of similar raters', async () => {
  const { metro, courier } = await createTestKitchen(server, {
    dates: [TODAY],
  });
  const correlatedDish = await addMenuDish(
    server,
    metro,
    {},
    { dates: [TOMORROW] },
  );
  const customers = await createTestCustomers(server, 14);
  const [targetCustomers, raters] = [customers.slice(0, 2), customers.slice(2)];
  await planDate(raters, TOMORROW);
  // Both dishes average the prior of 4 stars and have no tags, so only the covariance separates them from a new dish.
  for (const [date, group] of [
    [TODAY, customers],
    [TOMORROW, raters],
  ] as const) {
    await runJobsAt(server, '09:30', date);
    for (const [index, customer] of group.entries())
      await rateTodayOrder(customer, courier, { stars: index % 2 ? 3 : 5 });
  }
  const countFactorRows = async () =>
    (await server.database.selectFrom('dishFactors').selectAll().execute())
      .length;
  expect(await countFactorRows()).toBe(1);
  await runJobsAt(server, '03:00', shiftDate(TODAY, 2));
  expect(await countFactorRows()).toBe(2);

  const menu = { dates: [LATER_DATE] };
  await publishTestMenu(server, [correlatedDish], menu);
  for (let index = 0; index < 10; index++)
    await addMenuDish(server, metro, {}, menu);
  await planDate(targetCustomers, LATER_DATE);
  const [likingOrder, dislikingOrder] = await Promise.all(
    targetCustomers.map(customer => getPlannedOrder(customer)),
  );
  expect(likingOrder.dish.id).toBe(correlatedDish.id);
  expect(dislikingOrder.dish.id).not.toBe(correlatedDish.id);

  // Pages of 3 rows end inside a rater's ratings.
  const ratingCounts = [];
  for await (const ratings of streamRatingsByRater(
    server.database,
    metro.id,
    3,
  ))
    ratingCounts.push(ratings.length);
  expect(ratingCounts.sort()).toEqual([1, 1, ...raters.map(() => 2)]);
});

test('two concurrent workers train a new metro once, and once more at 03:00', async () => {
  await createTestKitchen(server);
  for (const [localTime, date, expectedCount] of [
    ['08:00', TODAY, 1],
    ['02:59:59', TOMORROW, 0],
    ['03:00', TOMORROW, 1],
    ['03:00', TOMORROW, 0],
  ] as const) {
    setLocalTime(server, localTime, date);
    const [firstCount, secondCount] = await Promise.all([
      trainDueModel(server.context),
      trainDueModel(server.context),
    ]);
    expect(firstCount + secondCount).toBe(expectedCount);
  }
});
