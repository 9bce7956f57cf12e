import { LIMITS } from '@noonplate/contracts';
import { expect, test } from 'vitest';
import {
  addMenuDish,
  createDispatchedOrder,
  createTestCustomer,
  createTestCustomers,
  createTestImage,
  createTestKitchen,
  createTestMetro,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  getWallet,
  listMessages,
  runJobs,
  runJobsAt,
  setUpTestServer,
  TODAY,
} from './support';

const server = setUpTestServer();

const DISH_REQUEST = {
  name: 'Grain bowl',
  description: '',
  ingredients: ['rice'],
  allergens: [],
  dietTags: [],
  calories: 500,
  priceCents: 1100,
};
const PEANUT_ALLERGY = { preferences: { allergens: ['peanuts' as const] } };
const ADD_PEANUTS = {
  ingredients: ['rice', 'peanut oil'],
  allergens: ['peanuts'],
};

test('a dish with undeclared allergens is refused, naming each', async () => {
  const { chef } = await createTestMetro(server);
  const { status, body } = await chef.post('/chef/dishes', {
    ...DISH_REQUEST,
    ingredients: ['groundnut oil', 'tahini', 'semolina'],
  });
  expect([status, body.code]).toEqual([400, 'undeclared_allergen']);
  expect(body.message).toMatch(/peanuts.*sesame.*wheat/);
  expect((await expectSuccess(chef.get('/chef/dishes'))).items).toEqual([]);
});

test('a dismissal is stored with its reason, and covers only its own ingredient', async () => {
  const { chef } = await createTestMetro(server);
  const allergenDismissals = [
    {
      ingredient: 'house bread',
      allergen: 'wheat',
      reason: 'Baked from rice flour',
    },
  ];
  const dish = await expectSuccess(
    chef.post('/chef/dishes', {
      ...DISH_REQUEST,
      ingredients: [' house  bread '],
      allergenDismissals,
    }),
  );
  expect(dish.allergenDismissals).toEqual(allergenDismissals);
  await expectSuccess(chef.patch(`/chef/dishes/${dish.id}`, { name: 'Toast' }));
  await expectError(
    chef.patch(`/chef/dishes/${dish.id}`, {
      ingredients: ['house bread', 'couscous'],
    }),
    'undeclared_allergen',
  );
});

test('vegan implies vegetarian, contradictory tags are refused, and a stale version cannot remove an allergen', async () => {
  const { chef } = await createTestMetro(server);
  const dish = await expectSuccess(
    chef.post('/chef/dishes', {
      ...DISH_REQUEST,
      dietTags: ['vegan', 'gluten_free'],
    }),
  );
  const path = `/chef/dishes/${dish.id}`;
  expect(dish.dietTags).toEqual(['vegetarian', 'vegan', 'gluten_free']);
  for (const allergen of ['milk', 'wheat'])
    await expectError(
      chef.patch(path, { allergens: [allergen] }),
      'diet_contradiction',
    );
  await expectSuccess(
    chef.patch(path, { allergens: ['soy'], version: dish.version }),
  );
  await expectError(
    chef.patch(path, { allergens: [], version: dish.version }),
    'stale_version',
  );
});

test('a dish takes only an uploaded photo', async () => {
  const { chef } = await createTestMetro(server);
  await expectError(
    chef.post('/chef/dishes', { ...DISH_REQUEST, photoKey: 'a'.repeat(32) }),
    'invalid_input',
    { photoKey: 'unknown' },
  );
  const form = new FormData();
  form.set(
    'photo',
    new File([await createTestImage().png().toBuffer()], 'dish.png'),
  );
  const { photoKey } = await expectSuccess(
    chef.post('/chef/dish-photos', form),
  );
  const { thumbnailUrl } = await expectSuccess(
    chef.post('/chef/dishes', { ...DISH_REQUEST, photoKey }),
  );
  expect(
    (await server.anonymous.get(thumbnailUrl)).headers['content-type'],
  ).toBe('image/jpeg');
});

test('before the cutoff, an added allergen is previewed, then replaces the dish at the lower price', async () => {
  const { metro, dishes } = await createTestKitchen(server);
  const [allergicCustomer, otherCustomer] = [
    await createTestCustomer(server, PEANUT_ALLERGY),
    await createTestCustomer(server),
  ];
  const safeDish = await addMenuDish(server, metro, { priceCents: 1500 });
  const path = `/chef/dishes/${dishes[0].id}`;

  expect(
    await expectSuccess(metro.chef.post(`${path}/impact`, ADD_PEANUTS)),
  ).toEqual({ replacedOrderCount: 8, recalledOrderCount: 0 });
  expect((await getTodayOrder(allergicCustomer)).dishId).toBe(dishes[0].id);
  const saved = await expectSuccess(
    metro.chef.patch(path, { ...ADD_PEANUTS, priceCents: 2000 }),
  );

  expect(saved.changedOrders).toHaveLength(8);
  expect(await getTodayOrder(allergicCustomer)).toMatchObject({
    dishId: safeDish.id,
    unitPriceCents: 1200,
    state: 'recommended',
  });
  expect(await getTodayOrder(otherCustomer)).toMatchObject({
    dishId: dishes[0].id,
    unitPriceCents: 1200,
  });
});

