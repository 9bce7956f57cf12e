import { expect, test } from 'vitest';
import {
  addMenuDish,
  createTestCustomer,
  createTestKitchen,
  expectError,
  expectSuccess,
  listWeekOrders,
  setLocalTime,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

test('GET /orders pages own closed and cancelled orders by descending date, without skipped or open ones', async () => {
  await createTestKitchen(server);
  await createTestCustomer(server);
  const customer = await createTestCustomer(server);
  const orders = await listWeekOrders(customer);
  await expectSuccess(customer.post(`/orders/${orders[0].id}/skip`));
  await expectSuccess(customer.post(`/orders/${orders[4].id}/cancel`));
  setLocalTime(server, '09:29:59', orders[2].date);

  const firstPage = await expectSuccess(customer.get('/orders?limit=2'));
  expect(firstPage.items).toMatchObject([
    { id: orders[4].id, state: 'cancelled' },
    { id: orders[1].id, state: 'locked' },
  ]);
  // An order that closes between two requests does not shift the next page.
  setLocalTime(server, '09:30', orders[2].date);
  expect(
    await expectSuccess(
      customer.get(`/orders?limit=1&cursor=${firstPage.nextCursor}`),
    ),
  ).toMatchObject({
    items: [{ date: TODAY }],
    nextCursor: null,
  });
  expect((await customer.get('/orders')).body.items[1].id).toBe(orders[2].id);
  for (const query of ['cursor=7', 'cursor=2027-02-30', 'limit=101'])
    await expectError(customer.get(`/orders?${query}`), 'invalid_input');
});

test('reorder options are the open dates whose menu has enough portions of the dish', async () => {
  const { metro } = await createTestKitchen(server);
  const options = { preferences: { mealsPerDay: 2 } };
  const customer = await createTestCustomer(server, options);
  const otherCustomer = await createTestCustomer(server, options);
  const orders = await listWeekOrders(customer);
  const dish = await addMenuDish(
    server,
    metro,
    {},
    { dates: [TODAY, TOMORROW, orders[1].date, orders[2].date], portionCap: 3 },
  );
  const [otherOrder] = await listWeekOrders(otherCustomer);
  await expectSuccess(
    otherCustomer.post(`/orders/${otherOrder.id}/swap`, { dishId: dish.id }),
  );
  await expectSuccess(customer.post(`/orders/${orders[1].id}/skip`));
  setLocalTime(server, '09:30');
  const path = `/dishes/${dish.id}/reorder-options`;
  const expectedOptions = {
    isEligible: true,
    orders: [{ id: orders[1].id }, { id: orders[2].id }],
  };

  expect(await expectSuccess(customer.get(path))).toMatchObject(
    expectedOptions,
  );
  await expectSuccess(
    customer.post(`/orders/${orders[1].id}/swap`, { dishId: dish.id }),
  );
  // The order's own reservation does not count against it.
  expect(await expectSuccess(customer.get(path))).toMatchObject(
    expectedOptions,
  );
});

test('a dish with a conflicting allergen has no reorder options', async () => {
  const { dishes } = await createTestKitchen(server, {
    dishes: [{}, { allergens: ['peanuts'] }],
  });
  const customer = await createTestCustomer(server, {
    preferences: { allergens: ['peanuts'] },
  });
  expect(
    await expectSuccess(
      customer.get(`/dishes/${dishes[1].id}/reorder-options`),
    ),
  ).toMatchObject({ isEligible: false, orders: [] });
});
