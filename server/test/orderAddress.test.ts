import { expect, test } from 'vitest';
import {
  addTestAddress,
  createTestCustomer,
  createTestKitchen,
  expectError,
  expectSuccess,
  getPortionsTaken,
  getTodayOrder,
  listWeekOrders,
  LOS_ANGELES,
  publishTestMenu,
  runJobsAt,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

async function createCustomerInTwoMetros(westOptions = {}) {
  const eastKitchen = await createTestKitchen(server);
  const westKitchen = await createTestKitchen(server, {
    location: LOS_ANGELES,
    dishes: [{ priceCents: 1500 }],
    ...westOptions,
  });
  const customer = await createTestCustomer(server, {
    preferences: { allergens: ['fish'] },
  });
  const order = await getTodayOrder(customer);
  return {
    customer,
    order,
    eastDish: eastKitchen.dishes[0],
    westDish: westKitchen.dishes[0],
    westAddressId: await addTestAddress(customer, { zip: LOS_ANGELES.zip }),
    moveOrder: (addressId: string) =>
      customer.post(`/orders/${order.id}/address`, { addressId }),
  };
}

test('an address change within the metro keeps the dish and affects one date', async () => {
  const { customer, order, moveOrder } = await createCustomerInTwoMetros();
  const addressId = await addTestAddress(customer, {
    label: 'office',
    zip: '10018',
  });
  expect((await moveOrder(addressId)).body).toMatchObject({
    addressId,
    address: { label: 'office' },
    dishId: order.dishId,
    cutoffAt: order.cutoffAt,
  });
  expect((await listWeekOrders(customer))[0].addressId).toBe(
    customer.addressId,
  );
});

test('an address change across metros takes the dish, price and cutoff of the new metro', async () => {
  const { eastDish, westDish, westAddressId, moveOrder } =
    await createCustomerInTwoMetros();
  expect((await moveOrder(westAddressId)).body).toMatchObject({
    dishId: westDish.id,
    subtotalCents: 1500,
    cutoffAt: '2027-03-08T17:30:00.000Z',
  });
  expect(await getPortionsTaken(server, eastDish)).toBe(0);
  expect(await getPortionsTaken(server, westDish)).toBe(1);
});

test('an address change is rejected when the new cutoff has passed', async () => {
  const { customer, westAddressId, moveOrder } =
    await createCustomerInTwoMetros();
  const movedOrder = await expectSuccess(moveOrder(westAddressId));
  await runJobsAt(server, '09:30');
  await expectError(moveOrder(customer.addressId), 'cutoff_passed');
  expect(await getTodayOrder(customer)).toEqual(movedOrder);
});

test.each([
  ['menu_not_published', { dates: [] }],
  ['no_safe_meal', { dishes: [{ allergens: ['fish'] }] }],
  ['sold_out', { portionCap: 0 }],
])(
  'an address change across metros fails with %s and changes nothing',
  async (code, westOptions) => {
    const { customer, order, westAddressId, moveOrder } =
      await createCustomerInTwoMetros(westOptions);
    await expectError(moveOrder(westAddressId), code);
    expect(await getTodayOrder(customer)).toEqual(order);
  },
);

test('a skipped order stays skipped across metros, and accepts only a dish of the new metro', async () => {
  const { customer, order, eastDish, westDish, westAddressId, moveOrder } =
    await createCustomerInTwoMetros();
  await customer.post(`/orders/${order.id}/skip`);
  expect((await moveOrder(westAddressId)).body).toMatchObject({
    state: 'skipped',
    dish: null,
  });
  await expectError(
    customer.post(`/orders/${order.id}/swap`, { dishId: eastDish.id }),
    'dish_ineligible',
  );
  expect((await customer.post(`/orders/${order.id}/confirm`)).body.dishId).toBe(
    westDish.id,
  );
});

test('a no_safe_meal order moves across metros only once a dish is available there, and stays skipped', async () => {
  await createTestKitchen(server, { dishes: [{ allergens: ['fish'] }] });
  const { dishes } = await createTestKitchen(server, {
    location: LOS_ANGELES,
    dates: [],
  });
  const customer = await createTestCustomer(server, {
    preferences: { allergens: ['fish'] },
  });
  const addressId = await addTestAddress(customer, { zip: LOS_ANGELES.zip });
  const path = `/orders/${(await getTodayOrder(customer)).id}/address`;

  await expectError(customer.post(path, { addressId }), 'menu_not_published');
  await publishTestMenu(server, dishes);
  expect(await expectSuccess(customer.post(path, { addressId }))).toMatchObject(
    { state: 'skipped', hasAvailableDish: true },
  );
});