test('after the cutoff, an added allergen recalls the order, and an edit adds allergens to a snapshot and removes none', async () => {
  const { metro, dishes } = await createTestKitchen(server, { dates: [TODAY] });
  const [allergicCustomer, otherCustomer] = [
    await createTestCustomer(server, PEANUT_ALLERGY),
    await createTestCustomer(server),
  ];
  await runJobsAt(server, '09:30');
  const path = `/chef/dishes/${dishes[0].id}`;

  expect(
    await expectSuccess(metro.chef.patch(path, ADD_PEANUTS)),
  ).toMatchObject({
    recalledOrderCount: 1,
    changedOrders: [{ change: 'do_not_eat' }],
  });
  await expectSuccess(
    metro.chef.patch(path, {
      name: 'Plain rice',
      ingredients: ['rice'],
      allergens: [],
    }),
  );
  await runJobs(server);

  expect((await getTodayOrder(allergicCustomer)).failReason).toBe(
    'allergen_conflict',
  );
  expect((await getWallet(allergicCustomer)).cashCents).toBe(1200);
  expect(
    await listMessages(server, {
      channel: 'mail',
      kind: 'allergen_alert',
      userId: allergicCustomer.id,
    }),
  ).toHaveLength(1);
  expect((await getTodayOrder(otherCustomer)).dish).toMatchObject({
    name: 'Rice bowl',
    allergens: ['peanuts'],
    ingredients: ['rice', 'carrots', 'peanut oil'],
  });
});

test.each([
  ['recalls', ['peanuts'], 'failed'],
  ['extends the snapshots of', [], 'locked'],
])(
  'an added allergen %s more locked orders than the immediate limit before any job runs',
  async (_, allergens, expectedState) => {
    const { metro, dishes } = await createTestKitchen(server, {
      dates: [TODAY],
    });
    const customers = await createTestCustomers(
      server,
      LIMITS.immediateRevalidationCount + 5,
      { preferences: { allergens }, address: { street: '1 Main St' } },
    );
    await runJobsAt(server, '09:30');

    await expectSuccess(
      metro.chef.patch(`/chef/dishes/${dishes[0].id}`, {
        allergens: ['peanuts'],
      }),
    );

    for (const customer of customers)
      expect(await getTodayOrder(customer)).toMatchObject({
        state: expectedState,
        dish: { allergens: ['peanuts'] },
      });
  },
);

test('deactivating a dish removes it from the menus, and the job revalidates the customers past the immediate limit', async () => {
  const { metro, dishes } = await createTestKitchen(server, { dates: [TODAY] });
  await createTestCustomers(server, LIMITS.immediateRevalidationCount + 5, {
    cardNumber: null,
  });

  await expectSuccess(
    metro.chef.patch(`/chef/dishes/${dishes[0].id}`, { active: false }),
  );
  expect(await getPortionsTaken(server, dishes[0])).toBe(5);
  await runJobs(server);

  expect(await getPortionsTaken(server, dishes[0])).toBe(0);
  expect(
    (await expectSuccess(metro.chef.get(`/chef/menus/${TODAY}`))).items,
  ).toEqual([]);
});

test("the chef reads a dish's stars, tags and comments", async () => {
  const { metro, courier, customer, order } =
    await createDispatchedOrder(server);
  await deliverTestOrder(courier, order.id);
  const rating = { stars: 2, tags: ['too_spicy'], comment: 'Hot!' };
  await expectSuccess(
    customer.post('/ratings', { orderId: order.id, ...rating }),
  );
  const path = `/chef/dishes/${order.dishId}`;

  const summary = await expectSuccess(metro.chef.get(`${path}/rating-summary`));
  expect(summary.starCounts).toEqual([0, 1, 0, 0, 0]);
  expect(summary.tagCounts.filter(({ count }) => count > 0)).toEqual([
    { tag: 'too_spicy', count: 1 },
  ]);
  expect(
    (await expectSuccess(metro.chef.get(`${path}/comments`))).items,
  ).toEqual([{ id: order.id, date: TODAY, ...rating }]);
});
