import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDishesBy } from '../src/modules/catalog/dishRepository';
import { listPreferences } from '../src/modules/customers/preferenceRepository';
import { selectOrderViews } from '../src/modules/orders/orderViewRepository';
import { shiftDate } from '../src/utils/time';
import {
  buildPreferencesRequest,
  createTestCustomers,
  createTestKitchen,
  expectSuccess,
  runJobs,
  runJobsAt,
  setUpTestServer,
  TODAY,
} from './support';
import { assertInvariants } from './support/invariants';

const server = setUpTestServer();

const CUSTOMER_COUNT = 3;
const DISH_COUNT = 4;

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'preferences',
    'preferences',
    'dish',
    'dish',
    'swap',
    'swap',
    'override',
    'confirm',
    'skip',
    'menu',
    'cutoff',
  ),
  customerIndex: fc.nat(CUSTOMER_COUNT - 1),
  dishIndex: fc.nat(DISH_COUNT - 1),
  allergens: fc.subarray(['peanuts', 'soy', 'milk'], { maxLength: 2 }),
});
// The operations of one step run concurrently.
const stepsArbitrary = fc.array(
  fc.array(operationArbitrary, { minLength: 1, maxLength: 6 }),
  { minLength: 3, maxLength: 6 },
);

/** Checks the snapshot and the current dish of every active order, without the server's eligibility code. */
async function listConflictingOrders(metroId: string) {
  const orders = await selectOrderViews(server.database)
    .where('state', 'in', [
      'recommended',
      'confirmed',
      'locked',
      'preparing',
      'out_for_delivery',
    ])
    .execute();
  const dishes = await listDishesBy(server.database, 'metroId', [metroId]);
  const preferencesList = await listPreferences(
    server.database,
    orders.map(order => order.userId),
  );
  const conflictingOrders = orders.filter(order => {
    const dishAllergens = [
      ...order.dishContent.allergens,
      ...dishes.find(dish => dish.id === order.dishId).content.allergens,
    ];
    return preferencesList
      .find(({ userId }) => userId === order.userId)
      .allergens.some(allergen => dishAllergens.includes(allergen));
  });
  return { conflictingOrders, activeOrderCount: orders.length };
}

test('no interleaving of edits, swaps, overrides and the cutoff leaves a conflicting order active', async () => {
  const { metro, dishes } = await createTestKitchen(server, {
    dishes: Array(DISH_COUNT).fill({}),
    dates: [],
  });
  const customers = await createTestCustomers(server, CUSTOMER_COUNT);
  const { chef } = metro;
  let date = TODAY;
  let checkedOrderCount = 0;
  const publishMenu = menuDishes =>
    chef.put(`/chef/menus/${date}`, {
      items: menuDishes.map(dish => ({ dishId: dish.id, portionCap: 2 })),
    });

  async function runOperation(
    { kind, customerIndex, dishIndex, allergens },
    orders,
  ) {
    const customer = customers[customerIndex];
    const dishId = dishes[dishIndex].id;
    const orderId = orders.find(order => order.userId === customer.id).id;
    if (kind === 'preferences')
      return customer.put(
        '/preferences',
        buildPreferencesRequest({ allergens }),
      );
    if (kind === 'dish')
      return chef.patch(`/chef/dishes/${dishId}`, { allergens });
    if (kind === 'menu')
      return publishMenu(dishes.filter(dish => dish.id !== dishId));
    if (kind === 'override')
      return chef.post(`/chef/orders/${orderId}/override`, { dishId });
    if (kind === 'cutoff')
      return runJobsAt(server, '09:30', date).then(() => ({ status: 200 }));
    return customer.post(`/orders/${orderId}/${kind}`, { dishId });
  }

  // Each run plays the next day of the same business.
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      date = shiftDate(date, 1);
      await expectSuccess(publishMenu(dishes));
      await runJobs(server);
      await runJobsAt(server, '08:00', date);
      const orders = await server.database
        .selectFrom('orders')
        .select(['id', 'userId'])
        .where('date', '=', date)
        .execute();
      for (const step of steps) {
        const responses = await Promise.all(
          step.map(operation => runOperation(operation, orders)),
        );
        expect(
          responses.filter(({ status }) => status !== 200 && status !== 409),
        ).toEqual([]);
        const { conflictingOrders, activeOrderCount } =
          await listConflictingOrders(metro.id);
        expect(conflictingOrders).toEqual([]);
        checkedOrderCount += activeOrderCount;
      }
      await assertInvariants(server.database);
    }),
    { numRuns: 20, endOnFailure: true },
  );
  expect(checkedOrderCount).toBeGreaterThan(100);
});
