import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  addMenuDish,
  createTestCustomer,
  createTestCustomers,
  createTestKitchen,
  expectError,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listWeekOrders,
  setLocalTime,
  setUpTestServer,
  TOMORROW,
} from './support';

const server = setUpTestServer();

const postSwap = (customer, order, dishId) =>
  customer.post(`/orders/${order.id}/swap`, { dishId });

test('a customer with a peanut allergy is neither recommended nor offered a dish with peanuts', async () => {
  await createTestKitchen(server, {
    dishes: range(11).map(index =>
      index < 6 ? { allergens: ['peanuts'], calories: 900 } : {},
    ),
  });
  const customer = await createTestCustomer(server, {
    preferences: { allergens: ['peanuts'], calorieTarget: 900 },
  });
  for (const order of await listWeekOrders(customer)) {
    const { items } = await expectSuccess(
      customer.get(`/orders/${order.id}/alternatives`),
    );
    expect([order, ...items].map(({ dish }) => dish.allergens)).toEqual([
      [],
      [],
      [],
      [],
    ]);
    expect(items.map(({ dish }) => dish.id)).not.toContain(order.dishId);
  }
});

test('a swap at 09:29 confirms the new dish at its price and moves the portions', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  const customer = await createTestCustomer(server, {
    preferences: { mealsPerDay: 2 },
  });
  const newDish = await addMenuDish(server, metro, {
    name: 'Lentil soup',
    priceCents: 1450,
  });
  setLocalTime(server, '09:29');
  const { body } = await postSwap(
    customer,
    await getTodayOrder(customer),
    newDish.id,
  );
  expect(body).toMatchObject({
    state: 'confirmed',
    dish: { name: 'Lentil soup' },
    reason: 'customer_choice',
    subtotalCents: 2900,
  });
  expect(await getPortionsTaken(server, dishes[0])).toBe(0);
  expect(await getPortionsTaken(server, newDish)).toBe(2);
});

test.each([
  ['has an allergen', { allergens: ['sesame'] }, {}, 'dish_ineligible'],
  [
    'has a free-text allergy',
    { ingredients: ['Dijon mustard'] },
    {},
    'dish_ineligible',
  ],
  [
    'has a dislike',
    { ingredients: ['shiitake mushroom'] },
    {},
    'dish_ineligible',
  ],
  ['lacks the diet', { dietTags: [] }, {}, 'dish_ineligible'],
  [
    'is on the menu of another date',
    {},
    { dates: [TOMORROW] },
    'dish_ineligible',
  ],
  ['has too few portions', {}, { portionCap: 1 }, 'sold_out'],
])(
  'a dish that %s is neither offered nor accepted',
  async (_, content, menuOptions, code) => {
    const { metro } = await createTestKitchen(server, {
      dishes: [{ dietTags: ['halal'] }],
    });
    const customer = await createTestCustomer(server, {
      preferences: {
        allergens: ['sesame'],
        otherAllergies: ['mustard'],
        dislikes: ['Mushrooms'],
        diets: ['halal'],
        mealsPerDay: 2,
      },
    });
    const dish = await addMenuDish(
      server,
      metro,
      { dietTags: ['halal'], ...content },
      menuOptions,
    );
    const order = await getTodayOrder(customer);
    expect(
      (await customer.get(`/orders/${order.id}/alternatives`)).body.items,
    ).toEqual([]);
    await expectError(postSwap(customer, order, dish.id), code);
    expect(await getTodayOrder(customer)).toEqual(order);
  },
);

test('with cap 10 and 6 taken, one of two concurrent swaps of 4 portions succeeds', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  const firstCustomer = await createTestCustomer(server, {
    preferences: { mealsPerDay: 6 },
  });
  const customers = await createTestCustomers(server, 2, {
    preferences: { mealsPerDay: 4 },
  });
  const cappedDish = await addMenuDish(server, metro, {}, { portionCap: 10 });
  await expectSuccess(
    postSwap(firstCustomer, await getTodayOrder(firstCustomer), cappedDish.id),
  );
  const orders = await Promise.all(customers.map(getTodayOrder));

  const responses = await Promise.all(
    customers.map((customer, index) =>
      postSwap(customer, orders[index], cappedDish.id),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  const rejectedIndex = responses.findIndex(
    ({ body }) => body.code === 'sold_out',
  );
  expect(await getTodayOrder(customers[rejectedIndex])).toEqual(
    orders[rejectedIndex],
  );
  expect(await getPortionsTaken(server, cappedDish)).toBe(10);
  expect(await getPortionsTaken(server, dishes[0])).toBe(4);
});

test('concurrent swaps in opposite directions all succeed', async () => {
  const { dishes } = await createTestKitchen(server, { dishes: [{}, {}] });
  const customers = await createTestCustomers(server, 20);
  const orders = await Promise.all(customers.map(getTodayOrder));
  for (const offset of range(3)) {
    await Promise.all(
      customers.map((customer, index) =>
        expectSuccess(
          postSwap(customer, orders[index], dishes[(index + offset) % 2].id),
        ),
      ),
    );
    expect(await getPortionsTaken(server, dishes[0])).toBe(10);
  }
});
