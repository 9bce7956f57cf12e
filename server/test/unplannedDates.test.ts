import { expect, test } from 'vitest';
import {
  addTestAddress,
  buildAddressRequest,
  createTestCustomer,
  createTestKitchen,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listWeekOrders,
  LOS_ANGELES,
  runJobs,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';

const server = setUpTestServer();

const getTomorrowOrder = async customer => (await listWeekOrders(customer))[0];

async function publishTomorrowMenu({ metro, dishes }) {
  await expectSuccess(
    metro.chef.put(`/chef/menus/${TOMORROW}`, {
      items: [{ dishId: dishes[0].id, portionCap: 10 }],
    }),
  );
  await runJobs(server);
}

/** Gives tomorrow's order a new address and a quantity of 3. Returns the address id. */
async function customizeTomorrowOrder(customer) {
  const addressId = await addTestAddress(customer, { label: 'office' });
  const { id } = await getTomorrowOrder(customer);
  await expectSuccess(customer.post(`/orders/${id}/address`, { addressId }));
  await expectSuccess(customer.post(`/orders/${id}/quantity`, { quantity: 3 }));
  return addressId;
}

/** Leaves tomorrow unplanned, with a custom address and quantity. */
async function createResumedDate() {
  const kitchen = await createTestKitchen(server, { dates: [] });
  const customer = await createTestCustomer(server);
  await expectSuccess(customer.post('/schedule/pause', {}));
  const addressId = await customizeTomorrowOrder(customer);
  await expectSuccess(customer.post('/schedule/resume'));
  expect(await getTomorrowOrder(customer)).toBeNull();
  return { kitchen, customer, addressId };
}

test('unskipping a date without a dish keeps its custom address and quantity', async () => {
  const kitchen = await createTestKitchen(server, { dates: [] });
  const customer = await createTestCustomer(server);
  await expectSuccess(customer.post(`/days/${TOMORROW}/skip`));
  const addressId = await customizeTomorrowOrder(customer);
  await publishTomorrowMenu(kitchen);

  const { order } = await expectSuccess(
    customer.delete(`/days/${TOMORROW}/skip`),
  );

  expect(order).toMatchObject({ state: 'recommended', addressId, quantity: 3 });
});

test('a resumed date without a menu keeps its custom address and quantity through a skip, planning and revalidation', async () => {
  const { kitchen, customer, addressId } = await createResumedDate();
  await expectSuccess(customer.post(`/days/${TOMORROW}/skip`));
  await expectSuccess(customer.delete(`/days/${TOMORROW}/skip`));

  await publishTomorrowMenu(kitchen);
  await expectSuccess(customer.post('/schedule/resume'));

  expect(await getTomorrowOrder(customer)).toMatchObject({
    state: 'recommended',
    addressId,
    quantity: 3,
  });
});

test("an unplanned date's custom address follows the replacement of a deleted address", async () => {
  const { kitchen, customer, addressId } = await createResumedDate();
  const replacementId = await addTestAddress(customer, { label: 'other' });

  await expectSuccess(
    customer.delete(`/addresses/${addressId}?replacementId=${replacementId}`),
  );
  await publishTomorrowMenu(kitchen);

  expect((await getTomorrowOrder(customer)).addressId).toBe(replacementId);
});

test.each([
  ['recommended', {}, [TOMORROW]],
  ['no_safe_meal', { dislikes: ['carrots'] }, []],
])(
  'a %s order that moves to a metro without a menu is unplanned until that menu is published',
  async (_status, preferences, expectedDates) => {
    const { dishes } = await createTestKitchen(server);
    const westKitchen = await createTestKitchen(server, {
      location: LOS_ANGELES,
      dishes: [{ ingredients: ['rice'] }],
      dates: [],
    });
    const customer = await createTestCustomer(server, {
      weekdays: [2],
      preferences,
    });
    const addressId = await addTestAddress(customer, { zip: LOS_ANGELES.zip });

    expect(
      await expectSuccess(
        customer.put('/schedule', { days: [{ weekday: 2, addressId }] }),
      ),
    ).toMatchObject({ changedOrders: [], unplannedDates: expectedDates });
    expect(await getTomorrowOrder(customer)).toBeNull();
    expect(await getPortionsTaken(server, dishes[0], TOMORROW)).toBe(0);

    await publishTomorrowMenu(westKitchen);
    expect(await getTomorrowOrder(customer)).toMatchObject({
      state: 'recommended',
      addressId,
      dishId: westKitchen.dishes[0].id,
    });
  },
);

test('an address edit into a metro without a menu skips an ordered day off, and its reversal plans the week at once', async () => {
  await createTestKitchen(server);
  await createTestKitchen(server, { location: LOS_ANGELES, dates: [] });
  const customer = await createTestCustomer(server, { weekdays: [1] });
  await expectSuccess(
    customer.post(`/orders/${(await getTomorrowOrder(customer)).id}/confirm`),
  );
  const saveAddress = overrides =>
    expectSuccess(
      customer.put(
        `/addresses/${customer.addressId}`,
        buildAddressRequest(overrides),
      ),
    );

  expect(await saveAddress({ zip: LOS_ANGELES.zip })).toMatchObject({
    changedOrders: [
      { date: TOMORROW, change: 'skipped', skipReason: 'day_off' },
    ],
    unplannedDates: [TODAY, '2027-03-15'],
  });
  expect(await getTodayOrder(customer)).toBeNull();

  expect((await saveAddress({})).changedOrders).toMatchObject([
    { date: TODAY, change: 'planned' },
  ]);
  expect((await listWeekOrders(customer))[6].state).toBe('recommended');
});
