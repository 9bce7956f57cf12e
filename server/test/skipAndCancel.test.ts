import { describe, expect, test } from 'vitest';
import {
  collectStatuses,
  createTestCustomer,
  createTestKitchen,
  creditTestWallet,
  expectError,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listCharges,
  listTransactions,
  listWeekOrders,
  runJobsAt,
  setUpTestServer,
  TOMORROW,
} from './support';

const server = setUpTestServer();

describe.each([
  ['skip', 'skipped'],
  ['cancel', 'cancelled'],
])('POST /orders/:id/%s', (action, state) => {
  test('leads to no charge and no wallet transaction', async () => {
    await createTestKitchen(server);
    const customer = await createTestCustomer(server, { startDate: TOMORROW });
    await creditTestWallet(server, customer, { cashCents: 500, coins: 300 });
    const transactions = await listTransactions(customer);
    const [order] = await listWeekOrders(customer);
    await expectSuccess(customer.post(`/orders/${order.id}/${action}`));
    await runJobsAt(server, '09:30', TOMORROW);
    expect(await getTodayOrder(customer)).toMatchObject({
      state,
      paymentStatus: null,
    });
    expect(await listCharges(server)).toEqual([]);
    expect(await listTransactions(customer)).toEqual(transactions);
  });

  test('releases the portions once, and confirm reverses it', async () => {
    const { dishes } = await createTestKitchen(server);
    const customer = await createTestCustomer(server);
    const { id, dishId } = await getTodayOrder(customer);
    const path = `/orders/${id}/${action}`;
    expect(
      await collectStatuses([customer.post(path), customer.post(path)]),
    ).toEqual([200, 200]);
    expect(await getPortionsTaken(server, dishes[0])).toBe(0);
    expect((await customer.post(`/orders/${id}/confirm`)).body).toMatchObject({
      state: 'confirmed',
      skipReason: null,
      dishId,
    });
  });

  test('cannot be reversed after another customer took the last portion', async () => {
    await createTestKitchen(server, { portionCap: 1 });
    const customer = await createTestCustomer(server);
    const { id } = await getTodayOrder(customer);
    await customer.post(`/orders/${id}/${action}`);
    await createTestCustomer(server);
    await expectError(customer.post(`/orders/${id}/confirm`), 'sold_out');
    expect((await getTodayOrder(customer)).state).toBe(state);
  });
});

test('confirm orders a meal on a day off', async () => {
  const { dishes } = await createTestKitchen(server);
  const customer = await createTestCustomer(server, { weekdays: [5] });
  const { id } = await getTodayOrder(customer);
  expect((await customer.post(`/orders/${id}/confirm`)).body).toMatchObject({
    state: 'confirmed',
    skipReason: null,
    dishId: dishes[0].id,
    subtotalCents: 1200,
  });
});
