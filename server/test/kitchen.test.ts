import { expect, test } from 'vitest';
import {
  buildPreferencesRequest,
  collectStatuses,
  createTestCustomer,
  createTestCustomers,
  createTestMetro,
  expectError,
  expectSuccess,
  getTodayOrder,
  getWallet,
  listMessages,
  LOS_ANGELES,
  runJobs,
  runJobsAt,
  setGatewayFailureMode,
  setLocalTime,
  setUpTestServer,
  startTestDelivery,
  TEST_CARD_NUMBERS,
  TODAY,
  TOMORROW,
  creditTestWallet,
} from './support';
import {
  createKitchenClient,
  createProductionKitchen,
  createTestHousehold,
  readLabelTexts,
} from './support/kitchenProduction';

const server = setUpTestServer();

test('only paid orders count: 5 portions, 5 labels and 2 stops', async () => {
  const kitchen = await createProductionKitchen(server, {
    allergens: ['tree_nuts'],
  });
  const household = await createTestHousehold(server, 4);
  await createTestHousehold(server, 1);
  await createTestHousehold(server, 3, {
    cardNumber: TEST_CARD_NUMBERS.declined,
  });
  for (const [action, quantity] of Object.entries({ cancel: 2, skip: 1 })) {
    const customer = await createTestHousehold(server, quantity);
    const { id } = await getTodayOrder(customer);
    await expectSuccess(customer.post(`/orders/${id}/${action}`));
  }
  expect(await kitchen.getDay()).toMatchObject({
    isForecast: true,
    portionCount: 8,
  });
  setLocalTime(server, '09:30');
  expect(await kitchen.getDay()).toMatchObject({
    isForecast: false,
    portionCount: 0,
    pendingPortionCount: 8,
  });

  await runJobs(server);
  expect(await kitchen.getDay()).toMatchObject({
    portionCount: 5,
    orderCount: 2,
    pendingPortionCount: 0,
    firstWindowStart: '12:00',
    dayEndsAt: `${TOMORROW}T05:00:00.000Z`,
    items: [{ name: 'Rice bowl', portionCount: 5 }],
  });
  const { items } = await expectSuccess(kitchen.courier.get('/courier/run'));
  expect(items.map(item => item.stopNumber)).toEqual([1, 2]);
  const pages = await readLabelTexts(server, await kitchen.getLabelPath());
  expect(pages).toHaveLength(5);
  expect(pages[0]).toContain('Stop 1');
  expect(pages[4]).toContain('Stop 2');
  const { code, customerName } = items.find(
    item => item.userId === household.id,
  );
  const courierName = (await kitchen.courier.get('/me')).body.name;
  for (const expectedText of [
    customerName,
    courierName,
    'Mar 8, 2027',
    '2 of 4',
    'Rice bowl',
    'rice, carrots',
    'Contains: TREE NUTS',
  ])
    expect(pages.filter(page => page.includes(code))[1]).toContain(
      expectedText,
    );
});

test('a dish that leaves the menu after the cutoff keeps its portions and labels', async () => {
  const kitchen = await createProductionKitchen(server);
  await createTestHousehold(server, 2);
  await runJobsAt(server, '09:30');
  await expectSuccess(
    kitchen.metro.chef.put(`/chef/menus/${TODAY}`, { items: [] }),
  );

  expect((await kitchen.getDay()).items).toMatchObject([{ portionCount: 2 }]);
  expect(
    await readLabelTexts(server, await kitchen.getLabelPath()),
  ).toHaveLength(2);
});

test('startDish starts each paid order once, including one that is paid later', async () => {
  const kitchen = await createProductionKitchen(server);
  const [walletCustomer, cardCustomer] = await createTestCustomers(server, 2);
  await creditTestWallet(server, walletCustomer, { cashCents: 1200 });
  await setGatewayFailureMode(server, 'timeout_before_charge');
  await runJobsAt(server, '09:30');
  expect(
    await collectStatuses([kitchen.startDish(), kitchen.startDish()]),
  ).toEqual([200, 200]);
  expect((await getTodayOrder(walletCustomer)).state).toBe('preparing');
  expect((await getTodayOrder(cardCustomer)).state).toBe('locked');

  await setGatewayFailureMode(server, 'none');
  await runJobsAt(server, '09:40');
  expect((await kitchen.getDay()).items).toMatchObject([
    { portionCount: 2, unstartedPortionCount: 1 },
  ]);
  await expectSuccess(kitchen.startDish());
  await runJobs(server);
  expect((await getTodayOrder(cardCustomer)).state).toBe('preparing');
  expect(await listMessages(server, { kind: 'preparing' })).toHaveLength(2);
});

