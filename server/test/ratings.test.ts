import { expect, test } from 'vitest';
import {
  addMenuDish,
  advanceClock,
  collectStatuses,
  createDispatchedOrder,
  createTestCustomer,
  createTestKitchen,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  listWeekOrders,
  setUpTestServer,
  signUpTestCustomer,
} from './support';

const server = setUpTestServer();

test('a delivered order accepts one rating and rejects a second', async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  await deliverTestOrder(courier, order.id);
  await expectSuccess(
    customer.post('/ratings', {
      orderId: order.id,
      stars: 4,
      tags: ['too_spicy'],
      comment: ' Très bon 🌶️ ',
    }),
  );
  await expectError(
    customer.post('/ratings', { orderId: order.id, stars: 1 }),
    'already_rated',
  );
  expect((await getTodayOrder(customer)).rating).toMatchObject({
    stars: 4,
    tags: ['too_spicy'],
    comment: 'Très bon 🌶️',
  });
});

test("concurrent ratings of one order count once in the dish's totals", async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  await deliverTestOrder(courier, order.id);
  const postRating = () =>
    customer.post('/ratings', { orderId: order.id, stars: 5 });
  expect(await collectStatuses([postRating(), postRating()])).toEqual([
    200, 409,
  ]);
  expect(
    await server.database.selectFrom('dishRatingTotals').selectAll().execute(),
  ).toEqual([{ dishId: order.dishId, ratingCount: 1, starSum: 5 }]);
});

test('POST /ratings rejects an undelivered order and stars that are not an integer from 1 to 5', async () => {
  const { customer, order } = await createDispatchedOrder(server);
  await expectError(
    customer.post('/ratings', { orderId: order.id, stars: 4 }),
    'invalid_state',
  );
  for (const stars of [0, 6, 4.5, '4', true])
    await expectError(
      customer.post('/ratings', { orderId: order.id, stars }),
      'invalid_input',
    );
});

test('a favorite is added once and can be removed', async () => {
  const { dishes } = await createTestKitchen(server);
  const customer = await signUpTestCustomer(server);
  const path = `/favorites/${dishes[0].id}`;
  expect(
    await collectStatuses([customer.put(path), customer.put(path)]),
  ).toEqual([200, 200]);
  expect((await customer.get('/favorites')).body.items).toMatchObject([
    { dish: { id: dishes[0].id } },
  ]);
  await expectSuccess(customer.delete(path));
  expect((await customer.get('/favorites')).body.items).toEqual([]);
});

test("PATCH /ratings keeps omitted fields, corrects the dish's totals and closes 7 days after createdAt", async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  await deliverTestOrder(courier, order.id);
  const path = `/ratings/${order.id}`;
  await expectError(customer.patch(path, { stars: 2 }), 'not_found');
  const rating = await expectSuccess(
    customer.post('/ratings', {
      orderId: order.id,
      stars: 5,
      tags: ['too_spicy'],
      comment: 'Hot',
    }),
  );
  advanceClock(server, { days: 7, seconds: -1 });
  expect(await expectSuccess(customer.patch(path, { stars: 2 }))).toEqual({
    ...rating,
    stars: 2,
  });
  await expectSuccess(customer.patch(path, { tags: [], comment: null }));
  advanceClock(server, { seconds: 1 });
  await expectError(customer.patch(path, { stars: 1 }), 'rating_edit_expired');

  expect((await customer.get(`/orders/${order.id}`)).body.rating).toEqual({
    ...rating,
    stars: 2,
    tags: [],
    comment: null,
  });
  expect(
    await server.database.selectFrom('dishRatingTotals').selectAll().execute(),
  ).toEqual([{ dishId: order.dishId, ratingCount: 1, starSum: 2 }]);
});

test('a new favorite re-plans the orders from the day after tomorrow', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const dish = await addMenuDish(server, metro);
  await expectSuccess(customer.put(`/favorites/${dish.id}`));
  const dishIds = (await listWeekOrders(customer)).map(order => order.dishId);
  expect(dishIds.indexOf(dish.id)).toBeGreaterThan(0);
});
