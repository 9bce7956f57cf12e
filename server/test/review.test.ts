import { expect, test } from 'vitest';
import {
  addMenuDish,
  createTestCustomer,
  createTestKitchen,
  expectError,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listWeekOrders,
  runJobs,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

const overrideOrder = (chef, order, dish) =>
  chef.post(`/chef/orders/${order.id}/override`, { dishId: dish.id });

test('the review lists problems first, with counts, filters, search and paging', async () => {
  const { metro } = await createTestKitchen(server);
  await createTestCustomer(server, { signUp: { name: 'Ana' } });
  await createTestCustomer(server, {
    signUp: { name: 'José' },
    preferences: { allergens: ['soy'] },
  });
  await createTestCustomer(server, {
    signUp: { name: 'Zed' },
    preferences: { diets: ['keto'] },
  });
  await createTestCustomer(server, { signUp: { name: 'Off' }, weekdays: [1] });
  const getReview = query =>
    expectSuccess(metro.chef.get(`/chef/review/${TOMORROW}?${query}`));
  const listNames = async query =>
    (await getReview(query)).items.map(item => item.customerName);

  const page = await getReview('limit=2');
  expect(page).toMatchObject({
    items: [
      { customerName: 'Zed', dishName: null },
      { customerName: 'José', dishName: 'Rice bowl' },
    ],
    counts: { all: 3, no_meal: 1, allergies: 1 },
  });
  expect(await listNames(`cursor=${page.nextCursor}`)).toEqual(['Ana']);
  expect(await listNames('limit=1')).toEqual(['Zed']);
  expect(await listNames('cursor=1')).toEqual(['José', 'Ana']);
  expect(await listNames('filter=allergies')).toEqual(['José']);
  expect(await listNames('search=+JOSE')).toEqual(['José']);
  expect(await listNames('search=rice')).toEqual(['José', 'Ana']);
  expect(await listNames('search=%25')).toEqual([]);
});

test('an override hides and refuses a conflict, a confirmed order and a passed cutoff, and costs the lower price', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await createTestCustomer(server, {
    preferences: { allergens: ['peanuts'] },
  });
  const peanutDish = await addMenuDish(server, metro, {
    allergens: ['peanuts'],
  });
  const safeDish = await addMenuDish(server, metro, { priceCents: 1500 });
  const [order, confirmedOrder] = await listWeekOrders(customer);
  await expectSuccess(customer.post(`/orders/${confirmedOrder.id}/confirm`));

  expect(
    (await expectSuccess(metro.chef.get(`/chef/orders/${order.id}/options`)))
      .items,
  ).toMatchObject([{ dish: { id: safeDish.id } }]);
  await expectError(
    overrideOrder(metro.chef, order, peanutDish),
    'dish_ineligible',
  );
  await expectError(
    overrideOrder(metro.chef, confirmedOrder, safeDish),
    'invalid_state',
  );
  await expectSuccess(overrideOrder(metro.chef, order, safeDish));
  expect((await listWeekOrders(customer))[0]).toMatchObject({
    dishId: safeDish.id,
    reason: 'chef_choice',
    unitPriceCents: 1200,
  });

  setLocalTime(server, '09:30:00');
  await expectError(
    overrideOrder(metro.chef, await getTodayOrder(customer), safeDish),
    'cutoff_passed',
  );
});

test.each([
  ['no_safe_meal', { dishes: [{ allergens: ['soy'] }] }],
  ['sold_out', { portionCap: 0 }],
])(
  'an override of a %s day is refused, and the day is not charged',
  async (skipReason, kitchenOptions) => {
    const { metro } = await createTestKitchen(server, kitchenOptions);
    const customer = await createTestCustomer(server, {
      preferences: { allergens: ['soy'] },
    });
    const safeDish = await addMenuDish(server, metro);
    const listReviewItems = async () =>
      (await expectSuccess(metro.chef.get(`/chef/review/${TODAY}`))).items;

    expect(await listReviewItems()).toMatchObject([
      { skipReason, isOpen: true, canOverride: false },
    ]);
    await expectError(
      overrideOrder(metro.chef, await getTodayOrder(customer), safeDish),
      'invalid_state',
    );

    await runJobsAt(server, '09:30');
    expect(await getTodayOrder(customer)).toMatchObject({
      state: 'skipped',
      paymentStatus: null,
    });
    expect(await listReviewItems()).toMatchObject([{ isOpen: false }]);
  },
);

test('two evening jobs at once, and a re-plan, keep a skip, a swap and an override', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  const newDish = await addMenuDish(server, metro);
  const [skipped, swapped, overridden] = await listWeekOrders(customer);
  await expectSuccess(customer.post(`/orders/${skipped.id}/skip`));
  await expectSuccess(
    customer.post(`/orders/${swapped.id}/swap`, { dishId: newDish.id }),
  );
  await expectSuccess(overrideOrder(metro.chef, overridden, newDish));
  const expectedOrders = (await listWeekOrders(customer)).slice(0, 3);

  setLocalTime(server, '18:00');
  await Promise.all([runJobs(server), runJobs(server)]);
  await expectSuccess(customer.put(`/favorites/${dishes[0].id}`));

  expect((await listWeekOrders(customer)).slice(0, 3)).toEqual(expectedOrders);
  expect(await getPortionsTaken(server, newDish, overridden.date)).toBe(1);
});