test('a repeated shortage request fails and refunds only the order with the latest window', async () => {
  const kitchen = await createProductionKitchen(server);
  const customer = await createTestHousehold(server, 2, {
    address: { windowStart: '17:00', windowEnd: '18:00' },
  });
  await createTestHousehold(server, 2);
  await createTestHousehold(server, 4);
  await runJobsAt(server, '09:30');
  const preview = await expectSuccess(kitchen.previewShortage(1));
  expect(preview).toEqual({
    missingPortionCount: 1,
    portionCount: 2,
    orderCount: 1,
    refundCents: 2400,
  });
  expect(
    await collectStatuses([
      kitchen.reportShortage(preview),
      kitchen.reportShortage(preview),
    ]),
  ).toEqual([200, 200]);

  const order = await getTodayOrder(customer);
  expect(order).toMatchObject({
    state: 'failed',
    failReason: 'kitchen_shortage',
  });
  expect((await getWallet(customer)).cashCents).toBe(2400);
  expect((await kitchen.getDay()).items).toMatchObject([
    { portionCount: 6, shortageOrderCodes: [order.code] },
  ]);
});

test('a shortage of several orders lists the code of each', async () => {
  const kitchen = await createProductionKitchen(server);
  const customers = await createTestCustomers(server, 2);
  await runJobsAt(server, '09:30');
  const preview = await expectSuccess(kitchen.previewShortage(2));

  const day = await expectSuccess(kitchen.reportShortage(preview));

  const orders = await Promise.all(customers.map(getTodayOrder));
  expect(day).toMatchObject({
    orderCount: 0,
    pendingPortionCount: 0,
    items: [{ shortageOrderCodes: orders.map(order => order.code).sort() }],
  });
});

test('a shortage excludes an order that went out after the preview', async () => {
  const kitchen = await createProductionKitchen(server);
  const customer = await createTestHousehold(server, 1);
  await createTestHousehold(server, 3);
  await runJobsAt(server, '09:30');
  const preview = await expectSuccess(kitchen.previewShortage(1));
  await startTestDelivery(kitchen.courier, (await getTodayOrder(customer)).id);

  await expectError(kitchen.reportShortage(preview), 'shortage_changed');
  await expectError(kitchen.previewShortage(4), 'invalid_input', {
    missingPortionCount: 'out_of_range',
  });
  expect((await kitchen.getDay()).items).toMatchObject([
    { portionCount: 4, unsentPortionCount: 3 },
  ]);
});

test('a recalled order is listed by its code and has no label', async () => {
  const kitchen = await createProductionKitchen(server, { allergens: ['soy'] });
  const customer = await createTestCustomer(server);
  await runJobsAt(server, '09:30');
  expect(await kitchen.getDay(TOMORROW)).toMatchObject({
    isForecast: true,
    portionCount: 1,
  });
  const { version } = await expectSuccess(customer.get('/preferences'));
  await expectSuccess(
    customer.put(
      '/preferences',
      buildPreferencesRequest({ allergens: ['soy'], version }),
    ),
  );

  expect((await kitchen.getDay()).items).toMatchObject([
    {
      portionCount: 0,
      recalledOrderCodes: [(await getTodayOrder(customer)).code],
    },
  ]);
  await expectError(
    server.anonymous.get(await kitchen.getLabelPath()),
    'not_found',
  );
});

test("another metro's chef and other roles cannot read or change the orders", async () => {
  const kitchen = await createProductionKitchen(server);
  const dishId = kitchen.dishes[0].id;
  const customer = await createTestHousehold(server, 1);
  const { chef } = await createTestMetro(server, LOS_ANGELES);
  const otherKitchen = createKitchenClient(server, chef, dishId);
  await runJobsAt(server, '09:30');
  const preview = await expectSuccess(kitchen.previewShortage(1));
  const labelUrlPath = `/chef/kitchen/${TODAY}/label-urls`;

  expect((await otherKitchen.getDay()).items).toEqual([]);
  await expectError(
    server.anonymous.get(await otherKitchen.getLabelPath()),
    'not_found',
  );
  for (const [user, expectedCode] of [
    [chef, 'not_found'],
    [customer, 'forbidden'],
    [kitchen.courier, 'forbidden'],
  ] as const) {
    const client = createKitchenClient(server, user, dishId);
    await expectError(client.startDish(), expectedCode);
    await expectError(client.previewShortage(1), expectedCode);
    await expectError(client.reportShortage(preview), expectedCode);
    await expectError(user.post(labelUrlPath, { dishId }), expectedCode);
  }
  expect((await getTodayOrder(customer)).state).toBe('locked');
});
