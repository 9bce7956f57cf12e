import { expect, test } from 'vitest';
import {
  collectStatuses,
  createDispatchedOrder,
  createTestKitchen,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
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
