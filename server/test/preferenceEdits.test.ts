import { expect, test } from 'vitest';
import {
  addMenuDish,
  buildPreferencesRequest,
  createTestCustomer,
  createTestKitchen,
  expectSuccess,
  getTodayOrder,
  listMessages,
  listWeekOrders,
  runJobs,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

const PEANUT_DISH = { name: 'Satay', allergens: ['peanuts' as const] };

const savePreferences = (customer, overrides) =>
  expectSuccess(
    customer.put('/preferences', buildPreferencesRequest(overrides)),
  );

test('a new allergen replaces every open conflicting dish at the new price, with one notification', async () => {
  const { metro } = await createTestKitchen(server, { dishes: [PEANUT_DISH] });
  const customer = await createTestCustomer(server);
  await expectSuccess(
    customer.post(`/orders/${(await getTodayOrder(customer)).id}/confirm`),
  );
  const safeDish = await addMenuDish(server, metro, { priceCents: 1500 });

  const { changedOrders } = await savePreferences(customer, {
    allergens: ['peanuts'],
  });

  expect(changedOrders).toEqual(
    Array(8).fill(
      expect.objectContaining({
        change: 'dish_replaced',
        previousDishName: 'Satay',
        dishId: safeDish.id,
        state: 'recommended',
        unitPriceCents: 1500,
      }),
    ),
  );
  await runJobs(server);
  expect(
    await listMessages(server, { channel: 'push', kind: 'dish_replaced' }),
  ).toHaveLength(1);
});

test('a new allergen clears the dish of a skipped order, and a day off skips an unconfirmed substitute', async () => {
  const { metro } = await createTestKitchen(server, { dishes: [PEANUT_DISH] });
  const customer = await createTestCustomer(server);
  const [skipped, confirmed] = await listWeekOrders(customer);
  await expectSuccess(customer.post(`/orders/${skipped.id}/skip`));
  await expectSuccess(customer.post(`/orders/${confirmed.id}/confirm`));
  await addMenuDish(server, metro, { priceCents: 1500 });

  await savePreferences(customer, { allergens: ['peanuts'] });
  await expectSuccess(
    customer.put('/schedule', {
      days: [{ weekday: 1, addressId: customer.addressId }],
    }),
  );

  expect((await listWeekOrders(customer)).slice(0, 2)).toMatchObject([
    { skipReason: 'customer', dish: null },
    { skipReason: 'day_off', dish: null },
  ]);
});

test('without an eligible dish the day is skipped, and stays skipped when one becomes available', async () => {
  await createTestKitchen(server, { dishes: [PEANUT_DISH] });
  const customer = await createTestCustomer(server);

  await savePreferences(customer, { allergens: ['peanuts'] });
  expect(await getTodayOrder(customer)).toMatchObject({
    skipReason: 'no_safe_meal',
    dishId: null,
    hasAvailableDish: false,
  });

  const { changedOrders } = await savePreferences(customer, { allergens: [] });
  expect(changedOrders[0]).toMatchObject({
    change: 'dish_available',
    skipReason: 'no_safe_meal',
    hasAvailableDish: true,
  });
  expect(
    await expectSuccess(
      customer.post(`/orders/${changedOrders[0].id}/confirm`),
    ),
  ).toMatchObject({ state: 'confirmed', hasAvailableDish: false });
});

test('a household edit changes every open order without its own quantity', async () => {
  await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const [tomorrow] = await listWeekOrders(customer);
  await expectSuccess(
    customer.post(`/orders/${tomorrow.id}/quantity`, { quantity: 2 }),
  );

  await savePreferences(customer, { mealsPerDay: 4 });

  expect((await listWeekOrders(customer)).map(order => order.quantity)).toEqual(
    [2, 4, 4, 4, 4, 4, 4],
  );
});

test('a confirmed dish keeps its old quantity when the new household size exceeds the cap', async () => {
  await createTestKitchen(server, { portionCap: 2 });
  const customer = await createTestCustomer(server);
  await expectSuccess(
    customer.post(`/orders/${(await getTodayOrder(customer)).id}/confirm`),
  );

  await savePreferences(customer, { mealsPerDay: 3 });

  expect(await getTodayOrder(customer)).toMatchObject({
    state: 'confirmed',
    quantity: 1,
  });
  expect((await listWeekOrders(customer))[0].skipReason).toBe('sold_out');
});

test('a new calorie target re-plans recommended orders from the day after tomorrow', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const largeDish = await addMenuDish(server, metro, { calories: 1000 });

  await savePreferences(customer, { calorieTarget: 1000 });

  const [tomorrow, dayAfterTomorrow] = await listWeekOrders(customer);
  expect([tomorrow.dishId, dayAfterTomorrow.dishId]).toEqual([
    dishes[0].id,
    largeDish.id,
  ]);
});

test('a swap that races a new allergen never leaves the conflicting dish', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const peanutDish = await addMenuDish(server, metro, PEANUT_DISH);
  const orders = await listWeekOrders(customer);

  await Promise.all([
    ...orders.map(order =>
      customer.post(`/orders/${order.id}/swap`, { dishId: peanutDish.id }),
    ),
    savePreferences(customer, { allergens: ['peanuts'] }),
  ]);

  expect(
    (await listWeekOrders(customer)).map(order => order.dishId),
  ).not.toContain(peanutDish.id);
});
