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

/** Creates a customer whose only delivery day is tomorrow, and a second metro without a menu. */
async function createMovingCustomer(preferences = {}) {
  const kitchen = await createTestKitchen(server);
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
  const moveSchedule = () =>
    expectSuccess(
      customer.put('/schedule', { days: [{ weekday: 2, addressId }] }),
    );
  return { kitchen, westKitchen, customer, addressId, moveSchedule };
}

const clearTomorrowMenu = ({ metro }) =>
  expectSuccess(metro.chef.put(`/chef/menus/${TOMORROW}`, { items: [] }));

test('a recommended order that moves to a metro without a menu is unplanned until that menu is published', async () => {
  const { kitchen, westKitchen, customer, addressId, moveSchedule } =
    await createMovingCustomer();

  expect(await moveSchedule()).toMatchObject({
    changedOrders: [],
    unplannedDates: [TOMORROW],
  });
  expect(await getTomorrowOrder(customer)).toBeNull();
  expect(await getPortionsTaken(server, kitchen.dishes[0], TOMORROW)).toBe(0);

  await publishTomorrowMenu(westKitchen);
  expect(await getTomorrowOrder(customer)).toMatchObject({
    state: 'recommended',
    addressId,
    dishId: westKitchen.dishes[0].id,
  });
});

test('a no_safe_meal order that moves to a metro without a menu stays skipped after that menu is published', async () => {
  const { westKitchen, customer, addressId, moveSchedule } =
    await createMovingCustomer({ dislikes: ['carrots'] });

  expect(await moveSchedule()).toMatchObject({
    changedOrders: [],
    unplannedDates: [],
  });
  await publishTomorrowMenu(westKitchen);

  expect(await getTomorrowOrder(customer)).toMatchObject({
    skipReason: 'no_safe_meal',
    hasAvailableDish: true,
    addressId,
  });
});

test('emptying a menu skips its orders as sold_out', async () => {
  const kitchen = await createTestKitchen(server);
  const customer = await createTestCustomer(server);

  await clearTomorrowMenu(kitchen);

  expect((await getTomorrowOrder(customer)).skipReason).toBe('sold_out');
});

test("deleting an order clears its notifications' orderId", async () => {
  const { kitchen, customer, moveSchedule } = await createMovingCustomer();
  const listNotifiedOrderIds = async () =>
    (await expectSuccess(customer.get('/notifications'))).items.map(
      item => item.orderId,
    );
  const { id } = await getTomorrowOrder(customer);
  await clearTomorrowMenu(kitchen);
  await publishTomorrowMenu(kitchen);
  await expectSuccess(
    customer.post(`/orders/${id}/swap`, { dishId: kitchen.dishes[0].id }),
  );
  expect(await listNotifiedOrderIds()).toEqual([id, id]);

  await moveSchedule();

  expect(await listNotifiedOrderIds()).toEqual([null, null]);
});

test('edits that do not affect an unplanned today create no order for it', async () => {
  const { metro, dishes } = await createTestKitchen(server, { dates: [] });
  const customer = await createTestCustomer(server);
  await expectSuccess(
    metro.chef.put(`/chef/menus/${TODAY}`, {
      items: [{ dishId: dishes[0].id, portionCap: 10 }],
    }),
  );

  await expectSuccess(
    customer.put(
      `/addresses/${customer.addressId}`,
      buildAddressRequest({ street: '9 New St' }),
    ),
  );
  await expectSuccess(
    customer.post('/schedule/pause', { startDate: TOMORROW }),
  );

  expect(await getTodayOrder(customer)).toBeNull();
});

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
